import { SERVER_URL } from '@hanewa/mobile/constants/config';
import { i18n, resolveLanguage } from '@hanewa/mobile/locales/i18n';
import { api, unwrap } from '@hanewa/mobile/services/api/client';
import { signIn, signOut } from '@hanewa/mobile/services/auth';

/** Reads one of the dev server's routes, which expose what its fakes recorded for `email`. */
export async function fetchDevRoute<Body>(path: string, email: string): Promise<Body> {
  const response = await fetch(`${SERVER_URL}/dev/${path}?email=${encodeURIComponent(email)}`);
  if (!response.ok) throw new Error(`GET /dev/${path} returned status ${response.status}`);
  return (await response.json()) as Body;
}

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
