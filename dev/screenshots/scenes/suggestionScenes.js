import { scrollToText } from '../authSteps.js';
import { fillField, openTab, pressButton } from '../userSteps.js';

export async function captureSuggestion(scene) {
  const { page, openApp, capture, backend, t } = scene;
  await openApp({ user: await backend.createMember() });
  await openTab(scene, 'account');
  await pressButton(scene, 'account.sendSuggestion');
  await capture('suggestion');

  await pressButton(scene, 'suggestion.send');
  await capture('suggestion-invalid');

  await fillField(scene, 'suggestion.message', 'Podeu afegir l’agenda de Tremp?');
  await pressButton(scene, 'common.back');
  await capture('suggestion-discard');

  await pressButton(scene, 'common.discard.keepEditing');
  const json = { error: { code: 'suggestion_limit' } };
  await page.route(/sendSuggestion/, (route) => route.fulfill({ status: 429, json }));
  await pressButton(scene, 'suggestion.send');
  await scrollToText(scene, 'errors.suggestion_limit');
  await capture('suggestion-limit');

  await page.unroute(/sendSuggestion/);
  await pressButton(scene, 'suggestion.send');
  await page.getByText(t('suggestion.sent')).waitFor();
  await capture('suggestion-sent');
}
