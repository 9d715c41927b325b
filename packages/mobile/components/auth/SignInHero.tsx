import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ShuttleMark } from '../ui/ShuttleMark';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const FEATURES = [
  { key: 'replies', icon: 'calendarCheck' },
  { key: 'pairing', icon: 'shuttle' },
  { key: 'fees', icon: 'wallet' },
] as const;

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card background="hero" style={styles.hero}>
      <View style={styles.watermark}>
        <ShuttleMark size={240} color={colors.heroInset} />
      </View>
      <Text role="heading" variant="display" color="onHero">
        {t('common.appName')}
      </Text>
      <Text variant="subheading" color="onHero">
        {t('auth.tagline')}
      </Text>
      <View style={styles.features}>
        {FEATURES.map(({ key, icon }) => (
          <Row key={key}>
            <Icon name={icon} color="onHeroSecondary" />
            <Text variant="label" color="onHeroSecondary" style={styles.feature}>
              {t(`auth.features.${key}`)}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    maxHeight: 560,
    marginTop: spacing.md,
    padding: spacing.xxl,
  },
  watermark: { position: 'absolute', top: -spacing.sm, right: -spacing.xxxl },
  features: { gap: spacing.sm, marginTop: spacing.md },
  feature: { flex: 1 },
});
