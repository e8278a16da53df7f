export function isAccountMissingError(error) {
  return error?.code === 'auth/user-not-found';
}

export async function hasAuthAccount(auth, userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users.length > 0;
}

/** Resolves also if the account does not exist. */
export async function deleteAuthAccount(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!isAccountMissingError(error)) throw error;
  }
}
