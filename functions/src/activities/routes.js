import { idBodySchema, listOwnActivitiesSchema, saveActivitySchema } from '../domain/index.js';
import { setPublished } from './changeStatus.js';
import { deleteActivity } from './deleteActivity.js';
import { getActivity } from './getActivity.js';
import { listOwnActivities } from './listOwnActivities.js';
import { createActivity, updateActivity } from './saveActivity.js';
import { serialiseActivity } from './serialiseActivity.js';

export function createActivityRoutes(context) {
  const toResponse = (activity) => ({ activity: serialiseActivity(activity, context.apiBaseUrl) });
  return [
    {
      name: 'getActivity',
      access: 'public',
      schema: idBodySchema,
      handle: ({ body, authenticate }) =>
        getActivity(context, body.id, authenticate).then(toResponse),
    },
    {
      name: 'listOwnActivities',
      access: 'member',
      schema: listOwnActivitiesSchema,
      handle: ({ caller, body }) => listOwnActivities(context, caller, body),
    },
    {
      name: 'createActivity',
      access: 'member',
      schema: saveActivitySchema,
      handle: ({ caller, body }) => createActivity(context, caller, body).then(toResponse),
    },
    {
      name: 'updateActivity',
      access: 'member',
      schema: saveActivitySchema,
      handle: ({ caller, body }) => updateActivity(context, caller, body).then(toResponse),
    },
    {
      name: 'publishActivity',
      access: 'member',
      schema: idBodySchema,
      handle: ({ caller, body }) => setPublished(context, caller, body.id, true).then(toResponse),
    },
    {
      name: 'unpublishActivity',
      access: 'member',
      schema: idBodySchema,
      handle: ({ caller, body }) => setPublished(context, caller, body.id, false).then(toResponse),
    },
    {
      name: 'deleteActivity',
      access: 'member',
      schema: idBodySchema,
      handle: ({ caller, body }) => deleteActivity(context, caller, body.id),
    },
  ];
}
