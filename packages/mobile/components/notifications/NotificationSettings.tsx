import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../constants/icons';
import { useUpdateMe, type Me } from '../../hooks/useMe';
import { showErrorToast } from '../../utils/toast';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';
import { PushStatusBanner } from './PushStatusBanner';

interface Preference {
  name: keyof Me['notificationPreferences'];
  icon: IconName;
}

const PREFERENCES: Preference[] = [
  { name: 'eveningBefore', icon: 'moon' },
  { name: 'morningOf', icon: 'sunrise' },
  { name: 'promotion', icon: 'promotion' },
  { name: 'nudge', icon: 'nudge' },
  { name: 'email', icon: 'email' },
];

interface PreferenceRowProps extends Preference {
  isEnabled: boolean;
}

function PreferenceRow({ name, icon, isEnabled }: PreferenceRowProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: updateMe, isPending, variables } = useUpdateMe();
  const requestedValue = isPending ? variables.notificationPreferences?.[name] : null;

  return (
    <SwitchRow
      icon={icon}
      title={t(`notifications.preferences.${name}.title`)}
      subtitle={t(`notifications.preferences.${name}.description`)}
      value={requestedValue ?? isEnabled}
      onChange={(value) =>
        updateMe({ notificationPreferences: { [name]: value } }, { onError: showErrorToast })
      }
    />
  );
}

interface NotificationSettingsProps {
  preferences: Me['notificationPreferences'];
}

export function NotificationSettings({ preferences }: NotificationSettingsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('notifications.settingsTitle')} />
      <PushStatusBanner />
      <ListCard>
        {PREFERENCES.map(({ name, icon }) => (
          <PreferenceRow key={name} name={name} icon={icon} isEnabled={preferences[name]} />
        ))}
      </ListCard>
    </>
  );
}
