import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.hanewa';
const BRAND_COLOR = '#0F766E';
/** The server's pages for these paths open in the app when it is installed. */
const LINK_PATH_PREFIXES = ['/join/', '/sessions/'];

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Hanewa',
  slug: 'hanewa',
  version: '1.0.0',
  scheme: 'hanewa',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { ja: './locales/native/ja.json', en: './locales/native/en.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APP_ID,
    // A restored backup would replay an old write queue and cache on another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your approximate location is used to find sessions nearby and to set the area of your club.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
