import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useServices from '../../common/hooks/useServices.js';
import { showToast } from '../../common/utils/showToast.js';
import { createAccountDeletion } from '../services/createAccountDeletion.js';

/** Returns the mutation that deletes the account and returns to Explore. */
export default function useAccountDeletion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const [deleteAccount] = useState(() => createAccountDeletion(services));

  return useMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      // Cached searches can list the activities of the deleted organiser.
      services.queryClient.invalidateQueries();
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast(t('account.deletion.succeeded'));
    },
  });
}
