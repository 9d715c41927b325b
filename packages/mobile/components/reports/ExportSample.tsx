import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { ListCard } from '../ui/ListCard';
import { Row } from '../ui/Stack';
import { FontScalingContext, Text } from '../ui/Text';

const COLUMNS = ['date', 'name', 'amount', 'status'] as const;
const SAMPLE_FEES = [
  { date: '2026-04-05', nameKey: 'first', statusKey: 'paid' },
  { date: '2026-04-05', nameKey: 'second', statusKey: 'paid' },
  { date: '2026-04-12', nameKey: 'first', statusKey: 'paid' },
  { date: '2026-04-12', nameKey: 'third', statusKey: 'unpaid' },
] as const;
const SAMPLE_AMOUNT = '600';

/** Invented rows of the fee export, for the PRO lock. */
export function ExportSample(): ReactElement {
  const { t } = useTranslation();
  const header = COLUMNS.map((column) => t(`reports.export.lock.sampleColumns.${column}`));
  const records = SAMPLE_FEES.map(({ date, nameKey, statusKey }) => [
    date,
    t(`reports.sampleNames.${nameKey}`),
    SAMPLE_AMOUNT,
    t(`fees.${statusKey}`),
  ]);

  return (
    <FontScalingContext value={false}>
      <ListCard>
        {[header, ...records].map((cells) => (
          <Row key={cells.join()} gap="xs" style={styles.row}>
            {cells.map((cell) => (
              <Text
                key={cell}
                variant={cells === header ? 'captionBold' : 'caption'}
                color={cells === header ? 'primary' : 'text'}
                align="center"
                style={styles.cell}
              >
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </ListCard>
    </FontScalingContext>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  cell: { flex: 1 },
});
