import type { ReactElement } from 'react';

import { ClubScreen } from '../../components/club/ClubScreen';

export default function ClubTabRoute(): ReactElement {
  return <ClubScreen />;
}
