import { openTab, pressButton } from '../userSteps.js';

export async function captureAbout(scene) {
  await scene.openApp();
  await openTab(scene, 'account');
  await pressButton(scene, 'account.about');
  await scene.capture('about');
}
