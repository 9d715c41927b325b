import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import type { Club } from '../../hooks/useClubs';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { QrCode } from '../ui/QrCode';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { InviteCodeText } from './InviteCodeText';

interface InviteQrCodeSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  club: Club;
}

const QR_CODE_SIZE = 220;

export function InviteQrCodeSheet({ club, ...sheet }: InviteQrCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Sheet
      {...sheet}
      title={club.name}
      subtitle={t('club.invite.qrCodeHint')}
      footer={
        <Button
          label={t('common.close')}
          variant="secondary"
          tone="neutral"
          onPress={sheet.onClose}
        />
      }
    >
      <Column align="center" gap="xs">
        <View
          accessible
          role="img"
          aria-label={t('club.invite.qrCode')}
          style={[styles.frame, { backgroundColor: colors.qrBackground }]}
        >
          <QrCode value={club.inviteUrl} size={QR_CODE_SIZE} />
        </View>
        <InviteCodeText code={club.inviteCode} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A scanner needs a light margin around the code, in the dark theme too.
  frame: { padding: spacing.xxl, borderRadius: radius.card },
});
