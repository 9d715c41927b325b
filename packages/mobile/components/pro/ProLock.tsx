import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Pill } from '../ui/Pill';
import { SectionHeader } from '../ui/SectionHeader';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ProLockProps {
  title: string;
  description: string;
  /** `club` features also need the club to be an organiser's PRO club. */
  scope?: 'personal' | 'club';
  icon?: IconName;
  benefits?: string[];
  /** Runs before the paywall opens: a lock inside a sheet closes the sheet here. */
  onNavigate?: () => void;
  /** A sample of the feature, shown inert under the explanation. */
  children?: ReactNode;
}

export function ProLock({
  title,
  description,
  scope = 'personal',
  icon = 'lock',
  benefits = [],
  onNavigate,
  children,
}: ProLockProps): ReactElement {
  const { t } = useTranslation();
  const needsProClub = useMe().data?.isPro === true && scope === 'club';

  function openPaywall(): void {
    onNavigate?.();
    router.push('/pro');
  }

  return (
    <Column>
      <Card>
        <Row gap="md">
          <IconTile icon={icon} tone="violet" size={44} />
          <Text role="heading" variant="subheading" style={styles.fill}>
            {title}
          </Text>
          <Pill label={t('pro.badge')} tone="violet" icon="lock" filled />
        </Row>
        <Text variant="label" color="textSecondary">
          {description}
        </Text>
        {benefits.map((benefit) => (
          <Row key={benefit} align="flex-start">
            <Icon name="check" color="violet" />
            <Text variant="label" style={styles.fill}>
              {benefit}
            </Text>
          </Row>
        ))}
        {needsProClub && <Text variant="labelBold">{t('pro.lock.needsProClub')}</Text>}
        <Button
          label={t(needsProClub ? 'pro.lock.chooseClub' : 'pro.lock.seePlans')}
          icon="pro"
          tone="violet"
          onPress={openPaywall}
        />
      </Card>
      {children !== undefined && (
        <View aria-hidden style={styles.sample}>
          <SectionHeader title={t('pro.lock.sample')} />
          {children}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sample: { gap: spacing.md, pointerEvents: 'none' },
});
