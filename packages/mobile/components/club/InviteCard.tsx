import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { Club } from '../../hooks/useClubs';
import { useTheme } from '../../hooks/useTheme';
import { showErrorToast, showToast } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ShuttleMark } from '../ui/ShuttleMark';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { InviteCodeText } from './InviteCodeText';
import { InviteQrCodeSheet } from './InviteQrCodeSheet';

interface InviteCardProps {
  club: Club;
}

const WATERMARK_SIZE = 104;

export function InviteCard({ club }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useAdapters();
  const [isQrCodeVisible, setIsQrCodeVisible] = useState(false);

  function copyCode(): void {
    setStringAsync(club.inviteCode).then(() => showToast(t('common.copied')), showErrorToast);
  }

  function shareInvite(): void {
    const message = t('club.invite.message', {
      name: club.name,
      url: club.inviteUrl,
      code: club.inviteCode,
    });
    sharing.shareText(message).catch(showErrorToast);
  }

  return (
    <Card background="hero">
      <View aria-hidden style={styles.watermark}>
        <ShuttleMark size={WATERMARK_SIZE} color={colors.heroGraphic} />
      </View>
      <View>
        <Text variant="captionBold" color="onHeroSecondary">
          {t('club.invite.code')}
        </Text>
        <InviteCodeText code={club.inviteCode} color="onHero" />
      </View>
      <Row>
        <Button
          label={t('club.invite.share')}
          icon="share"
          variant="heroFilled"
          size="small"
          onPress={shareInvite}
          style={styles.shareButton}
        />
        <IconButton
          icon="copy"
          label={t('club.invite.copy')}
          color="onHero"
          background="heroGraphic"
          onPress={copyCode}
        />
        <IconButton
          icon="qrCode"
          label={t('club.invite.showQrCode')}
          color="onHero"
          background="heroGraphic"
          onPress={() => setIsQrCodeVisible(true)}
        />
      </Row>
      <InviteQrCodeSheet
        club={club}
        visible={isQrCodeVisible}
        onClose={() => setIsQrCodeVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  watermark: {
    position: 'absolute',
    top: -spacing.lg,
    right: 0,
    transform: [{ rotate: '-32deg' }],
  },
  shareButton: { flex: 1 },
});
