import { findTown, REGION_CENTRE, toMadridWallClock } from '@cercavila/functions/domain';
import fc from 'fast-check';

import { advanceVersions } from './editorVersions.js';
import { createEmptyValues, toDuplicateValues, toFormValues } from './formValues.js';
import { applyPickedDate, getNextWeeklyStart, moveSchedule, proposeStart } from './schedule.js';
import { toLocationValues } from './toLocationValues.js';
import { validateForm } from './validateForm.js';

const NOW = new Date('2027-01-13T09:00:00Z');
const DRAFT_RULES = { isPublishing: false, isFirstPublish: true, now: NOW };
const PUBLISH_RULES = { ...DRAFT_RULES, isPublishing: true };
const PHOTO_ID = '11111111-1111-4111-8111-111111111111';
const COPY_ID = '22222222-2222-4222-8222-222222222222';
const VALID_VALUES = {
  ...createEmptyValues('ca'),
  ...REGION_CENTRE,
  title: 'Concert',
  category: 'music',
  startAt: '2027-01-16T17:00:00.000Z',
  priceEur: '5',
};
const ACTIVITY = { ...validateForm(VALID_VALUES, PUBLISH_RULES).fields, photo: null };

const validateChanges = (changes, rules = PUBLISH_RULES) =>
  validateForm({ ...VALID_VALUES, ...changes }, rules);
const toInstant = (text) => text && new Date(text).toISOString();

describe('validateForm', () => {
  test.each([
    ['priceEur', '8,50', 8.5],
    ['priceEur', '8.50', 8.5],
    ['priceEur', '8,50 €', 8.5],
    ['sourceUrl', ' HTTPS://Example.cat ', 'https://Example.cat'],
    ['sourceUrl', 'example.cat/festa', 'https://example.cat/festa'],
    ['sourceUrl', ' ', null],
  ])('reads %s %j as %j', (field, text, expected) => {
    expect(validateChanges({ [field]: text }).fields[field]).toBe(expected);
  });

  test.each([
    ['priceEur', '0', 'priceZero'],
    ['priceEur', 'vuit', 'priceFormat'],
    ['priceEur', '10000', 'priceRange'],
    ['priceEur', '', 'priceRequired'],
    ['sourceUrl', 'javascript:alert(1)', 'urlFormat'],
    ['startAt', '2027-01-13T08:59:00.000Z', 'startInPast'],
    ['endAt', '2027-01-16T16:59:00.000Z', 'endBeforeStart'],
  ])('rejects %s %j with %s', (field, value, errorKey) => {
    expect(validateChanges({ [field]: value })).toEqual({
      errorKeys: { [field]: errorKey },
      fields: null,
    });
  });

  test('requires only a title of a draft', () => {
    expect(validateForm(createEmptyValues('ca'), DRAFT_RULES).errorKeys).toEqual({
      title: 'titleLength',
    });
  });

  test('does not drop the unreadable price of a draft', () => {
    expect(validateChanges({ priceEur: '5 o 8' }, DRAFT_RULES).fields).toBeNull();
  });

  test('ignores the hidden price of a free activity', () => {
    expect(validateChanges({ isFree: true, priceEur: '0' }).fields.priceEur).toBeNull();
  });

  test('names the language and field of a translation that is too long', () => {
    const translations = { ...VALID_VALUES.translations, en: { title: 'a'.repeat(121) } };
    expect(validateChanges({ translations }).errorKeys).toEqual({
      'translations.en.title': 'titleLength',
    });
  });

  test('returns every stored price unchanged, in every language', () => {
    const cents = fc.integer({ min: 1, max: 999_900 });
    fc.assert(
      fc.property(cents, fc.constantFrom('ca', 'es', 'en'), (priceCents, language) => {
        const values = toFormValues({ ...ACTIVITY, priceEur: priceCents / 100 }, language);
        expect(validateForm(values, PUBLISH_RULES).fields.priceEur).toBe(priceCents / 100);
      }),
    );
  });
});

describe('schedule', () => {
  test.each([
    ['proposes two hours for a first start', null, null, '2027-03-28T01:00+01:00'],
    [
      'keeps the hours across a daylight-saving change',
      '2027-03-20T23:00+01:00',
      '2027-03-21T04:00+01:00',
      '2027-03-28T04:00+02:00',
    ],
    ['leaves a removed end empty', '2027-03-20T23:00+01:00', null, null],
  ])('moveSchedule %s', (description, startAt, endAt, expectedEndAt) => {
    const schedule = { startAt: toInstant(startAt), endAt: toInstant(endAt) };
    const nextStartAt = toInstant('2027-03-27T23:00+01:00');
    expect(moveSchedule(schedule, nextStartAt).endAt).toBe(toInstant(expectedEndAt));
  });

  test('moveSchedule moves an end in the skipped hour forward', () => {
    const schedule = { startAt: '2027-01-16T17:00:00.000Z', endAt: '2027-01-16T17:30:00.000Z' };
    const { endAt } = moveSchedule(schedule, toInstant('2027-03-28T01:45+01:00'));
    expect(endAt).toBe(toInstant('2027-03-28T03:15+02:00'));
  });

  test.each([
    ['2027-01-16T11:00+01:00', 'date', '2027-04-03T12:00+02:00', '2027-04-03T11:00+02:00'],
    ['2027-01-16T02:30+01:00', 'date', '2027-03-28T00:00+01:00', '2027-03-28T03:30+02:00'],
    ['2027-10-31T18:00+01:00', 'time', '2027-10-31T02:30+01:00', '2027-10-31T02:30+02:00'],
    ['2027-01-16T23:00+01:00', 'time', '2027-01-17T00:30:45+01:00', '2027-01-16T00:30+01:00'],
  ])('applyPickedDate turns %s with the %s of %s into %s', (instant, mode, picked, expected) => {
    expect(applyPickedDate(instant, mode, new Date(picked))).toBe(toInstant(expected));
  });

  test.each([
    ['2027-01-13T16:59Z', '2027-01-13'],
    ['2027-01-13T17:00Z', '2027-01-14'],
  ])('proposeStart at %s is 18:00 on %s', (now, day) => {
    expect(toMadridWallClock(proposeStart(new Date(now)))).toEqual({ day, time: '18:00' });
  });

  test.each([
    ['2027-01-16T11:00+01:00', '2027-01-23'],
    ['2026-07-04T11:00+02:00', '2027-01-16'],
    ['2027-01-06T11:00+01:00', '2027-01-13'],
    ['2027-03-27T11:00+01:00', '2027-04-03'],
  ])('getNextWeeklyStart of %s is 11:00 on %s', (startAt, day) => {
    expect(toMadridWallClock(getNextWeeklyStart(startAt, NOW))).toEqual({ day, time: '11:00' });
  });
});

test('toDuplicateValues keeps everything but the dates, and gives the photo a new id', () => {
  const photo = { id: PHOTO_ID, url: 'https://example.cat/photo' };
  expect(toDuplicateValues({ ...ACTIVITY, photo }, 'ca', COPY_ID)).toEqual({
    ...VALID_VALUES,
    startAt: null,
    sourceSchedule: { startAt: VALID_VALUES.startAt, endAt: null },
    photo: { id: COPY_ID, url: photo.url, sourceId: PHOTO_ID, documentPath: null },
  });
});

test.each([
  ['advances over a change of status', { status: 'unpublished' }, 'second'],
  ['stays before a change of content', { title: 'Ball' }, 'first'],
])('the base version %s', (description, changes, expectedUpdatedAt) => {
  const { baseActivity } = advanceVersions(
    { ...ACTIVITY, updatedAt: 'first' },
    { ...ACTIVITY, ...changes, updatedAt: 'second' },
  );
  expect(baseActivity.updatedAt).toBe(expectedUpdatedAt);
});

test.each([
  ['venue', 'Typed', 'Label'],
  ['neighbourhood', '', 'Label'],
  ['neighbourhood', 'Typed', 'Typed'],
  ['municipality', '', ''],
])('a picked %s turns addressText %j into %j', (kind, addressText, expected) => {
  const values = toLocationValues({ kind, label: 'Label' }, { ...VALID_VALUES, addressText });
  expect(values.addressText).toBe(expected);
});

test.each([
  ['Cardona', 'la Coromina'],
  ['Solsona', 'Solsona'],
])('a pin moved from Cardona to %s turns the corrected town into %s', (town, expected) => {
  const values = { ...VALID_VALUES, ...findTown('Cardona'), town: 'la Coromina' };
  expect(toLocationValues({ kind: 'municipality', town }, values).town).toBe(expected);
});
