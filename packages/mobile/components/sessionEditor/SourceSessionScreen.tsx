import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { EditSessionForm } from './EditSessionForm';
import { NewSessionScreen } from './NewSessionScreen';

interface SourceSessionScreenProps {
  sessionId: string;
  mode: 'edit' | 'duplicate';
}

/** An editor that starts from an existing session. */
export function SourceSessionScreen({ sessionId, mode }: SourceSessionScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useSession(sessionId);
  const { data: session } = query;

  if (!session) {
    return (
      <Screen title={t(mode === 'edit' ? 'session.editor.editTitle' : 'session.create')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (mode === 'edit') return <EditSessionForm session={session} />;
  return <NewSessionScreen clubId={session.clubId} settings={session} />;
}
