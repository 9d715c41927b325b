export const discovery = {
  errors: {},
};
