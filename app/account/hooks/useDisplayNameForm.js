import { displayNameSchema } from '@cercavila/functions/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import useServices from '../../common/hooks/useServices.js';
import useDisplayName from './useDisplayName.js';
import useFormSubmission from './useFormSubmission.js';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

/** The form that saves the member's name and then leaves its screen. */
export default function useDisplayNameForm() {
  const { account } = useServices();
  const displayName = useDisplayName();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { displayName },
  });
  const { submitValues, isPending, isSuccess, error } = useFormSubmission({
    mutationFn: (values) => account.saveDisplayName(values.displayName),
  });

  return {
    control,
    error,
    isSaving: isPending,
    hasUnsavedChanges: formState.isDirty && !isSuccess,
    submitForm: handleSubmit(submitValues),
  };
}
