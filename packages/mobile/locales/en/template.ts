export const template = {
  errors: {},
};
