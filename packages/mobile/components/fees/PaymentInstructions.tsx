import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { showErrorToast, showToast } from '../../utils/toast';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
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
    <View style={[styles.box, { backgroundColor: colors.inset }]}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="captionBold" color="textSecondary">
          {t('fees.instructions.title')}
        </Text>
        {instructions !== '' && (
          <View style={styles.copyButton}>
            <IconButton
              icon="copy"
              color="primary"
              label={t('fees.instructions.copy')}
              onPress={copyInstructions}
            />
          </View>
        )}
      </Row>
      <Text selectable>{instructions || t('fees.instructions.fallback')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, borderRadius: radius.md },
  header: { minHeight: layout.touchTarget },
  copyButton: { marginRight: -spacing.sm },
});
