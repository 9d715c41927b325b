export const board = {
  errors: {},
};
