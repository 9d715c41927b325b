import type { ReactElement } from 'react';

import { JoinClubScreen } from '../../components/club/JoinClubScreen';

export default function JoinClubRoute(): ReactElement {
  return <JoinClubScreen />;
}
