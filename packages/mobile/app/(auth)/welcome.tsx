import type { ReactElement } from 'react';

import { WelcomeScreen } from '../../components/auth/WelcomeScreen';

export default function WelcomeRoute(): ReactElement {
  return <WelcomeScreen />;
}
