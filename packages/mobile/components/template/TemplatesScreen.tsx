import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClub } from '../../hooks/useClubs';
import { useTemplates } from '../../hooks/useTemplates';
import { ProLock } from '../pro/ProLock';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { TemplateCard } from './TemplateCard';

interface TemplatesScreenProps {
  clubId: string;
}

export function TemplatesScreen({ clubId }: TemplatesScreenProps): ReactElement {
  const { t } = useTranslation();
  const { data: club } = useClub(clubId);
  const query = useTemplates(clubId);
  const hasTools = club?.hasOrganiserTools ?? false;
  const canAdd = query.data !== undefined && (hasTools || query.data.length === 0);

  return (
    <Screen
      title={t('template.title')}
      subtitle={club?.name}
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
      <QueryState query={query}>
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
                hasOrganiserTools={hasTools}
              />
            ))}
            {club && !canAdd && (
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
