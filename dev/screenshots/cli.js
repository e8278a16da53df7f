import { parseArgs } from 'node:util';

import { systemClock } from '@cercavila/functions/domain';
import { startTestBackend } from '@cercavila/functions/testing/startTestBackend.js';

import { withEmulators } from '../scripts/withEmulators.js';
import { seedSampleData } from '../seed/seedSampleData.js';
import { launchChromium } from './launchChromium.js';
import { loadI18n } from './loadI18n.js';
import { loadScenes } from './loadScenes.js';
import { runScene } from './runScene.js';
import { startPreviewServer } from './startPreviewServer.js';

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    language: { type: 'string', default: 'ca' },
    width: { type: 'string', default: '390' },
    'font-scale': { type: 'string', default: '1' },
    agenda: { type: 'string', multiple: true, default: [] },
    output: { type: 'string', default: 'screenshots' },
  },
});

const variants = options.language.split(',').flatMap((language) =>
  options.width.split(',').map((width) => ({
    language,
    width: Number(width),
    fontScale: Number(options['font-scale']),
  })),
);

async function seedBackend(backend) {
  for (const filePath of options.agenda) {
    const { importAgenda } = await import('@cercavila/functions/src/importer/importAgenda.js');
    await importAgenda(backend, { filePath });
  }
  const organiser = await backend.createOrganiser({}, { displayName: 'Jordi Serra' });
  return { organiser, activities: await seedSampleData(backend, organiser) };
}

async function runScenes(context) {
  for (const scene of await loadScenes(new RegExp(options.only, 'i'))) {
    for (const variant of variants) {
      await runScene(scene, variant, context).catch((error) => {
        console.error(`${scene.name} failed in ${JSON.stringify(variant)}:`, error);
        process.exitCode = 1;
      });
    }
  }
}

await withEmulators(async () => {
  const browser = await launchChromium();
  const preview = await startPreviewServer();
  const backend = await startTestBackend({ clock: systemClock });
  try {
    const sample = await seedBackend(backend);
    await runScenes({
      browser,
      preview,
      backend,
      sample,
      i18n: await loadI18n(),
      outputDirectory: options.output,
    });
  } finally {
    await Promise.all([browser.close(), backend.stop(), preview.stop()]);
  }
});
