import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createStore } from 'zustand';

import { createI18n } from '../../common/i18n/createI18n.js';
import DebouncedSearchField from './DebouncedSearchField.js';

jest.useFakeTimers();

test('commits only the text that is followed by a pause', () => {
  const onCommit = jest.fn();
  render(
    <I18nextProvider i18n={createI18n(createStore(() => ({ selectedLanguage: 'en' })))}>
      <DebouncedSearchField label="Search" value="" onCommit={onCommit} />
    </I18nextProvider>,
  );

  for (const text of ['j', 'ja', 'jazz']) {
    fireEvent.changeText(screen.getByLabelText('Search'), text);
    act(() => jest.advanceTimersByTime(200));
  }
  act(() => jest.runOnlyPendingTimers());

  expect(onCommit.mock.calls).toEqual([['jazz']]);
});
