export const session = {
  errors: {},
};
