import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { isOrganiser } from '../../utils/roles';
import { OrganiserOnlyScreen } from '../club/OrganiserOnlyScreen';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { EditorSkeleton } from './EditorSkeleton';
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
  const title = t(mode === 'edit' ? 'session.editor.editTitle' : 'session.create');

  if (!session) {
    return (
      <Screen title={title}>
        <QueryFallback query={query} skeleton={<EditorSkeleton />} />
      </Screen>
    );
  }
  if (!isOrganiser(session.myRole)) return <OrganiserOnlyScreen title={title} />;
  if (mode === 'edit') return <EditSessionForm session={session} />;
  return <NewSessionScreen clubId={session.clubId} settings={session} />;
}
