export const club = {
  errors: {},
};
