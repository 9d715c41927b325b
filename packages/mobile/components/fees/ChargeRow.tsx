import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Charge } from '../../utils/charges';
import { formatYen } from '../../utils/formatNumber';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ChargeRowProps {
  charge: Charge;
  onTogglePaid: () => void;
  onOpen: () => void;
}

function describeStatus({ amount, method, player }: Charge, t: TFunction): string {
  const segments = player.role === 'visitor' ? [t('club.roles.visitor')] : [];
  if (amount === 0) segments.push(t('fees.nothingToPay'));
  else if (method === null) segments.push(t('fees.unpaid'));
  else segments.push(t(`fees.methods.${method}`), formatYen(amount));
  return segments.join(' · ');
}

export function ChargeRow({ charge, onTogglePaid, onOpen }: ChargeRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { player, isPaid } = charge;
  const name = player.displayName;
  const amount = formatYen(charge.amount);
  const status = describeStatus(charge, t);

  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={t('fees.row.open', { name, status })}
        accessibilityHint={charge.isUnsent ? t('offline.notSent') : undefined}
        onPress={onOpen}
        style={styles.person}
      >
        <Avatar avatar={player.avatar} displayName={name} size={36} />
        <Column gap="xxs" style={styles.texts}>
          <PlayerName player={player} />
          <Row gap="xs" wrap>
            <Text variant="caption" color="textSecondary">
              {status}
            </Text>
            {!isLargeText && <Icon name="edit" size="xs" color="neutralGraphic" />}
            {charge.isUnsent && <Pill label={t('offline.notSent')} tone="warning" />}
          </Row>
        </Column>
      </Touchable>
      {charge.amount > 0 && (
        <Button
          label={isPaid ? t('fees.row.paid') : amount}
          accessibilityLabel={t(isPaid ? 'fees.row.markUnpaid' : 'fees.row.markPaid', {
            name,
            amount,
          })}
          variant={isPaid ? 'tinted' : 'outline'}
          tone={isPaid ? 'success' : 'primary'}
          icon={isPaid ? 'check' : undefined}
          figure={!isPaid}
          size="small"
          onPress={onTogglePaid}
          style={styles.toggle}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget,
  },
  texts: { flex: 1 },
  toggle: { minWidth: 88 },
});
