export const notifications = {
  title: 'Notifications',
  titleWithUnread_one: 'Notifications, {{count}} unread',
  titleWithUnread_other: 'Notifications, {{count}} unread',
  unread: 'Unread',
  open: 'Open',
  empty: {
    title: 'No notifications yet',
    message: 'New sessions, reminders and places from the waitlist will appear here.',
    action: 'Notification settings',
  },
  prompt: {
    title: 'Want to be notified?',
    message: 'Hear at once when a place opens up, or when a session changes or is cancelled.',
    later: 'Not now',
  },
  enable: 'Turn on',
  openSystemSettings: 'Open settings',
  settingsTitle: 'Notifications',
  status: {
    undetermined: {
      title: 'Push notifications are off',
      message: 'Turn them on to get promotions and reminders at once.',
    },
    denied: {
      title: 'Notifications are blocked',
      message: 'They are off in the system settings, so promotions and reminders cannot be pushed.',
    },
    unavailable: {
      title: 'Push is not available on this device',
      message: 'While "Email" is on, the same messages reach you by email.',
    },
  },
  preferences: {
    eveningBefore: { title: 'Evening before', description: 'At 19:00 the day before a session' },
    morningOf: { title: 'Morning of', description: 'At 7:00 on the day of a session' },
    promotion: { title: 'Promotion', description: 'When you move up from the waitlist' },
    nudge: { title: 'Nudge', description: 'Two days before, if you have not replied' },
    email: { title: 'Email', description: 'When a push cannot reach you' },
  },
};
