import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMe } from '../../hooks/useMe';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface ProOfferProps {
  title: string;
  description: string;
  /** `club` features also need the club to be an organiser's PRO club. */
  scope?: 'personal' | 'club';
  icon?: IconName;
  benefits?: string[];
  /** Runs before the paywall opens: an offer inside a sheet closes the sheet here. */
  onNavigate?: () => void;
}

/** Explains a locked feature, and leads to the paywall. */
export function ProOffer({
  title,
  description,
  scope = 'personal',
  icon = 'lock',
  benefits = [],
  onNavigate,
}: ProOfferProps): ReactElement {
  const { t } = useTranslation();
  const needsProClub = useMe().data?.isPro === true && scope === 'club';
  const isLargeText = useIsLargeText();
  const heading = (
    <Text role="heading" variant="subheading">
      {title}
    </Text>
  );

  function openPaywall(): void {
    onNavigate?.();
    router.push('/pro');
  }

  return (
    <Column gap="lg">
      <Row gap="md" justify="space-between">
        <IconTile icon={icon} tone="violet" size={44} />
        {!isLargeText && <View style={styles.fill}>{heading}</View>}
        <Pill label={t('pro.badge')} tone="violet" icon="lock" filled />
      </Row>
      {isLargeText && heading}
      <Column gap="sm">
        <Text variant="label" color="textSecondary">
          {description}
        </Text>
        {benefits.map((benefit) => (
          <Row key={benefit}>
            <Icon name="check" color="violet" />
            <Text variant="label" style={styles.fill}>
              {benefit}
            </Text>
          </Row>
        ))}
      </Column>
      {needsProClub && <Text variant="labelBold">{t('pro.lock.needsProClub')}</Text>}
      <Button
        label={t(needsProClub ? 'pro.lock.chooseClub' : 'pro.lock.seePlans')}
        icon="pro"
        tone="violet"
        onPress={openPaywall}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
