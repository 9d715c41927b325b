import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { Avatar } from '../avatar/Avatar';
import { InboxButton } from '../notifications/InboxButton';
import { IconButton } from '../ui/IconButton';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface HomeHeaderProps {
  nowMs: number;
}

const AVATAR_SIZE = 40;

function getDayPart(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 11 ? 'morning' : 'afternoon';
}

export function HomeHeader({ nowMs }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();

  return (
    <Row style={styles.header}>
      {me?.displayName ? (
        <Avatar avatar={me.avatar} displayName={me.displayName} size={AVATAR_SIZE} />
      ) : (
        <Skeleton shape="circle" width={AVATAR_SIZE} height={AVATAR_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary" compact numberOfLines={1}>
          {t(`home.greetings.${getDayPart(new Date(nowMs).getHours())}`)}
        </Text>
        <Text role="heading" variant="subheading" compact numberOfLines={1}>
          {me?.displayName ? t('home.name', { name: me.displayName }) : t('common.appName')}
        </Text>
      </View>
      <Row gap="xxs">
        <IconButton
          icon="list"
          label={t('home.upcoming.title')}
          onPress={() => router.push('/upcoming')}
        />
        <InboxButton />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: layout.rowHeight, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  texts: { flex: 1 },
});
