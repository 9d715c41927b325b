export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Hello',
    evening: 'Good evening',
  },
  name: '{{name}}',
  openBoard: 'Open the board',
  empty: {
    title: 'No upcoming sessions',
    organiserMessage: 'Publish one, and members reply in one tap.',
    memberMessage: 'New sessions will appear here.',
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    thisMonth: 'This month',
    noSessions: 'No sessions on this day',
    createOnDate: 'New session on {{date}}',
  },
  upcoming: {
    title: 'Upcoming sessions',
    replyToAll: 'All sessions',
    unreplied_one: '{{count}} to answer',
    unreplied_other: '{{count}} to answer',
  },
  feed: {
    title: 'Calendar subscription',
    description:
      'Shows every session you have not declined in your usual calendar app, and keeps it up to date.',
    active: 'On',
    activeSince: 'The address issued on {{date}} is active.',
    replaceWarning: 'Replacing or revoking it stops the updates to every calendar that uses it.',
    issue: 'Create an address',
    reissue: 'Replace the address',
    revoke: 'Revoke the address',
    revoked: 'Address revoked',
    instructions:
      'This address is shown only now. Anyone who has it can read your sessions, so keep it private. For Google Calendar, paste it under “From URL” on the website.',
    open: 'Open in the calendar app',
    copy: 'Copy the address',
    noCalendarApp: 'No app can open it. Copy the address and add it there.',
  },
};
