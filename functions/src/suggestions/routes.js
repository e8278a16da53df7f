import { COLLECTIONS } from '../collections.js';
import { LIMITS, suggestionSchema } from '../domain/index.js';
import { saveWithinDailyLimit } from '../users/saveWithinDailyLimit.js';

async function sendSuggestion(context, caller, { id, message, agendaUrl }) {
  await saveWithinDailyLimit(context, caller, {
    collectionName: COLLECTIONS.suggestions,
    keyField: 'id',
    key: id,
    getFields: () => ({ message, agendaUrl, email: caller.email }),
    maxPerDay: LIMITS.maxSuggestionsPerDay,
    limitErrorCode: 'suggestion_limit',
  });
  return {};
}

export function createSuggestionRoutes(context) {
  return [
    {
      name: 'sendSuggestion',
      access: 'member',
      schema: suggestionSchema,
      handle: ({ caller, body }) => sendSuggestion(context, caller, body),
    },
  ];
}
