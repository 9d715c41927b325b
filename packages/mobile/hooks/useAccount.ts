import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, unwrap } from '../services/api/client';
import { signOut } from '../services/auth';
import { showErrorToast } from '../utils/toast';
import { useIsOnline } from './useIsOnline';
import { useLanguage } from './useLanguage';
import { useMe, useUpdateMe } from './useMe';

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => signOut(), onError: (error) => showErrorToast(error) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await unwrap(api.DELETE('/api/v1/me'));
      await signOut();
    },
  });
}

/** Stores the displayed language on the account, which decides the language of notifications. */
export function useAccountLanguageSync(): void {
  const language = useLanguage();
  const accountLanguage = useMe().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateMe } = useUpdateMe();

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) updateMe({ language });
  }, [accountLanguage, isOnline, language, updateMe]);
}
