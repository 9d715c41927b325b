import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEGAL_PAGES, useOpenLegalPage } from '../../hooks/useLegalPages';
import { useMe } from '../../hooks/useMe';
import { CalendarSubscriptionRow } from '../calendar/CalendarSubscriptionRow';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { ProSettings } from '../pro/ProSettings';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { BlockedClubsRow } from '../visitors/BlockedClubsRow';
import { LanguageRow } from './LanguageRow';
import { RatingVisibilitySettings } from './RatingVisibilitySettings';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const meQuery = useMe();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen
      title={t('settings.title')}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryState inline query={meQuery}>
        {(me) => (
          <>
            <ProSettings me={me} />
            <NotificationSettings preferences={me.notificationPreferences} />
          </>
        )}
      </QueryState>

      <RatingVisibilitySettings />

      <SectionHeader title={t('settings.general')} />
      <ListCard>
        <LanguageRow />
        <CalendarSubscriptionRow />
        <BlockedClubsRow />
      </ListCard>

      <SectionHeader title={t('settings.about')} />
      <ListCard>
        {LEGAL_PAGES.map((page) => (
          <ListRow
            key={page}
            icon={page}
            tone="neutral"
            title={t(`settings.${page}`)}
            trailing={<Icon name="externalLink" size="sm" color="neutralGraphic" />}
            hasChevron={false}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </ListCard>

      <SectionHeader title={t('settings.account')} />
      <ListCard>
        <SignOutRow />
        <ListRow
          icon="delete"
          tone="danger"
          title={t('account.title')}
          onPress={() => router.push('/delete-account')}
        />
      </ListCard>
    </Screen>
  );
}
