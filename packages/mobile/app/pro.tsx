import type { ReactElement } from 'react';

import { PaywallScreen } from '../components/pro/PaywallScreen';

export default function ProRoute(): ReactElement {
  return <PaywallScreen />;
}
