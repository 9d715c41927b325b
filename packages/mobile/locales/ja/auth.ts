export const auth = {
  errors: {},
};
