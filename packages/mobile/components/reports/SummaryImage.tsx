import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Logo } from '../ui/Logo';
import { ShuttleMark } from '../ui/ShuttleMark';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { FontScalingContext } from '../ui/Text';
import { ImageText } from './ImageText';

interface SummaryImageProps {
  /** The view to capture. It has square corners: chat apps fill transparent pixels with black. */
  ref?: Ref<View>;
  caption: string;
  heading: ReactNode;
  figures: { label: string; value: string }[];
  footnote?: string;
  /** The content of the card under the figures. */
  children: ReactNode;
}

/** The branded layout of the images that users share. It ignores the sender's text size. */
export function SummaryImage({
  ref,
  caption,
  heading,
  figures,
  footnote,
  children,
}: SummaryImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <FontScalingContext value={false}>
      <View style={styles.frame}>
        <View
          ref={ref}
          collapsable={false}
          style={[styles.image, { backgroundColor: colors.hero }]}
        >
          <View style={styles.watermark}>
            <ShuttleMark size={150} color={colors.heroInset} />
          </View>
          <Column gap="xxs">
            <ImageText variant="labelBold" color="onHeroSecondary">
              {caption}
            </ImageText>
            {heading}
          </Column>
          <Row>
            {figures.map(({ label, value }) => (
              <View key={label} accessible style={styles.fill}>
                <ImageText variant="figureHero">{value}</ImageText>
                <ImageText variant="captionBold" color="onHeroSecondary">
                  {label}
                </ImageText>
              </View>
            ))}
          </Row>
          <Column style={[styles.card, { backgroundColor: colors.card }]}>{children}</Column>
          <Row>
            <ImageText variant="captionBold" color="onHeroSecondary" style={styles.fill}>
              {footnote}
            </ImageText>
            <Logo size={22} />
            <ImageText variant="labelBold">{t('common.appName')}</ImageText>
          </Row>
        </View>
      </View>
    </FontScalingContext>
  );
}

export function SummaryImageSkeleton({ height }: { height: number }): ReactElement {
  return (
    <View style={styles.frame}>
      <Skeleton shape="card" height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  image: { gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -spacing.md, right: -spacing.xxl },
  card: { padding: spacing.md, borderRadius: radius.card },
  fill: { flex: 1 },
});
