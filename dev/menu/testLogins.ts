import { i18n, resolveLanguage } from '@hanewa/mobile/locales/i18n';
import { api, unwrap } from '@hanewa/mobile/services/api/client';
import { signIn, signOut } from '@hanewa/mobile/services/auth';

import { fetchDevRoute } from '../devRoutes';

/** Goes through the real sign-in routes, taking the code from the dev server's fake mailer. */
export async function signInAs(email: string): Promise<void> {
  await signOut();
  const language = resolveLanguage(i18n.language);
  await unwrap(api.POST('/api/v1/auth/request-code', { body: { email, language } }));
  const { code } = await fetchDevRoute<{ code: string }>('sign-in-code', email);
  const { token, user } = await unwrap(
    api.POST('/api/v1/auth/verify-code', { body: { email, code, language } }),
  );
  signIn({ token, userId: user.id });
}
