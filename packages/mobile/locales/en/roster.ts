export const roster = {
  errors: {},
};
