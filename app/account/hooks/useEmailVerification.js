import { useMutation, useQuery } from '@tanstack/react-query';
import { reload, sendEmailVerification } from 'firebase/auth';
import { useTranslation } from 'react-i18next';

import useServices from '../../common/hooks/useServices.js';
import { getErrorMessage } from '../../common/i18n/errorMessages.js';
import { runWithTimeout } from '../../common/utils/runWithTimeout.js';
import { showToast } from '../../common/utils/showToast.js';

/**
 * Checks whether the user has opened the verification link, also when they return to the app.
 * Returns the mutation that sends the link again.
 */
export default function useEmailVerification({ id, email }) {
  const { t } = useTranslation();
  const { session, requestTimeoutMs } = useServices();

  useQuery({
    queryKey: ['member', id, 'emailVerification'],
    queryFn: () =>
      session.runAsUser(async (user) => {
        await reload(user);
        const isEmailVerified = user.emailVerified;
        if (session.store.getState().user?.id === id) session.store.setState({ isEmailVerified });
        return isEmailVerified;
      }),
  });

  return useMutation({
    mutationFn: () =>
      runWithTimeout(requestTimeoutMs, () => session.runAsUser(sendEmailVerification)),
    onSuccess: () => showToast(t('auth.verificationSent', { email })),
    onError(error) {
      const isThrottled = error.cause?.code === 'auth/too-many-requests';
      const message = isThrottled ? t('auth.errors.tooManyAttempts') : getErrorMessage(t, error);
      showToast(message, { tone: 'danger' });
    },
  });
}
