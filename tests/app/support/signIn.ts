import { screen } from '@testing-library/react-native';

import { getSignInCode } from '../../support/builders';
import { fillField, pressControl } from './renderApp';

/** Goes through the sign-in screen, which must be showing. */
export async function signInWithCode(email: string) {
  await fillField('Email address', email);
  await pressControl('Sign in with email');
  await screen.findByText('Check your email');
  await fillField('Sign-in code', await getSignInCode(email));
  await pressControl('Sign in');
}

export async function signOutFromSettings() {
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await screen.findByLabelText('Email address');
}
