import type { ReactElement } from 'react';

import { InboxScreen } from '../components/notifications/InboxScreen';

export default function InboxRoute(): ReactElement {
  return <InboxScreen />;
}
