import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { spacing } from '../../constants/theme';
import { Text } from '../ui/Text';

interface InviteCodeTextProps {
  code: string;
  color?: ColorName;
}

export function InviteCodeText({ code, color }: InviteCodeTextProps): ReactElement {
  return (
    <Text
      selectable
      variant="figureDisplay"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.code}
    >
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: spacing.xs },
});
