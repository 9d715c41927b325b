export const titles = {
  errors: {},
};
