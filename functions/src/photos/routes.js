import { Router } from 'express';

import { ApiError, copyPhotoSchema, idBodySchema, LIMITS, uuidSchema } from '../domain/index.js';
import { authenticateRequest } from '../http/authenticate.js';
import { parseInput } from '../http/validation.js';
import { copyPhoto, uploadPhoto } from './createPhoto.js';
import { deleteOwnPhoto } from './deletePhoto.js';
import { createPhotoNotFoundError, getPhotoFileRef } from './photoDocuments.js';
import { serialisePhoto } from './serialisePhoto.js';

const FILE_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'public, max-age=31536000, immutable',
  'X-Content-Type-Options': 'nosniff',
};

function createUploadHandler(context) {
  return async (request, response) => {
    const upload = request.rawBody ?? Buffer.alloc(0);
    if (upload.length > LIMITS.maxPhotoUploadBytes) {
      throw new ApiError(
        'photo_too_large',
        `The image must be at most ${LIMITS.maxPhotoUploadBytes} bytes, received ${upload.length}`,
      );
    }
    const caller = await authenticateRequest(context.auth, request);
    const { id } = parseInput(idBodySchema, request.query);
    const photo = await uploadPhoto(context, caller, { id, upload });
    response.json(serialisePhoto(photo, context.apiBaseUrl));
  };
}

function createFileHandler({ db }, variant) {
  return async (request, response) => {
    const photoId = uuidSchema.safeParse(request.params.id).data;
    const file = photoId && (await getPhotoFileRef(db, photoId, variant).get()).data();
    if (!file || file.isTakenDown) throw createPhotoNotFoundError(request.params.id);
    response.set(FILE_HEADERS).send(file.content);
  };
}

/** Returns the router of the routes whose request or response body is an image. */
export function createPhotoFileRouter(context) {
  return Router()
    .post('/uploadPhoto', createUploadHandler(context))
    .get('/photos/:id', createFileHandler(context, 'full'))
    .get('/photos/:id/thumbnail', createFileHandler(context, 'thumbnail'));
}

export function createPhotoRoutes(context) {
  return [
    {
      name: 'copyPhoto',
      access: 'member',
      schema: copyPhotoSchema,
      handle: async ({ caller, body }) =>
        serialisePhoto(await copyPhoto(context, caller, body), context.apiBaseUrl),
    },
    {
      name: 'deletePhoto',
      access: 'member',
      schema: idBodySchema,
      handle: ({ caller, body }) => deleteOwnPhoto(context, caller, body.id),
    },
  ];
}
