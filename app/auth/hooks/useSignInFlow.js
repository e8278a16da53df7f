import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import useServices from '../../common/hooks/useServices.js';
import {
  requestPasswordReset,
  signInWithPassword,
  signUpWithPassword,
} from '../services/emailAuthentication.js';
import {
  getPendingLink,
  linkProvider,
  signInWithProvider,
} from '../services/providerAuthentication.js';
import { AUTH_FORM_SCHEMAS } from '../utils/authFormSchemas.js';
import useAuthAttempt from './useAuthAttempt.js';

/** The state of the sign-in screen. Its three modes share one form, so the address carries over. */
export default function useSignInFlow() {
  const services = useServices();
  const [mode, setMode] = useState('signIn');
  const [resetEmail, setResetEmail] = useState(null);
  const [pendingLink, setPendingLink] = useState(null);
  const form = useForm({
    resolver: zodResolver(AUTH_FORM_SCHEMAS[mode]),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { pendingMethod, failure, runAttempt, resetAttempt } = useAuthAttempt(form);

  function changeMode(nextMode, values) {
    resetAttempt();
    form.reset({ ...form.getValues(), password: '', ...values });
    setResetEmail(null);
    setMode(nextMode);
  }

  function finishSignIn(user) {
    services.account.queueChanges({ language: services.i18n.language });
    if (pendingLink) linkProvider(services, user, pendingLink);
  }

  async function submitValues(values, signal) {
    if (mode !== 'reset') {
      const authenticate = mode === 'signUp' ? signUpWithPassword : signInWithPassword;
      finishSignIn(await authenticate(services, values, signal));
      return;
    }
    await requestPasswordReset(services, values.email);
    if (signal.aborted) return;
    changeMode('signIn');
    setResetEmail(values.email);
  }

  async function submitProvider(providerName, signal) {
    try {
      const user = await signInWithProvider(services, providerName, signal);
      if (user) finishSignIn(user);
    } catch (error) {
      const link = getPendingLink(error, providerName);
      if (!link || signal.aborted) throw error;
      changeMode('signIn', { email: link.email });
      setPendingLink(link);
    }
  }

  const submitForm = form.handleSubmit((values) => {
    runAttempt('email', (signal) => submitValues(values, signal));
  });

  function continueWithProvider(providerName) {
    runAttempt(providerName, (signal) => submitProvider(providerName, signal));
  }

  return {
    mode,
    form,
    resetEmail,
    pendingLink,
    pendingMethod,
    failure,
    changeMode,
    submitForm,
    continueWithProvider,
  };
}
