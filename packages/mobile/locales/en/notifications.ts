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
      message: 'Turn them on to get reminders and waitlist updates.',
    },
    denied: {
      title: 'Notifications are blocked',
      message: 'They are turned off in this phone’s settings.',
    },
    unavailable: {
      title: 'Push is not available on this device',
      message: 'While "Email" is on, the same messages reach you by email.',
    },
  },
  preferences: {
    eveningBefore: { title: 'Evening before', description: 'At 19:00 the day before a session' },
    morningOf: { title: 'Morning of', description: 'At 7:00 on the day of a session' },
    promotion: { title: 'Waitlist', description: 'When you move up from the waitlist' },
    nudge: { title: 'Nudge', description: '2 days before, if still unanswered' },
    email: { title: 'Email', description: 'When a push cannot reach you' },
  },
};
