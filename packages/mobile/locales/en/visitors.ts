export const visitors = {
  errors: {},
};
