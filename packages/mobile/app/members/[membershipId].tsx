import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberScreen } from '../../components/profile/MemberScreen';

export default function MemberRoute(): ReactElement {
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  return <MemberScreen membershipId={membershipId} />;
}
