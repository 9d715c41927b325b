export const dues = {
  title: 'Monthly dues',
  notSaved_one: '{{count}} change was not saved',
  notSaved_other: '{{count}} changes were not saved',
  offline: 'Dues cannot be recorded offline. Try again once you have a connection.',
  empty: {
    offTitle: 'No monthly dues yet',
    monthTitle: 'No dues for this month',
    message: 'Set an amount and get a collection list on the first of each month.',
    action: 'Set up dues',
  },
  settings: {
    title: 'Dues settings',
    amount: 'Amount per month',
    amountHint: "Also updates this month's unpaid dues. Leave it empty to stop dues.",
    replacesFees: 'Dues replace session fees',
    replacesFeesHint: 'When on, only visitors pay per session.',
  },
  exemptions: {
    title: 'Exemptions',
    hint: 'For coaches or members on leave. Changes apply right away, starting this month.',
    exempt: 'Exempt',
    exemptMember: 'Exempt {{name}}',
  },
  lock: {
    title: 'Dues in one tap',
    description: 'Collect them as easily as session fees.',
    automatic: 'A new list on the first of each month',
    exemptions: 'Exempt coaches and members on leave',
    totals: 'Cash and PayPay totals at a glance',
  },
};
