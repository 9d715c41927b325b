import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useTemplates } from '../../hooks/useTemplates';
import { ProLock } from '../pro/ProLock';
import { SessionCardSkeleton } from '../session/SessionSkeletons';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { TemplateCard } from './TemplateCard';

interface TemplatesScreenProps {
  club: Club;
}

export function TemplatesScreen({ club }: TemplatesScreenProps): ReactElement {
  const { t } = useTranslation();
  const { id: clubId, hasOrganiserTools } = club;
  const query = useTemplates(clubId);
  const canAdd = query.data !== undefined && (hasOrganiserTools || query.data.length === 0);

  return (
    <Screen
      title={t('template.title')}
      subtitle={club.name}
      onRefresh={query.refetch}
      footer={
        canAdd && (
          <Button
            label={t('template.create')}
            icon="add"
            onPress={() => router.push(`/clubs/${clubId}/templates/new`)}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<SessionCardSkeleton buttonCount={1} />}>
        {(templates) => (
          <>
            {templates.length === 0 && (
              <EmptyState
                illustration={<Illustration name="calendar" />}
                title={t('template.empty.title')}
                message={t('template.empty.message')}
              />
            )}
            {templates.map((template) => (
              <TemplateCard
                key={template.id}
                clubId={clubId}
                template={template}
                hasOrganiserTools={hasOrganiserTools}
              />
            ))}
            {!canAdd && (
              <ProLock
                scope="club"
                icon="repeat"
                title={t('template.lock.title')}
                description={t('template.lock.description')}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
