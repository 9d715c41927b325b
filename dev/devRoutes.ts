import { SERVER_URL } from '@hanewa/mobile/constants/config';

/** Reads one of the dev server's routes, which expose what its fakes recorded for `email`. */
export async function fetchDevRoute<Body>(path: string, email: string): Promise<Body> {
  const response = await fetch(`${SERVER_URL}/dev/${path}?email=${encodeURIComponent(email)}`);
  if (!response.ok) throw new Error(`GET /dev/${path} returned status ${response.status}`);
  return (await response.json()) as Body;
}
