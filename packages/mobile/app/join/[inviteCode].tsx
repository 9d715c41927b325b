import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JoinClubScreen } from '../../components/club/JoinClubScreen';

export default function InviteLinkRoute(): ReactElement {
  const { inviteCode } = useLocalSearchParams<{ inviteCode: string }>();
  return <JoinClubScreen key={inviteCode} linkedCode={inviteCode} />;
}
