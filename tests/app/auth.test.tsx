import { screen } from '@testing-library/react-native';

import {
  createTestEmail,
  createTestUser,
  getSignInCode,
  signInTestUser,
} from '../support/builders';
import { network } from './support/network';
import { fillField, pressControl, renderApp } from './support/renderApp';

async function requestCode(email: string) {
  await fillField('Email address', email);
  await pressControl('Sign in with email');
  await screen.findByText('Check your email');
}

async function submitCode(code: string) {
  await fillField('Sign-in code', code);
  await pressControl('Sign in');
}

function convertToFullWidth(text: string) {
  return text.replace(/\d/g, (digit) => String.fromCharCode(digit.charCodeAt(0) + 0xfee0));
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('a returning user signs in with a code typed in full-width digits', async () => {
  const { email } = await createTestUser();
  await renderApp();

  await requestCode(email);
  await submitCode(convertToFullWidth(await getSignInCode(email)));

  expect(await screen.findByText('Create a club')).toBeOnTheScreen();
});

test('the first sign-in asks for a profile', async () => {
  const email = createTestEmail();
  await renderApp();

  await requestCode(email);
  await submitCode(await getSignInCode(email));

  expect(await screen.findByText('Welcome to Hanewa')).toBeOnTheScreen();
});

test('an invalid address is explained beside its field', async () => {
  await renderApp();

  await fillField('Email address', 'misaki@example');
  await pressControl('Sign in with email');

  expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
});

test('a wrong code is refused and stays in its field', async () => {
  const email = createTestEmail();
  await renderApp();
  await requestCode(email);
  const wrongCode = (await getSignInCode(email)) === '11111111' ? '22222222' : '11111111';

  await submitCode(wrongCode);

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(wrongCode);
});

test('a new code can be requested after 30 seconds', async () => {
  await renderApp();
  await requestCode(createTestEmail());

  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 30_000);
  await pressControl('Send a new code');

  await screen.findByText('We sent you a new code');
  expect(network.requests.filter((request) => request.endsWith('/request-code'))).toHaveLength(2);
});

test('going back from the code keeps the address', async () => {
  const email = createTestEmail();
  await renderApp();
  await requestCode(email);

  await pressControl('Back');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(email);
});

test('the profile step saves the name and gender', async () => {
  const user = await signInTestUser(createTestEmail());
  await renderApp({ user });

  await fillField('Display name', ' Misaki ');
  await pressControl('Female', 'radio');
  await pressControl('Get started');

  await screen.findByText('Create a club');
  expect(await user.get('/me')).toMatchObject({ displayName: 'Misaki', gender: 'female' });
});

test('the profile step names the limit of a long name', async () => {
  await renderApp({ user: await signInTestUser(createTestEmail()) });

  await fillField('Display name', 'あ'.repeat(41));
  await pressControl('Get started');

  expect(await screen.findByText('Use 40 characters or fewer')).toBeOnTheScreen();
});
