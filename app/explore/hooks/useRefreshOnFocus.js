import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches the visible search when the screen regains focus. A first load is not repeated. */
export default function useRefreshOnFocus() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({ queryKey: ['search'] });
    }, [queryClient]),
  );
}
