import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '../../hooks/useClubs';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { SwitchRow } from '../ui/SwitchRow';

interface WeeklyRepeatRowProps {
  club: Club;
  value: boolean;
  onChange: (value: boolean) => void;
  disabledReason?: string;
}

/** Without the organiser tools it leads to the paywall, unless a repeat is there to switch off. */
export function WeeklyRepeatRow({
  club,
  value,
  onChange,
  disabledReason,
}: WeeklyRepeatRowProps): ReactElement {
  const { t } = useTranslation();
  const row = { title: t('template.repeatWeekly'), padded: false };

  if (!club.hasOrganiserTools && !value) {
    return (
      <ListRow
        {...row}
        subtitle={t('template.repeatHint')}
        trailing={<Pill label={t('template.pro')} tone="violet" icon="lock" />}
        onPress={() => router.push('/pro')}
      />
    );
  }
  return (
    <SwitchRow
      {...row}
      subtitle={
        disabledReason ?? t(club.hasOrganiserTools ? 'template.repeatHint' : 'template.pausedHint')
      }
      value={value}
      onChange={onChange}
      disabled={disabledReason !== undefined}
    />
  );
}
