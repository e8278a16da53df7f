import { ApiError } from '@cercavila/functions/domain';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { describeAuthFailure } from '../utils/describeAuthFailure.js';

/**
 * Runs one authentication attempt at a time, and aborts it when the screen closes.
 * An error of an input is set on `form`; any other becomes `failure`.
 */
export default function useAuthAttempt(form) {
  const [pendingMethod, setPendingMethod] = useState(null);
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function showFailure(error, method) {
    const { field, errorKey, isUnexpected, ...description } = describeAuthFailure(error, method);
    if (isUnexpected) console.warn(`Authentication by ${method} failed`, error);
    if (field) form.setError(field, { message: errorKey }, { shouldFocus: true });
    else setFailure({ method, ...description });
  }

  /** @param {(signal: AbortSignal) => Promise<void>} operation */
  async function runAttempt(method, operation) {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setPendingMethod(method);
    setFailure(null);

    const result = onlineManager.isOnline()
      ? operation(controller.signal)
      : Promise.reject(new ApiError('network', 'The device is offline'));
    const [{ status, reason }] = await Promise.allSettled([result]);
    if (controller.signal.aborted) return;

    controllerRef.current = null;
    setPendingMethod(null);
    if (status === 'rejected') showFailure(reason, method);
  }

  function resetAttempt() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setPendingMethod(null);
    setFailure(null);
  }

  return { pendingMethod, failure, runAttempt, resetAttempt };
}
