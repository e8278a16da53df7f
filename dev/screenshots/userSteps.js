// Each step takes the scene's argument, and finds its control by translation key.

export function pressButton({ page, t }, labelKey) {
  return page.getByRole('button', { name: t(labelKey), exact: true }).click();
}

export function openTab({ page, t }, tabName) {
  return page.getByRole('tab', { name: t(`common.tabs.${tabName}`) }).click();
}

export function fillField({ page, t }, labelKey, text) {
  return page.getByRole('textbox', { name: t(labelKey), exact: true }).fill(text);
}
