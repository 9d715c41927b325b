export const avatar = {
  errors: {},
};
