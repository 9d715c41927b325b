import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MemberCircle } from './MemberCircle';

const FEATURES = [
  { key: 'replies', icon: 'calendarCheck' },
  { key: 'pairing', icon: 'shuttle' },
  { key: 'fees', icon: 'wallet' },
] as const;

/** On a shorter screen, as with large text, the feature list would push the email field out of view. */
const MIN_HEIGHT_FOR_FEATURES = 740;

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const availableHeight = useSafeAreaFrame().height - insets.top - insets.bottom;

  return (
    <Card background="hero" style={styles.hero}>
      <MemberCircle />
      <View>
        <Text role="heading" variant="display" color="onHero" align="center">
          {t('common.appName')}
        </Text>
        <Text variant="bodyBold" color="onHero" align="center">
          {t('auth.tagline')}
        </Text>
      </View>
      {!isLargeText && availableHeight >= MIN_HEIGHT_FOR_FEATURES && (
        <Column gap="xs" style={styles.features}>
          {FEATURES.map(({ key, icon }) => (
            <Row key={key}>
              <Icon name={icon} color="onHeroSecondary" />
              <Text variant="label" color="onHeroSecondary" style={styles.feature}>
                {t(`auth.features.${key}`)}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', marginTop: spacing.md },
  features: { alignSelf: 'center', maxWidth: '100%' },
  feature: { flexShrink: 1 },
});
