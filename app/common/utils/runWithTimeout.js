import { ApiError } from '@cercavila/functions/domain';

/**
 * Returns the result of `operation(signal)`. After timeoutMs, aborts the signal and rejects with
 * the ApiError `timeout`, also if the operation ignores the signal.
 */
export async function runWithTimeout(timeoutMs, operation) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ApiError('timeout', `No response within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([timeout, operation(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}
