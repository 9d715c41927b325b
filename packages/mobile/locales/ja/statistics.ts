export const statistics = {
  errors: {},
};
