export const settings = {
  title: 'Settings',
  general: 'General',
  account: 'Account',
  about: 'About',
  language: { title: 'Language', system: 'Same as device', ja: '日本語', en: 'English' },
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'The data saved on this phone will be cleared. Sign in again to carry on.',
    unsent_one: '{{count}} change has not been sent yet',
    unsent_other: '{{count}} changes have not been sent yet',
    unsentDetail: 'Signing out now loses anything unsent. Get back online and let it send first.',
  },
};
