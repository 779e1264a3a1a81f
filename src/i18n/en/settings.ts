export const settings = {
  account: 'Account',
  signOut: 'Sign out',
  unsentTitle: {one: '1 change hasn’t been sent', other: '%{count} changes haven’t been sent'},
  unsentMessage:
    'Signing out removes what is saved only on this phone. Stay signed in until you have a signal to keep it.',
  signOutAnyway: 'Sign out and discard',
};
