import { getLocalisedText } from './translation.js';

const activity = {
  originalLanguage: 'ca',
  title: 'Fira del vi',
  description: 'Tastos a la plaça.',
  translations: { en: { title: 'Wine fair', description: '' } },
};

test('getLocalisedText falls back to the original for an empty field', () => {
  expect(getLocalisedText(activity, 'en')).toEqual({
    title: 'Wine fair',
    description: 'Tastos a la plaça.',
  });
});

test('getLocalisedText returns the original for a language without a translation', () => {
  expect(getLocalisedText(activity, 'es').title).toBe('Fira del vi');
});

test('getLocalisedText ignores a translation into originalLanguage', () => {
  expect(getLocalisedText({ ...activity, originalLanguage: 'en' }, 'en').title).toBe('Fira del vi');
});
