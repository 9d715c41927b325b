import type { ReactElement } from 'react';

import { UnsentWritesScreen } from '../components/offline/UnsentWritesScreen';

export default function UnsentWritesRoute(): ReactElement {
  return <UnsentWritesScreen />;
}
