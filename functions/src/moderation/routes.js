import { createActivityNotFoundError, findActivity } from '../activities/activityAccess.js';
import { COLLECTIONS } from '../collections.js';
import { LIMITS, reportSchema } from '../domain/index.js';
import { saveWithinDailyLimit } from '../users/saveWithinDailyLimit.js';

async function reportActivity(context, caller, { activityId, reason, comment }) {
  // The report names what the member saw, even if the organiser then edits or deletes the activity.
  async function getFields(transaction) {
    const activity = await findActivity(context.db, transaction, activityId);
    if (activity?.status !== 'published') throw createActivityNotFoundError(activityId);
    const { title: activityTitle, organiserId, organiserName } = activity;
    return { reason, comment, activityTitle, organiserId, organiserName };
  }

  await saveWithinDailyLimit(context, caller, {
    collectionName: COLLECTIONS.reports,
    keyField: 'activityId',
    key: activityId,
    getFields,
    maxPerDay: LIMITS.maxReportsPerDay,
    limitErrorCode: 'report_limit',
  });
  return {};
}

export function createModerationRoutes(context) {
  return [
    {
      name: 'reportActivity',
      access: 'member',
      schema: reportSchema,
      handle: ({ caller, body }) => reportActivity(context, caller, body),
    },
  ];
}
