import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Pill } from '../ui/Pill';

interface HeaderStatusProps {
  status: 'live' | 'planned';
}

export function HeaderStatus({ status }: HeaderStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLive = status === 'live';
  if (isLive && !isOnline) return null;

  return (
    <Pill
      label={t(`board.${status}`)}
      tone={isLive ? 'success' : 'neutral'}
      hasDot={isLive}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  // The header's padding suits icon buttons; this margin aligns a pill with the gutter.
  pill: { marginRight: spacing.sm },
});
