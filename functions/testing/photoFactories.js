import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

/** Returns a sharp instance of one colour, to which a test adds the output format. */
export function createImage({ width = 640, height = 480, background = 'red' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Posts `upload` (a valid JPEG by default) to uploadPhoto. Returns `{ status, body }`. */
export async function callUploadPhoto({ baseUrl }, { id = randomUUID(), upload }, user) {
  const response = await fetch(`${baseUrl}/uploadPhoto?id=${id}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'image/jpeg',
      ...(user && { Authorization: `Bearer ${user.idToken}` }),
    },
    body: upload ?? (await createImage().jpeg().toBuffer()),
  });
  return { status: response.status, body: await response.json() };
}

/** Uploads an unattached photo, and returns it as responses carry it. */
export async function createPhoto(backend, organiser) {
  const { body } = await callUploadPhoto(backend, {}, organiser);
  if (body.error) throw new Error(`uploadPhoto failed: ${body.error.message}`);
  return body;
}

export async function fetchStatus(url) {
  return (await fetch(url, { method: 'HEAD' })).status;
}
