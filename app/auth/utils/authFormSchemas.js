import { displayNameSchema, LIMITS } from '@cercavila/functions/domain';
import { z } from 'zod';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'emailRequired')
  // Catches typing slips only. Firebase decides which addresses are valid.
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'emailFormat');

const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordLength.min, 'passwordTooShort')
  .max(LIMITS.passwordLength.max, 'passwordTooLong');

/** The schema of each mode of the sign-in screen. */
export const AUTH_FORM_SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: z.string().min(1, 'passwordRequired') }),
  signUp: z.object({
    displayName: displayNameSchema,
    email: emailSchema,
    password: newPasswordSchema,
  }),
  reset: z.object({ email: emailSchema }),
};
