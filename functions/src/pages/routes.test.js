import { setUpBackend } from '../../testing/setUpBackend.js';
import { TEXTS } from './texts/index.js';

const backend = setUpBackend();

async function fetchPage(path, acceptLanguage = 'en') {
  const response = await fetch(`${backend.baseUrl}/${path}`, {
    headers: { 'Accept-Language': acceptLanguage },
  });
  return { status: response.status, source: await response.text() };
}

test.each([
  ['terms', 'es-AR,es;q=0.9,en;q=0.8', 'es'],
  ['terms', 'fr-FR,en-GB;q=0.5', 'en'],
  ['terms', 'de', 'ca'],
  ['terms?lang=en', 'es', 'en'],
  ['terms?lang=xx', 'es', 'es'],
])('%s with Accept-Language %s is in %s', async (path, acceptLanguage, expected) => {
  expect((await fetchPage(path, acceptLanguage)).source).toContain(`<html lang="${expected}">`);
});

test.each(['terms', 'privacy', 'delete-account'])("%s has the operator's contact", async (path) => {
  expect((await fetchPage(path)).source).toContain(`mailto:${backend.operator.email}`);
});

test.each(['ca', 'es'])('the texts in %s have the structure of those in en', (language) => {
  const getStructure = (texts) =>
    JSON.stringify(texts, (key, value) => (typeof value === 'string' ? '' : value));

  expect(getStructure(TEXTS[language])).toBe(getStructure(TEXTS.en));
});

test('the share page has the translated title in its Open Graph tags', async () => {
  const { id } = await backend.createPublishedActivity({
    translations: { en: { title: 'Concert in the square', description: '' } },
  });

  expect((await fetchPage(`activities/${id}`)).source).toContain(
    'property="og:title" content="Concert in the square"',
  );
});

test('the share page links to the activity in the app', async () => {
  const { id } = await backend.createPublishedActivity();

  expect((await fetchPage(`activities/${id}`)).source).toContain(
    `href="cercavila://activities/${id}"`,
  );
});

test("the share page escapes the organiser's texts", async () => {
  const text = '"><script>alert(1)</script>';
  const fields = ['title', 'description', 'addressText', 'town', 'organiserName', 'attribution'];
  const { id } = await backend.createPublishedActivity({
    ...Object.fromEntries(fields.map((field) => [field, text])),
    sourceUrl: `https://example.cat/${text}`,
  });

  const { source } = await fetchPage(`activities/${id}`);

  expect(source).toContain('&quot;&gt;&lt;script&gt;');
  expect(source).not.toContain('<script>');
});

test.each(['draft', 'unpublished'])(
  'the share page of a %s activity is a 404 without its text',
  async (status) => {
    const { id, title } = await backend.createPublishedActivity({ status });

    const page = await fetchPage(`activities/${id}`);

    expect(page).toEqual({
      status: 404,
      source: expect.stringContaining('may have been called off'),
    });
    expect(page.source).not.toContain(title);
  },
);

test('the share page of a malformed id is the same 404', async () => {
  expect(await fetchPage('activities/a%2Fb')).toEqual({
    status: 404,
    source: expect.stringContaining('may have been called off'),
  });
});
