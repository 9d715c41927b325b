export const notifications = {
  title: 'Notifications',
  errors: {},
};
