import { z } from 'zod';

import { getActivityRef } from '../activities/activityDocument.js';
import { escapeTerminalText } from '../cli/escapeTerminalText.js';
import { InputError } from '../cli/InputError.js';
import { COLLECTIONS } from '../collections.js';
import { uuidSchema } from '../domain/index.js';
import { deleteAccountByEmail, deletePhotoById } from '../moderation/deletion.js';
import { reinstateOrganiser, suspendOrganiser } from '../moderation/suspension.js';
import { restoreActivity, takeDownActivity } from '../moderation/takedown.js';
import { formatActivity, formatReport, formatSuggestion } from './formatEntries.js';

const ACTIVITY_ID = { name: 'ACTIVITY_ID', schema: uuidSchema };
const PHOTO_ID = { name: 'PHOTO_ID', schema: uuidSchema };
const EMAIL = { name: 'EMAIL', schema: z.email({ pattern: z.regexes.unicodeEmail }).toLowerCase() };
const ORGANISER_ID = { name: 'ORGANISER_ID', schema: z.string().regex(/^[a-z0-9-]{1,128}$/i) };

async function listLatest(collection, limit, formatEntry) {
  const { docs } = await collection.orderBy('createdAt', 'desc').limit(limit).get();
  const limitHint = docs.length === limit ? ' (raise --limit for older ones)' : '';
  return [
    ...docs.flatMap((snapshot) => [...formatEntry(snapshot.data()), '']),
    `Listed ${collection.id}: ${docs.length}${limitHint}`,
  ];
}

async function readActivity({ db }, activityId) {
  const activity = (await getActivityRef(db, activityId).get()).data();
  if (!activity) throw new InputError(`No activity has id ${activityId}`);
  return activity;
}

/** `run(context, { id, limit })` resolves to the lines of output. */
export const COMMANDS = [
  {
    name: 'reports',
    summary: 'List reports, newest first',
    run: ({ db }, { limit }) => listLatest(db.collection(COLLECTIONS.reports), limit, formatReport),
  },
  {
    name: 'suggestions',
    summary: 'List suggestions, newest first',
    run: ({ db }, { limit }) =>
      listLatest(db.collection(COLLECTIONS.suggestions), limit, formatSuggestion),
  },
  {
    name: 'show',
    operand: ACTIVITY_ID,
    summary: "Print an activity's status, organiser and content",
    run: (context, { id }) => readActivity(context, id).then(formatActivity),
  },
  {
    name: 'takedown',
    operand: ACTIVITY_ID,
    summary: 'Hide an activity and its photo',
    run: (context, { id }) => takeDownActivity(context, id).then(formatActivity),
  },
  {
    name: 'restore',
    operand: ACTIVITY_ID,
    summary: 'Undo a takedown',
    run: (context, { id }) => restoreActivity(context, id).then(formatActivity),
  },
  {
    name: 'suspend',
    operand: ORGANISER_ID,
    summary: "Unpublish an organiser's activities, and block publishing and uploads",
    run: async (context, { id }) => [
      `Suspended ${id}. Activities unpublished: ${await suspendOrganiser(context, id)}`,
    ],
  },
  {
    name: 'reinstate',
    operand: ORGANISER_ID,
    summary: 'Undo a suspension',
    run: async (context, { id }) => [
      `Reinstated ${id}. Activities published again: ${await reinstateOrganiser(context, id)}`,
    ],
  },
  {
    name: 'delete-photo',
    operand: PHOTO_ID,
    summary: 'Delete a photo permanently',
    run: async (context, { id }) => [
      `Deleted photo ${id} of organiser ${(await deletePhotoById(context, id)).ownerId}`,
    ],
  },
  {
    name: 'delete-account',
    operand: EMAIL,
    summary: 'Delete an account and its data permanently',
    run: async (context, { id: email }) => [
      `Deleted account ${await deleteAccountByEmail(context, email)} of ${email}`,
    ],
  },
];

/** Runs a result of parseArguments, and returns output that is safe to print in a terminal. */
export async function executeCommand(context, { command, id, limit }) {
  const lines = await command.run(context, { id, limit });
  return lines.map(escapeTerminalText).join('\n');
}
