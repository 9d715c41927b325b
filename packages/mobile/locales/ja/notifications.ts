export const notifications = {
  title: 'お知らせ',
  errors: {},
};
