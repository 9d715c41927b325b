import type { ReactElement } from 'react';

import { SignInScreen } from '../../components/auth/SignInScreen';

export default function SignInRoute(): ReactElement {
  return <SignInScreen />;
}
