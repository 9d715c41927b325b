import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { showErrorToast, showToast } from '../../utils/toast';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PaymentInstructionsProps {
  /** The club's text; empty when it has none. */
  instructions: string;
}

export function PaymentInstructions({ instructions }: PaymentInstructionsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function copyInstructions(): void {
    setStringAsync(instructions).then(() => showToast(t('common.copied')), showErrorToast);
  }

  return (
    <Row align="flex-start" style={[styles.box, { backgroundColor: colors.inset }]}>
      <Column gap="xs" style={styles.texts}>
        <Text variant="captionBold" color="textSecondary">
          {t('fees.instructions.title')}
        </Text>
        <Text selectable>{instructions || t('fees.instructions.fallback')}</Text>
      </Column>
      {instructions !== '' && (
        <IconButton
          icon="copy"
          color="primary"
          label={t('fees.instructions.copy')}
          onPress={copyInstructions}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radius.md },
  texts: { flex: 1 },
});
