import { addDefaultScheme, createNullableSchema, webUrlSchema } from '@cercavila/functions/domain';
import { z } from 'zod';

/** An optional web address as a form takes it: `example.cat` becomes `https://example.cat`. */
export const typedUrlSchema = z
  .string()
  .transform(addDefaultScheme)
  .pipe(createNullableSchema(webUrlSchema));
