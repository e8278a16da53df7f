import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useServices from '../../common/hooks/useServices.js';
import { showToast } from '../../common/utils/showToast.js';
import useFormSubmission from './useFormSubmission.js';

/** Returns the useFormSubmission result that sends `{ message, agendaUrl }`. */
export default function useSendSuggestion() {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  // A retry of the same content has the same id, so it is stored once; edited content gets a new id.
  const [idsByContent] = useState(() => new Map());

  return useFormSubmission({
    mutationFn(values) {
      const content = JSON.stringify(values);
      if (!idsByContent.has(content)) idsByContent.set(content, randomUUID());
      return apiClient.callAsMember('sendSuggestion', { ...values, id: idsByContent.get(content) });
    },
    onSuccess: () => showToast(t('suggestion.sent')),
  });
}
