import { reportSchema } from '@cercavila/functions/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useMemberAction from '../../auth/hooks/useMemberAction.js';
import useSessionUser from '../../auth/hooks/useSessionUser.js';
import useServices from '../../common/hooks/useServices.js';
import { showToast } from '../../common/utils/showToast.js';

/** Returns the report form, which closes its screen once the report is sent. */
export default function useReportForm(activityId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiClient } = useServices();
  const user = useSessionUser();
  const runMemberAction = useMemberAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { activityId, reason: null, comment: '' },
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (report) => apiClient.callAsMember('reportActivity', report),
    onSuccess: () => showToast(t('activity.report.sent')),
  });

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  // If the session lapsed meanwhile, the user signs in and returns to the filled form.
  const submitReport = handleSubmit((report) =>
    user ? mutate(report) : runMemberAction({ type: 'none' }),
  );
  const hasUnsentComment = Boolean(formState.dirtyFields.comment) && !isSuccess;
  return { control, submitReport, isPending, error, hasUnsentComment };
}
