export const template = {
  title: 'Templates',
  create: 'Create a template',
  edit: 'Edit template',
  editNamed: 'Edit {{name}}',
  deleteNamed: 'Delete {{name}}',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'Any weekly repeat stops. Sessions that already exist are kept.',
  deleted: 'Template deleted',
  saved: 'Template saved',
  name: 'Template name',
  namePlaceholder: 'e.g. Sunday night',
  weekday: 'Day of the week',
  weekdayRequired: 'Pick a day of the week',
  repeatWeekly: 'Repeat weekly',
  repeatHint: 'Publishes sessions automatically, four weeks ahead',
  everyWeek: 'Every {{weekday}}',
  paused: 'Repeat paused',
  pausedHint: 'Paused because PRO has ended. Switch it off to save changes',
  alreadyScheduled: 'Sessions up to {{date}} already exist. Changes apply to the ones after that.',
  courts_one: '{{count}} court',
  courts_other: '{{count}} courts',
  capacity: '{{capacity}} places',
  pro: 'PRO',
  empty: {
    title: 'Save your usual session',
    message:
      'Keep the time, venue and fee, and next time just pick a date. The first template is free.',
  },
  lock: {
    title: 'More templates and weekly sessions',
    description:
      'Keep a template for each night and venue, and have sessions published four weeks ahead.',
  },
  errors: {
    template_limit_reached: 'A club can have up to 30 templates.',
  },
};
