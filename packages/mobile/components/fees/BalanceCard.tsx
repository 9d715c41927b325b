import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBalances } from '../../hooks/useDebts';
import { useLanguage } from '../../hooks/useLanguage';
import { describeDebt, getDebtKey } from '../../utils/debts';
import { formatYen } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PaymentInstructions } from './PaymentInstructions';

/** What the user owes across clubs. It renders nothing while that is unknown or zero. */
export function BalanceCard(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const balances = useBalances().data ?? [];
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (balances.length === 0) return null;
  const amount = formatYen(balances.reduce((sum, { totalAmount }) => sum + totalAmount, 0));

  return (
    <>
      <Card padded={false}>
        <ListRow
          icon="wallet"
          tone="warning"
          title={t('fees.balance.title')}
          subtitle={balances.map(({ clubName }) => clubName).join(' · ')}
          trailing={
            <Text variant="figureLarge" color="danger">
              {amount}
            </Text>
          }
          accessibilityLabel={`${t('fees.balance.title')} ${amount}`}
          onPress={() => setIsSheetVisible(true)}
        />
      </Card>
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('fees.balance.title')}
        subtitle={t('fees.balance.hint')}
      >
        {balances.map((balance) => (
          <Column key={balance.clubId} gap="sm">
            <Divider />
            <Row accessible>
              <Text variant="subheading" style={styles.fill}>
                {balance.clubName}
              </Text>
              <Text variant="figureLarge">{formatYen(balance.totalAmount)}</Text>
            </Row>
            {balance.items.map((debt) => (
              <Row key={getDebtKey(debt)} accessible>
                <Text variant="label" color="textSecondary" style={styles.fill}>
                  {describeDebt(debt, language)}
                </Text>
                <Text variant="figure">{formatYen(debt.amount)}</Text>
              </Row>
            ))}
            <PaymentInstructions instructions={balance.paymentInstructions} />
          </Column>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
