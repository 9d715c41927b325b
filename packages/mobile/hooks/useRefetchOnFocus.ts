import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** A tab stays mounted, so without this its query would not reload when the user returns to it. */
export function useRefetchOnFocus(refetch: () => Promise<unknown>): void {
  const hasBeenFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocusedRef.current) void refetch();
      hasBeenFocusedRef.current = true;
    }, [refetch]),
  );
}
