import { displayNameSchema } from '@cercavila/functions/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import useServices from '../../common/hooks/useServices.js';
import useDisplayName from './useDisplayName.js';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

/** The form that saves the member's name and then leaves its screen. */
export default function useDisplayNameForm() {
  const navigation = useNavigation();
  const { account } = useServices();
  const displayName = useDisplayName();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { displayName },
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: account.saveDisplayName,
  });

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return {
    control,
    error,
    isSaving: isPending,
    hasUnsavedChanges: formState.isDirty && !isSuccess,
    submitForm: () => handleSubmit((values) => mutate(values.displayName))(),
  };
}
