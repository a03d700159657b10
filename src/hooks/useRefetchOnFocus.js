import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Tabs and covered screens stay mounted, so their queries need this to be fresh on return. */
export function useRefetchOnFocus({ refetch }) {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
