import type { ReactElement } from 'react';

import { useClub, type Club } from '../../hooks/useClubs';
import { useSessionDefaults } from '../../hooks/useSession';
import { useTemplates, type SessionTemplate } from '../../hooks/useTemplates';
import { isOrganiser } from '../../utils/roles';
import { DEFAULT_SETTINGS, type SessionSettings } from '../../utils/sessionForm';
import { OrganiserOnlyScreen } from '../club/OrganiserOnlyScreen';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { EditorSkeleton } from './EditorSkeleton';

interface EditorData {
  club: Club;
  templates: SessionTemplate[];
  /** The organisers' last choices. */
  latestSettings: SessionSettings;
  recentVenues: string[];
}

interface EditorLoaderProps {
  clubId: string;
  /** The screen's title while it loads. */
  title: string;
  /** False for a template's form. */
  hasDates?: boolean;
  children: (data: EditorData) => ReactElement;
}

/** Mounts a form only once its initial values are known. */
export function EditorLoader({
  clubId,
  title,
  hasDates,
  children,
}: EditorLoaderProps): ReactElement {
  const clubQuery = useClub(clubId);
  const defaultsQuery = useSessionDefaults(clubId);
  const templatesQuery = useTemplates(clubId);

  if (clubQuery.data && !isOrganiser(clubQuery.data.role))
    return <OrganiserOnlyScreen title={title} />;
  if (!clubQuery.data || !defaultsQuery.data || !templatesQuery.data) {
    const pendingQuery = [clubQuery, defaultsQuery].find(({ data }) => !data) ?? templatesQuery;
    return (
      <Screen title={title}>
        <QueryFallback query={pendingQuery} skeleton={<EditorSkeleton hasDates={hasDates} />} />
      </Screen>
    );
  }
  return children({
    club: clubQuery.data,
    templates: templatesQuery.data,
    latestSettings: defaultsQuery.data.settings ?? DEFAULT_SETTINGS,
    recentVenues: defaultsQuery.data.recentVenues,
  });
}
