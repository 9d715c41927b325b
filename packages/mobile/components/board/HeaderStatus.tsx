import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Pill } from '../ui/Pill';

interface HeaderStatusProps {
  status: 'live' | 'planned';
}

export function HeaderStatus({ status }: HeaderStatusProps): ReactElement {
  const { t } = useTranslation();
  const isLive = status === 'live';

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
