import { ApiError } from '@cercavila/functions/domain';

import { runWithTimeout } from '../../common/utils/runWithTimeout.js';

/**
 * Has the user authorise with Apple, because a revocation needs a fresh code, and revokes the tokens
 * of `subject`. Every failure except an ended session rejects with the ApiError `oauth_failed`.
 */
export async function revokeAppleTokens(services, subject) {
  const { session, identityProviders, requestTimeoutMs } = services;
  const authorisation = await identityProviders.apple.requestAuthorisation(services);
  // A user who has lost their Apple Account can only cancel, so that is a failure too.
  if (authorisation?.subject !== subject) {
    throw new ApiError('oauth_failed', 'The linked Apple Account did not authorise');
  }
  try {
    await runWithTimeout(requestTimeoutMs, async () =>
      authorisation.revokeTokens(await session.getIdToken()),
    );
  } catch (cause) {
    if (cause.status === 401) throw cause;
    console.warn('Failed to revoke the Apple tokens', cause);
    throw new ApiError('oauth_failed', cause.message, { cause });
  }
}
