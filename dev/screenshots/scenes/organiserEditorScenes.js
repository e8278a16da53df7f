import { createImage } from '@cercavila/functions/testing/photoFactories.js';

import { drawPoster } from '../../seed/drawPoster.js';
import {
  CONCERT,
  createOrganiserWithConcert,
  holdNextCall,
  openMyActivities,
  pickPhoto,
  pressRow,
  scrollToSection,
} from '../organiserSteps.js';
import { fillField, pressButton } from '../userSteps.js';

async function capturePhotoStates(scene) {
  const { page, capture, t } = scene;
  await pickPhoto(scene, await createImage({ width: 300, height: 300 }).jpeg().toBuffer());
  await capture('editor-photo-too-small');
  await page.evaluate(() => {
    const { imagePicker } = globalThis.previewDependencies;
    imagePicker.requestCameraPermissionsAsync = async () => ({ granted: false });
  });
  await pressButton(scene, 'organiser.photo.camera');
  await capture('editor-photo-denied');

  const failCall = await holdNextCall(scene, 'uploadPhoto');
  await pickPhoto(scene, drawPoster(CONCERT));
  await page.getByText(t('organiser.photo.steps.uploading')).waitFor();
  await capture('editor-photo-uploading');
  await failCall();
  await capture('editor-photo-failed');
  await pressButton(scene, 'common.retry');
  await page.getByText(t('organiser.photo.steps.uploading')).waitFor({ state: 'detached' });
}

async function captureAbandonedSave(scene) {
  const { page, capture, t } = scene;
  const failCall = await holdNextCall(scene, 'createActivity');
  await pressButton(scene, 'organiser.editor.saveDraft');
  await pressButton(scene, 'common.back');
  await pressRow(scene, t('organiser.unsaved.resumeNamed', { title: CONCERT.title }));
  await capture('editor-reopened-saving');
  await failCall();
  await page.getByText(t('organiser.editor.failed.save')).waitFor();
  await capture('editor-reopened-save-failed');
}

export async function captureNewActivity(scene) {
  const { page, capture, t, backend } = scene;
  await openMyActivities(scene, await backend.createOrganiser({ town: 'Tremp' }));
  await pressButton(scene, 'organiser.list.create');
  await capture('editor-new');
  await capturePhotoStates(scene);

  await fillField(scene, 'organiser.fields.title', CONCERT.title);
  await fillField(scene, 'organiser.fields.description', CONCERT.description);
  await fillField(scene, 'organiser.fields.priceEur', '0');
  await pressButton(scene, 'organiser.editor.publish');
  await capture('editor-errors');

  await page.getByRole('radio', { name: t('common.categories.music') }).click();
  await pressButton(scene, 'organiser.schedule.startAt.date');
  await pressButton(scene, 'common.done');
  await pressButton(scene, 'organiser.location.choose');
  await page.getByRole('searchbox').fill(`${CONCERT.addressText}, Tremp`);
  await page.getByRole('button', { name: CONCERT.addressText }).first().click();
  await capture('editor-location');
  await pressButton(scene, 'map.picker.confirm');
  await fillField(scene, 'organiser.fields.priceEur', '8,50');
  await scrollToSection(scene, 'schedule');
  await capture('editor-schedule');
  await captureAbandonedSave(scene);
  await pressButton(scene, 'organiser.editor.publish');
  await page.getByText(t('organiser.editor.saved.published')).waitFor();
  await capture('my-activities-published');
}

export async function capturePublishedActivity(scene) {
  const { page, capture, t, backend } = scene;
  const { user, activity } = await createOrganiserWithConcert(scene);
  await openMyActivities(scene, user);
  await pressRow(scene, activity.title);
  await capture('editor-published');

  await pressRow(scene, t('organiser.fields.translations'));
  await page.getByRole('textbox').first().fill('Concierto de San Antonio');
  await capture('editor-translations');
  await pressButton(scene, 'common.done');
  await scrollToSection(scene, 'languages');
  await capture('editor-languages');
  await page.getByRole('radio', { name: t('common.languages.es') }).click();
  await capture('editor-translation-warning');
  await page.getByRole('radio', { name: t('common.languages.ca') }).click();
  await pressButton(scene, 'organiser.delete.action');
  await capture('editor-delete');
  await pressButton(scene, 'common.cancel');

  const failCall = await holdNextCall(scene, 'updateActivity');
  await pressButton(scene, 'organiser.editor.saveChanges');
  await capture('editor-saving');
  await failCall();
  await capture('editor-save-failed');
  await backend.callRoute('updateActivity', { ...activity, title: 'Concert d’hivern' }, user);
  await pressButton(scene, 'common.retry');
  await page.getByText(t('organiser.conflict.title')).waitFor();
  await capture('editor-conflict');

  await backend.auth.updateUser(user.id, { disabled: true });
  await pressButton(scene, 'organiser.conflict.keepMine');
  await page.getByText(t('organiser.editor.signedOut')).waitFor();
  await page.getByText(t('errors.unauthenticated')).waitFor({ state: 'detached' });
  await capture('editor-signed-out');
  await pressButton(scene, 'common.back');
  await capture('my-activities-signed-out');
}
