import fc from 'fast-check';

import { EDGE_TEXTS, EDGE_VALUES } from '../testing/edgeValues.js';
import { callUploadPhoto, createImage } from '../testing/photoFactories.js';
import { startTestBackend } from '../testing/startTestBackend.js';
import { ACCEPTING_OAUTH_CONFIG, createValidBody } from '../testing/validBodies.js';
import { createJsonRoutes } from './createApi.js';

const RUN_COUNT = 15;

const valueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

let backend;

beforeAll(async () => {
  backend = await startTestBackend({ oauthConfig: ACCEPTING_OAUTH_CONFIG });
  await backend.createPublishedActivities([{}, { distanceKm: 40 }]);
});
afterAll(() => backend.stop());

/** A request may succeed or get a 4xx, and a 400 must name a field. */
function isAcceptable({ status, body }) {
  return status === 400 ? Object.keys(body.error.fieldErrors).length > 0 : status < 500;
}

function assignWhereValid(schema, validBody, value) {
  return Object.keys(schema.shape).reduce((body, fieldName) => {
    const mutatedBody = { ...body, [fieldName]: value };
    return schema.safeParse(mutatedBody).success ? mutatedBody : body;
  }, validBody);
}

describe.each(createJsonRoutes({}))('$name', ({ name, schema }) => {
  const fieldNames = Object.keys(schema.shape);
  let organiser;
  let validBody;

  beforeAll(async () => {
    organiser = await backend.createOrganiser();
    validBody = await createValidBody(name, backend, organiser);
  });

  async function expectAcceptableResponse(requestBody) {
    const response = await backend.callRoute(name, requestBody, organiser);
    expect(isAcceptable(response) || { requestBody, response }).toBe(true);
  }

  test('accepts the body that the other tests mutate', async () => {
    expect(await backend.callRoute(name, validBody, organiser)).toMatchObject({ status: 200 });
  });

  test('handles each edge value in every field whose schema accepts it', async () => {
    const mutatedBodies = EDGE_VALUES.map((value) => assignWhereValid(schema, validBody, value));

    for (const body of new Set(mutatedBodies)) await expectAcceptableResponse(body);
  });

  test('handles random bodies, alone and merged into a valid one', async () => {
    const keyArbitrary = fc.constantFrom(...fieldNames, '__proto__', 'unknownField');
    const fieldsArbitrary = fc.dictionary(keyArbitrary, valueArbitrary, { maxKeys: 3 });
    const bodyArbitrary = fc.oneof(
      fieldsArbitrary,
      fieldsArbitrary.map((fields) => ({ ...validBody, ...fields })),
    );

    await fc.assert(fc.asyncProperty(bodyArbitrary, expectAcceptableResponse), {
      numRuns: RUN_COUNT,
    });

    expect(Object.keys(Object.prototype)).toEqual([]);
  });
});

test('uploadPhoto stores a corrupted JPEG or returns a 4xx', async () => {
  const organiser = await backend.createOrganiser();
  const jpeg = await createImage().jpeg().toBuffer();

  await fc.assert(
    fc.asyncProperty(fc.nat(300), fc.uint8Array({ minLength: 1 }), async (offset, bytes) => {
      const upload = Buffer.from(jpeg);
      upload.set(bytes, offset);

      const { status } = await callUploadPhoto(backend, { upload }, organiser);

      expect(status).toBeLessThan(500);
    }),
    { numRuns: RUN_COUNT },
  );
});

test.each([
  'photos/VALUE',
  'photos/VALUE/thumbnail',
  'activities/VALUE?lang=VALUE',
  'terms?lang=VALUE',
  'privacy?lang=VALUE&lang=VALUE',
  'oauthCallback?code=VALUE&state=VALUE&state=VALUE',
])('GET %s never returns a 5xx', async (pathTemplate) => {
  const encodedTexts = EDGE_TEXTS.map((text) => encodeURIComponent(text.toWellFormed()));
  const invalidEncodings = ['%', '%E0%A4%A', '%ED%A0%80'];

  const responses = await Promise.all(
    [...encodedTexts, ...invalidEncodings].map((value) =>
      fetch(`${backend.baseUrl}/${pathTemplate.replaceAll('VALUE', value)}`, {
        redirect: 'manual',
      }),
    ),
  );

  expect(responses.filter(({ status }) => status >= 500).map(({ url }) => url)).toEqual([]);
});
