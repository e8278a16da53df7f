import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getAccountQueryKey } from '../../account/utils/getAccountQueryKey.js';
import useServices from '../../common/hooks/useServices.js';
import { showToast } from '../../common/utils/showToast.js';
import { invalidateActivityQueries } from '../services/activityQueries.js';
import { popToMyActivities } from '../utils/popToMyActivities.js';

/** Returns the mutation that saves the profile and leaves: a new organiser for My activities. */
export default function useSaveOrganiserProfile({ isNew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiClient, queryClient } = useServices();

  const mutation = useMutation({
    mutationFn: (profile) => apiClient.callAsMember('saveOrganiserProfile', profile),
    onSuccess({ user }) {
      queryClient.setQueryData(getAccountQueryKey(user.id), user);
      invalidateActivityQueries(queryClient, { userId: user.id });
      // On a small phone the toast would cover the button of a new organiser's empty list.
      if (!isNew) showToast(t('organiser.profile.saved'));
    },
  });

  // An effect, because DiscardChangesGuard must render as inactive before the screen is left.
  useEffect(() => {
    if (!mutation.isSuccess) return;
    if (isNew) popToMyActivities(navigation);
    else navigation.goBack();
  }, [isNew, mutation.isSuccess, navigation]);

  return mutation;
}
