import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import useMemberAction from '../../auth/hooks/useMemberAction.js';
import useSessionUser from '../../auth/hooks/useSessionUser.js';

/**
 * Returns the state of a member's mutation and `submitValues(values)`, which leaves the screen on
 * success. If the session has lapsed, it opens sign-in over the form instead.
 */
export default function useFormSubmission(mutationOptions) {
  const navigation = useNavigation();
  const user = useSessionUser();
  const runMemberAction = useMemberAction();
  const { mutate, reset, isPending, isSuccess, error } = useMutation(mutationOptions);

  // An effect, so that DiscardChangesGuard is already inactive.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function submitValues(values) {
    if (user) {
      mutate(values);
    } else {
      reset();
      runMemberAction({ type: 'none' });
    }
  }

  return { submitValues, isPending, isSuccess, error };
}
