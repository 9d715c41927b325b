export const scoring = {
  errors: {},
};
