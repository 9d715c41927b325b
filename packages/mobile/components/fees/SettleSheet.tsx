import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Club } from '../../hooks/useClubs';
import { useSendPaymentReminders, useSettleDebts, type MemberArrears } from '../../hooks/useDebts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useLastDefined } from '../../hooks/useLastDefined';
import { PAYMENT_METHODS, sumAmounts, type PaymentMethod } from '../../utils/charges';
import { showUndoToast } from '../../utils/chargeToasts';
import { describeDebt, getDebtKey } from '../../utils/debts';
import { formatYen } from '../../utils/formatNumber';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CheckboxRow } from './CheckboxRow';
import { OnlineButton } from './OnlineButton';

interface SettleSheetProps {
  club: Club;
  /** Null closes the sheet. */
  member: MemberArrears | null;
  onClose: () => void;
}

export function SettleSheet({ club, member, onClose }: SettleSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const settle = useSettleDebts(club.id);
  const sendReminders = useSendPaymentReminders(club.id);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const { player, items = [], canBeReminded } = useLastDefined(member) ?? {};
  const debts = items.filter((debt) => !excludedKeys.includes(getDebtKey(debt)));
  const amount = formatYen(sumAmounts(debts));

  function closeSheet(): void {
    setExcludedKeys([]);
    setMethod('cash');
    onClose();
  }

  function toggleDebt(key: string): void {
    setExcludedKeys((keys) =>
      keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key],
    );
  }

  function settleDebts({ membershipId, displayName }: MemberArrears['player']): void {
    const onSuccess = (): void => {
      closeSheet();
      showUndoToast(t('fees.toast.paid', { name: displayName, amount }), () =>
        settle.mutate({ membershipId, debts, isPaid: false }),
      );
    };
    settle.mutate({ membershipId, debts, isPaid: true, method }, { onSuccess });
  }

  return (
    <Sheet
      visible={member !== null}
      onClose={closeSheet}
      title={player?.displayName}
      subtitle={t('fees.arrears.selectItems')}
      footer={
        player && (
          <>
            <OnlineButton
              label={t('fees.arrears.settle', { amount })}
              icon="check"
              disabled={debts.length === 0}
              loading={settle.isPending}
              onPress={() => settleDebts(player)}
            />
            {club.hasOrganiserTools && canBeReminded && (
              <Button
                label={t('fees.reminder.sendOne')}
                icon="reminder"
                variant="text"
                disabled={!isOnline}
                loading={sendReminders.isPending}
                onPress={() =>
                  sendReminders.mutate([player.membershipId], { onSuccess: closeSheet })
                }
              />
            )}
          </>
        )
      }
    >
      <Column gap="xxs">
        {items.map((debt) => (
          <CheckboxRow
            key={getDebtKey(debt)}
            checked={debts.includes(debt)}
            onToggle={() => toggleDebt(getDebtKey(debt))}
          >
            <Text style={styles.label}>{describeDebt(debt, language)}</Text>
            <Text variant="figure">{formatYen(debt.amount)}</Text>
          </CheckboxRow>
        ))}
      </Column>
      <SegmentedControl
        role="radio"
        label={t('fees.arrears.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`fees.methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
