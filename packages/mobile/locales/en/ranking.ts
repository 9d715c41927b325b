export const ranking = {
  errors: {},
};
