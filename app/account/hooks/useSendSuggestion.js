import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import useMemberAction from '../../auth/hooks/useMemberAction.js';
import useSessionUser from '../../auth/hooks/useSessionUser.js';
import useServices from '../../common/hooks/useServices.js';
import { showToast } from '../../common/utils/showToast.js';

/** Returns the mutation's state and `sendSuggestion(values)`, which leaves the screen on success. */
export default function useSendSuggestion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiClient } = useServices();
  const user = useSessionUser();
  const runMemberAction = useMemberAction();
  // A retry of the same content has the same id, so it is stored once; edited content gets a new id.
  const [idsByContent] = useState(() => new Map());

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn(values) {
      const content = JSON.stringify(values);
      if (!idsByContent.has(content)) idsByContent.set(content, randomUUID());
      return apiClient.callAsMember('sendSuggestion', { ...values, id: idsByContent.get(content) });
    },
    onSuccess: () => showToast(t('suggestion.sent')),
  });

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function sendSuggestion(values) {
    if (user) mutate(values);
    else runMemberAction({ type: 'none' });
  }

  return { sendSuggestion, isPending, isSuccess, error };
}
