import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../services/api/types';
import { isOrganiser } from '../../utils/roles';
import { Pill } from '../ui/Pill';

interface RolePillProps {
  role: Schemas['MemberRole'];
}

export function RolePill({ role }: RolePillProps): ReactElement | null {
  const { t } = useTranslation();

  if (!isOrganiser(role)) return null;
  return (
    <Pill
      label={t(`club.roles.${role}`)}
      tone={role === 'owner' ? 'warning' : 'primary'}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
});
