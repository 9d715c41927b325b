import type { ReactElement } from 'react';

import { CreateClubScreen } from '../../components/club/CreateClubScreen';

export default function CreateClubRoute(): ReactElement {
  return <CreateClubScreen />;
}
