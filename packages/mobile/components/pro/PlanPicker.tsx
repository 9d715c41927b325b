import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Offer, PlanId } from '../../adapters/billing';
import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatPercent } from '../../utils/formatNumber';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PlanPickerProps {
  offers: Offer[];
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

/** Returns the share of twelve monthly payments that the yearly plan saves. */
function calculateYearlySaving(offers: Offer[]): number {
  const monthly = offers.find((offer) => offer.planId === 'monthly');
  const yearly = offers.find((offer) => offer.planId === 'yearly');
  return monthly && yearly ? 1 - yearly.price / (12 * monthly.price) : 0;
}

export function PlanPicker({ offers, value, onChange }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const yearlySaving = calculateYearlySaving(offers);

  return (
    <Row role="radiogroup" aria-label={t('pro.plans.label')} gap="md" align="stretch">
      {offers.map(({ planId, formattedPrice }) => {
        const isSelected = planId === value;
        return (
          <Touchable
            key={planId}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(planId)}
            style={[
              styles.plan,
              {
                backgroundColor: isSelected ? colors.violetWash : colors.card,
                borderColor: isSelected ? colors.violet : colors.border,
              },
            ]}
          >
            <Row gap="xs">
              <Icon
                name={isSelected ? 'success' : 'radioOff'}
                color={isSelected ? 'violet' : 'neutralGraphic'}
              />
              <Text variant="labelBold" compact>
                {t(`pro.plans.${planId}`)}
              </Text>
            </Row>
            <View>
              <Text variant="figureDisplay">{formattedPrice}</Text>
              <Text variant="caption" color="textSecondary" compact>
                {t(`pro.plans.period.${planId}`)}
              </Text>
            </View>
            {planId === 'yearly' && yearlySaving > 0 && (
              <Pill
                label={t('pro.plans.saving', { percent: formatPercent(yearlySaving) })}
                tone="violet"
                filled
                style={styles.saving}
              />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  plan: {
    flex: 1,
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  saving: { position: 'absolute', top: -spacing.md, right: spacing.md },
});
