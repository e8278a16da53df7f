import {
  addDays,
  getDisplayStatus,
  getMadridDay,
  toMadridInstant,
} from '@cercavila/functions/domain';

import {
  createMemberWithFavourites,
  holdRequests,
  openDetail,
  openFavourites,
} from '../activitySteps.js';
import { scrollDown } from '../exploreSteps.js';
import { openTab, pressButton } from '../userSteps.js';

const findPosterActivity = (sample) => sample.activities.findLast(({ photo }) => photo);

export async function captureDetailWithPoster(scene) {
  const { page, capture, sample } = scene;
  await openDetail(scene, findPosterActivity(sample));
  await capture('detail-poster');
  await pressButton(scene, 'activity.detail.openPhoto');
  await capture('detail-photo-viewer');
  await pressButton(scene, 'common.close');

  await pressButton(scene, 'activity.detail.originalPage');
  await capture('original-page-loading');
  await page.getByRole('button', { name: 'Fail to load' }).click();
  await capture('original-page-error');
}

export async function captureImportedDetail(scene) {
  const { capture, backend } = scene;
  const today = getMadridDay(backend.clock.now());
  const exhibition = await backend.createPublishedActivity({
    title: 'Exposició «Els camins de l’aigua: molins, sèquies i centrals del Pirineu, 1890–1960»',
    description:
      'Fotografies, plànols i testimonis expliquen com l’aigua va transformar les valls. '.repeat(
        9,
      ),
    category: 'culture',
    startAt: toMadridInstant(addDays(today, -40)),
    endAt: toMadridInstant(addDays(today, 80), '23:59'),
    hasStartTime: false,
    hasEndTime: false,
    addressText: 'Musèu dera Val d’Aran, Carrèr Major, 26',
    town: 'Vielha e Mijaran',
    lat: 42.702,
    lng: 0.795,
    isLocationApproximate: true,
    setting: null,
    isFree: false,
    sourceUrl: 'https://example.com/',
    organiserName: 'Centre d’Estudis del Pirineu',
    attribution: 'Agenda Cultural de Catalunya, Generalitat de Catalunya',
  });
  await openDetail(scene, exhibition);
  await capture('detail-imported');
  await scrollDown(scene, 520);
  await capture('detail-description');
  await scrollDown(scene, 5000);
  await capture('detail-end');
}

export async function captureDetailNotices(scene) {
  const { page, capture, backend, sample } = scene;
  await openDetail(
    scene,
    await backend.createPublishedActivity({ startAt: '2026-06-23T20:00:00Z' }),
  );
  await capture('detail-past');

  await openDetail(
    scene,
    sample.activities.findLast(({ category, photo }) => category === 'festival' && !photo),
  );
  await capture('detail-artwork');
  await page.context().setOffline(true);
  await capture('detail-offline');
}

export async function captureDraftDetail(scene) {
  const { page, openApp, capture, t, backend } = scene;
  const organiser = await backend.createOrganiser();
  const { id } = backend.buildActivityFields();
  const { body } = await backend.callRoute(
    'createActivity',
    { id, title: 'Caramelles' },
    organiser,
  );
  // A cold start sends getActivity before the session has a token.
  await page.route('**/getActivity', (route) =>
    route.fulfill({ json: body, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openApp({ user: organiser, urlPath: `/activities/${id}` });
  await page.getByText(t('activity.detail.notPublished')).waitFor();
  await capture('detail-draft');
}

export async function captureDetailPlaceholders({ page, openApp, capture, t, sample }) {
  await openApp({ urlPath: '/activities/unknown' });
  await page.getByText(t('activity.removed.title')).waitFor();
  await capture('detail-removed');

  const failRequests = await holdRequests(page, 'getActivity');
  await openApp({ urlPath: `/activities/${sample.activities[0].id}` });
  await page.getByRole('progressbar').waitFor();
  await capture('detail-loading');
  failRequests();
  await capture('detail-error');
}

export async function captureModeration(scene) {
  const { page, capture, t, backend, sample } = scene;
  const activity = findPosterActivity(sample);
  await openDetail(scene, activity, { user: await backend.createMember() });
  await pressButton(scene, 'activity.report.open');
  await capture('report');
  await pressButton(scene, 'activity.report.send');
  await capture('report-invalid');
  await page.getByRole('radio', { name: t('activity.report.reasons.incorrect') }).click();
  await pressButton(scene, 'activity.report.send');
  await page.getByText(t('activity.report.sent')).waitFor();
  await capture('report-sent');

  await pressButton(scene, 'activity.hiddenOrganisers.hide');
  await capture('detail-organiser-hidden');
  await pressButton(scene, 'common.back');
  await openTab(scene, 'account');
  await page.getByRole('button', { name: t('activity.hiddenOrganisers.title') }).click();
  await capture('hidden-organisers');
  await page
    .getByRole('button', {
      name: t('activity.hiddenOrganisers.showNamed', { name: activity.organiserName }),
    })
    .click();
  await capture('hidden-organisers-empty');
}

/** Shows the activities with the longest texts, which are most telling with --agenda. */
export async function captureLongestTexts(scene) {
  const { page, capture, backend } = scene;
  const activities = (await backend.db.collection('activities').get()).docs
    .map((snapshot) => snapshot.data())
    .filter((activity) => getDisplayStatus(activity, backend.clock.now()) === 'published');
  const findLongest = (field) =>
    activities.reduce((longest, activity) =>
      activity[field].length > longest[field].length ? activity : longest,
    );

  const fields = ['title', 'town', 'addressText', 'organiserName', 'description'];
  await openFavourites(scene, await createMemberWithFavourites(backend, fields.map(findLongest)));
  await page.getByRole('button', { name: /, / }).first().waitFor();
  await capture('cards-longest-texts');

  for (const field of ['title', 'addressText', 'description']) {
    await openDetail(scene, findLongest(field));
    await scrollDown(scene, field === 'description' ? 420 : 120);
    await capture(`detail-longest-${field}`);
  }
}
