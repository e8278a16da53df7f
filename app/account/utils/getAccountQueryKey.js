export function getAccountQueryKey(userId) {
  return ['member', userId, 'account'];
}
