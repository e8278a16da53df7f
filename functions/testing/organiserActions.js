/** Calls createActivity with valid fields, and returns the activity: a draft by default. */
export async function createOwnActivity(backend, organiser, overrides) {
  const fields = backend.buildActivityFields(overrides);
  const { body } = await backend.callRoute('createActivity', fields, organiser);
  if (body.error) throw new Error(`createActivity failed: ${body.error.message}`);
  return body.activity;
}
