import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import useServices from '../../common/hooks/useServices.js';
import { showToast } from '../../common/utils/showToast.js';
import { invalidateActivityQueries, setListedActivity } from '../services/activityQueries.js';
import { saveActivity } from '../services/saveActivity.js';
import { getEditorMutationKey } from '../utils/getEditorMutationKey.js';

function getSavedMessageKey({ status }, previousStatus) {
  const isEdit = status === 'unpublished' || (status === 'published' && previousStatus === status);
  return `organiser.editor.saved.${isEdit ? 'changes' : status}`;
}

/**
 * Returns the mutation of the editor's writes, whose variables are `{ type: 'save', photo, body }`,
 * `{ type: 'unpublish' }` or `{ type: 'delete' }`. A write completes also after the editor closed.
 */
export default function useActivityMutation(editor) {
  const { id, userId } = editor;
  const { t } = useTranslation();
  const services = useServices();
  const { apiClient, queryClient, unsavedWork } = services;
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const writes = {
    async save({ photo, body }) {
      const activity = await saveActivity(services, { userId, photo, body });
      unsavedWork.removeEntry(id);
      showToast(t(getSavedMessageKey(activity, editor.activity?.status)));
      return activity;
    },
    async unpublish() {
      const { activity } = await apiClient.callAsMember('unpublishActivity', { id });
      unsavedWork.rebaseEntry(activity);
      showToast(t('organiser.editor.unpublished'));
      return activity;
    },
    async delete() {
      await apiClient.callAsMember('deleteActivity', { id });
      unsavedWork.removeEntry(id);
      showToast(t('organiser.delete.done'));
      return null;
    },
  };

  return useMutation({
    mutationKey: getEditorMutationKey(id),
    mutationFn: (request) => writes[request.type](request),
    onSuccess: (activity) => setListedActivity(queryClient, editor, activity),
    onError(error, { type }) {
      // A mounted editor shows the error in its footer.
      if (!isMountedRef.current)
        showToast(t(`organiser.editor.failed.${type}`), { tone: 'danger' });
    },
    // Also after an error: the server may have committed a write whose response was lost.
    onSettled: () => invalidateActivityQueries(queryClient, editor),
  });
}
