import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import useServices from '../../common/hooks/useServices.js';
import { showToast } from '../../common/utils/showToast.js';
import { invalidateActivityQueries, setListedActivity } from '../services/activityQueries.js';
import { saveActivity } from '../services/saveActivity.js';

function getSavedMessageKey({ status }, previousStatus) {
  const isEdit = status === 'unpublished' || (status === 'published' && previousStatus === status);
  return `organiser.editor.saved.${isEdit ? 'changes' : status}`;
}

/**
 * Returns the mutation of the editor's writes, whose variables are `{ type: 'save', values, body }`,
 * `{ type: 'unpublish' }` or `{ type: 'delete' }`. A write completes also after the editor closed.
 */
export default function useActivityMutation(editor) {
  const { id, userId } = editor;
  const { t } = useTranslation();
  const services = useServices();
  const { apiClient, queryClient, unsavedWork } = services;

  const writes = {
    async save({ values, body }) {
      const activity = await saveActivity(services, { userId, photo: values.photo, body });
      unsavedWork.removeSavedEntry(id, values);
      showToast(t(getSavedMessageKey(activity, editor.activity?.status)));
      return activity;
    },
    async unpublish() {
      const { activity } = await apiClient.callAsMember('unpublishActivity', { id });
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
    mutationFn: (request) => writes[request.type](request),
    onSuccess: (activity) => setListedActivity(queryClient, editor, activity),
    // Also after an error: the server may have committed a write whose response was lost.
    onSettled: () => invalidateActivityQueries(queryClient, editor),
  });
}
