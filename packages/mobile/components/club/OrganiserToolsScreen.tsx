import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { Column, Row } from '../ui/Stack';

interface OrganiserToolsScreenProps {
  club: Club;
}

const TOOL_GROUPS = [
  {
    key: 'sessions',
    tools: [
      { route: 'templates', titleKey: 'club.tools.templates', icon: 'template', isPro: false },
    ],
  },
  {
    key: 'money',
    tools: [
      { route: 'arrears', titleKey: 'fees.arrears.title', icon: 'arrears', isPro: false },
      { route: 'fee-settings', titleKey: 'fees.settings.title', icon: 'wallet', isPro: false },
      { route: 'dues', titleKey: 'dues.title', icon: 'dues', isPro: true },
    ],
  },
  {
    key: 'reports',
    tools: [
      { route: 'attendance', titleKey: 'reports.attendance.title', icon: 'barChart', isPro: true },
      { route: 'activity', titleKey: 'reports.activity.title', icon: 'image', isPro: true },
      { route: 'export', titleKey: 'reports.export.title', icon: 'export', isPro: true },
    ],
  },
] as const;

export function OrganiserToolsScreen({ club }: OrganiserToolsScreenProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const proPill = (
    <Row>
      <Pill
        label={t('club.tools.pro')}
        tone="violet"
        icon={club.hasOrganiserTools ? undefined : 'lock'}
      />
    </Row>
  );

  return (
    <Screen title={t('club.tools.title')} subtitle={club.name}>
      {TOOL_GROUPS.map(({ key, tools }) => (
        <Column key={key} gap="md">
          <SectionHeader title={t(`club.tools.${key}`)} />
          <ListCard>
            {tools.map(({ route, titleKey, icon, isPro }) => (
              <ListRow
                key={route}
                icon={icon}
                title={t(titleKey)}
                subtitle={isPro && isLargeText && proPill}
                trailing={isPro && !isLargeText && proPill}
                onPress={() => router.push(`/clubs/${club.id}/${route}`)}
              />
            ))}
          </ListCard>
        </Column>
      ))}
    </Screen>
  );
}
