import type { ReactElement } from 'react';

import { HomeScreen } from '../../components/home/HomeScreen';

export default function HomeRoute(): ReactElement {
  return <HomeScreen />;
}
