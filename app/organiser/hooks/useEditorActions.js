import { Keyboard } from 'react-native';

import { ConflictError } from '../services/saveActivity.js';
import useActivityMutation from './useActivityMutation.js';

/** Returns the editor's actions and their state. `onInvalid` is called when fields have errors. */
export default function useEditorActions(editor, onInvalid) {
  const { form } = editor;
  const mutation = useActivityMutation(editor);
  const { error, variables: lastRequest } = mutation;
  const conflictingActivity = error instanceof ConflictError ? error.storedActivity : null;

  function showFieldErrors({ fieldErrors }) {
    if (!fieldErrors) return;
    Object.entries(fieldErrors).forEach(([name, message]) => form.setError(name, { message }));
    onInvalid();
  }

  function sendRequest(request) {
    mutation.mutate(request, {
      onSuccess: request.type === 'unpublish' ? editor.setActivity : editor.close,
      onError: showFieldErrors,
    });
  }

  async function saveForm({ shouldPublish }) {
    Keyboard.dismiss();
    mutation.reset();
    const fields = await editor.validateFields({ shouldPublish });
    if (!fields) return onInvalid();

    const expectedUpdatedAt = editor.baseActivity?.updatedAt;
    sendRequest({
      type: 'save',
      photo: form.getValues('photo'),
      body: { ...fields, id: editor.id, shouldPublish, expectedUpdatedAt },
    });
  }

  function overwriteStoredVersion() {
    const body = { ...lastRequest.body, expectedUpdatedAt: conflictingActivity.updatedAt };
    sendRequest({ ...lastRequest, body });
  }

  function acceptStoredVersion() {
    editor.resetToActivity(conflictingActivity);
    mutation.reset();
  }

  return {
    // The editor closes after any other success, and stays locked until it has.
    activeRequest:
      mutation.isPending || (mutation.isSuccess && lastRequest.type !== 'unpublish')
        ? lastRequest
        : null,
    error: conflictingActivity || error?.code === 'unauthenticated' ? null : error,
    conflictingActivity,
    save: () => saveForm({ shouldPublish: false }),
    publish: () => saveForm({ shouldPublish: true }),
    unpublish: () => sendRequest({ type: 'unpublish' }),
    delete: () => sendRequest({ type: 'delete' }),
    // A save is repeated with what the form holds now.
    retry: () =>
      lastRequest.type === 'save' ? saveForm(lastRequest.body) : sendRequest(lastRequest),
    overwriteStoredVersion,
    acceptStoredVersion,
    dismissConflict: mutation.reset,
  };
}
