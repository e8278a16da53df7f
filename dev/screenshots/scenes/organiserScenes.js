import {
  CONCERT,
  createOrganiserWithConcert,
  getSchedule,
  holdNextCall,
  openMyActivities,
  pressRow,
} from '../organiserSteps.js';
import { fillField, openTab, pressButton } from '../userSteps.js';

const OTHER_ACTIVITIES = [
  { title: 'Taller de cistelleria', category: 'workshops', status: 'draft', startAt: null },
  { title: 'Caminada popular al pantà de Sant Antoni', category: 'nature', ...getSchedule(-6) },
  { title: 'Sopar de germanor', category: 'gastronomy', status: 'unpublished', ...getSchedule(9) },
  { title: 'Quina de Nadal', status: 'unpublished', isTakenDown: true, ...getSchedule(5) },
];

export async function captureOrganiserProfile(scene) {
  const { page, openApp, capture, t, backend } = scene;
  await openApp({ user: await backend.createMember() });
  await openTab(scene, 'account');
  await pressRow(scene, t('account.organiser.become'));
  await capture('organiser-profile-new');
  await pressButton(scene, 'common.save');
  await capture('organiser-profile-errors');

  await fillField(scene, 'organiser.profile.name', 'Coral de Tremp');
  await page.getByRole('radio', { name: t('organiser.profile.kinds.association') }).click();
  await fillField(scene, 'organiser.profile.town', 'Tremp');
  await pressButton(scene, 'common.save');
  await page.getByText(t('organiser.list.emptyTitle')).waitFor();
  await capture('my-activities-empty');
  await page.getByRole('radio', { name: t('organiser.list.filters.draft') }).click();
  await page.getByText(t('organiser.list.noMatches')).waitFor();
  await capture('my-activities-no-matches');

  await pressButton(scene, 'common.back');
  await pressRow(scene, t('account.organiser.profile'));
  await capture('organiser-profile-edit');
}

export async function captureMyActivities(scene) {
  const { page, capture, t, backend } = scene;
  const { user } = await createOrganiserWithConcert(scene);
  await backend.createPublishedActivities(
    OTHER_ACTIVITIES.map((fields, index) => ({
      ...CONCERT,
      ...fields,
      organiserId: user.id,
      updatedAt: getSchedule(-1 - index).startAt.toISOString(),
    })),
  );
  const failCall = await holdNextCall(scene, 'listOwnActivities');
  await openMyActivities(scene, user);
  await capture('my-activities-loading');
  await failCall();
  await capture('my-activities-error');
  await pressButton(scene, 'common.retry');
  await page.getByText(CONCERT.title).waitFor();
  await capture('my-activities');

  await pressRow(scene, t('organiser.list.duplicateNamed', { title: CONCERT.title }));
  await capture('editor-duplicate');
  await page.getByRole('button', { name: /19:00/ }).click();
  await capture('editor-duplicate-dated');
  await pressButton(scene, 'common.back');
  await page.context().setOffline(true);
  await capture('my-activities-offline-unsaved');
  await pressRow(scene, t('organiser.unsaved.resumeNamed', { title: CONCERT.title }));
  await capture('editor-restored-offline');
  await page.context().setOffline(false);
  await pressButton(scene, 'organiser.discard.short');
  await capture('editor-discard');
  await pressButton(scene, 'organiser.discard.confirm');

  await page.getByRole('radio', { name: t('organiser.list.filters.unpublished') }).click();
  await pressRow(scene, 'Quina de Nadal');
  await capture('editor-taken-down');
}
