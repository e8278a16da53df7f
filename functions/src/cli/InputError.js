/** A fault in a command's arguments, input or environment that the operator can correct. */
export class InputError extends Error {
  name = 'InputError';
}
