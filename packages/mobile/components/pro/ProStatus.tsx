import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import type { Me } from '../../hooks/useMe';
import { formatDate } from '../../utils/formatDate';
import { Avatar } from '../avatar/Avatar';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ProClubRow } from './ProClubRow';

interface ProStatusProps {
  me: Me;
}

export function ProStatus({ me }: ProStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const date = me.proExpiresAt && formatDate(me.proExpiresAt, language, 'full');

  return (
    <>
      <Card background="violetTint" style={styles.hero}>
        <View style={styles.portrait}>
          <Icon name="crown" size="xl" color="medalAmber" />
          <Avatar avatar={me.avatar} displayName="" size={76} ringColor={colors.gold} />
        </View>
        <Text variant="heading" color="violet" align="center" compact>
          {t('pro.tagline')}
        </Text>
        {me.isPro && (
          <Pill label={t('pro.activeUntil', { date })} tone="violet" icon="check" filled />
        )}
      </Card>
      {me.isPro && (
        <ListCard>
          <ProClubRow me={me} />
        </ListCard>
      )}
      {!me.isPro && date !== null && (
        <Banner tone="warning" message={t('pro.lapsed', { date })} detail={t('pro.lapsedDetail')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  portrait: { alignItems: 'center' },
});
