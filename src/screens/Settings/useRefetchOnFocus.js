import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** A tab stays mounted, so its queries would otherwise load only once. */
export function useRefetchOnFocus(refetch) {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
