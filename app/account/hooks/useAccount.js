import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import useSessionUser from '../../auth/hooks/useSessionUser.js';
import useServices from '../../common/hooks/useServices.js';
import { getAccountQueryKey } from '../utils/getAccountQueryKey.js';

/** Returns the query of the member's user record, which starts from the stored copy. */
export default function useAccount() {
  const { account } = useServices();
  const userId = useSessionUser()?.id;
  const cachedUser = useStore(account.store, (state) => state.cachedUser);
  return useQuery({
    queryKey: getAccountQueryKey(userId),
    queryFn: account.fetchUser,
    enabled: Boolean(userId),
    initialData: userId && cachedUser?.id === userId ? cachedUser : undefined,
    initialDataUpdatedAt: 0,
  });
}
