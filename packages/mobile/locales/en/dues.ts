export const dues = {
  errors: {},
};
