import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewSessionScreen } from '../../components/sessionEditor/NewSessionScreen';

export default function NewSessionRoute(): ReactElement {
  const { clubId, date, templateId } = useLocalSearchParams<{
    clubId?: string;
    date?: string;
    templateId?: string;
  }>();
  if (!clubId) return <Redirect href="/club" />;
  return <NewSessionScreen clubId={clubId} date={date} templateId={templateId} />;
}
