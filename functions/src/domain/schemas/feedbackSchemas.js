import { z } from 'zod';

import { REPORT_REASONS } from '../constants.js';
import { LIMITS } from '../limits.js';
import { createNullableSchema, createTextSchema, uuidSchema, webUrlSchema } from './fields.js';

export const suggestionSchema = z.object({
  id: uuidSchema,
  message: createTextSchema(LIMITS.suggestionLength, 'suggestionLength'),
  agendaUrl: createNullableSchema(webUrlSchema),
});

export const reportSchema = z.object({
  activityId: uuidSchema,
  reason: z.enum(REPORT_REASONS, 'reasonRequired'),
  comment: createTextSchema(LIMITS.reportCommentLength, 'reportCommentLength').default(''),
});
