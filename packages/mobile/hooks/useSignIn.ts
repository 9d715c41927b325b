import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrap } from '../services/api/client';
import { signIn } from '../services/auth';
import { useLanguage } from './useLanguage';

interface Credentials {
  email: string;
  code: string;
}

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const language = useLanguage();
  return useMutation({
    mutationFn: (email) =>
      unwrap(api.POST('/api/v1/auth/request-code', { body: { email, language } })),
  });
}

export function useVerifyCode(): UseMutationResult<void, Error, Credentials> {
  const language = useLanguage();
  return useMutation({
    mutationFn: async (credentials) => {
      const { token, user } = await unwrap(
        api.POST('/api/v1/auth/verify-code', { body: { ...credentials, language } }),
      );
      signIn({ token, userId: user.id });
    },
  });
}
