const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) {
  throw new Error(
    'EXPO_PUBLIC_API_URL must be the origin of the server, such as https://hanewa.example',
  );
}

/** The server's origin, without a trailing slash. */
export const SERVER_URL: string = serverUrl.replace(/\/+$/, '');
