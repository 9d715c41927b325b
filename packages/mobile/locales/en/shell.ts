export const shell = {
  goHome: 'Go to Home',
  notFound: {
    title: 'This page does not exist',
    message: 'The link may be incomplete or out of date.',
  },
  crash: {
    title: 'This screen ran into a problem',
    message: 'Your replies and scores are safe on this phone. Reload to carry on.',
    restart: 'Reload',
  },
};
