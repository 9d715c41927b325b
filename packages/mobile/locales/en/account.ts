export const account = {
  title: 'Delete account',
  intro: 'This cannot be undone',
  consequences: {
    profile: {
      title: 'Your profile is erased',
      detail: 'We delete your email address, name, avatar and notifications.',
    },
    clubs: {
      title: 'You leave all your clubs',
      detail: 'Your places in upcoming sessions go to the waitlist.',
    },
    history: {
      title: 'Your history becomes anonymous',
      detail: 'Games and payments are kept, and nobody else’s rating changes.',
    },
    subscription: {
      title: 'PRO keeps renewing',
      detail: 'If you subscribed in a store, cancel it in the store’s settings.',
    },
  },
  ownedClubs: 'Hand over your clubs first',
  ownedClubsDetail: 'Transfer ownership to another member, or delete the club.',
  confirmTitle: 'Delete your account?',
  confirmMessage: 'The account for {{email}} will be deleted for good. This cannot be undone.',
  confirm: 'Delete for good',
  deleted: 'Your account has been deleted',
  errors: {
    account_owns_clubs: 'First transfer or delete the clubs that you own.',
  },
};
