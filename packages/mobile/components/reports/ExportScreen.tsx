import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReportPeriod } from '../../hooks/useReportPeriod';
import { useExportCsv } from '../../hooks/useReports';
import type { ClubToolProps } from '../fees/ClubToolGate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PeriodPicker } from './PeriodPicker';

const FILES = [
  { kind: 'roster', icon: 'people' },
  { kind: 'attendance', icon: 'calendarCheck' },
  { kind: 'fees', icon: 'fee' },
] as const;

export function ExportSkeleton(): ReactElement[] {
  return FILES.map(({ kind }) => <Skeleton key={kind} shape="card" height={140} />);
}

export function ExportScreen({ club, heading }: ClubToolProps): ReactElement {
  const { t } = useTranslation();
  const period = useReportPeriod(club.id);
  const { mutate: exportCsv, isPending, variables } = useExportCsv(club.id);

  return (
    <Screen {...heading} toolbar={<PeriodPicker allowsFuture period={period} />}>
      {FILES.map(({ kind, icon }) => {
        const name = t(`reports.export.files.${kind}.name`);
        const fileName = `${club.name}_${name}_${period.label}.csv`;
        return (
          <Card key={kind}>
            <Row gap="md">
              <IconTile icon={icon} size={44} />
              <Column gap="xxs" style={styles.texts}>
                <Text role="heading" variant="subheading">
                  {name}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t(`reports.export.files.${kind}.description`)}
                </Text>
              </Column>
            </Row>
            <Button
              label={t(`reports.export.files.${kind}.action`)}
              variant="tinted"
              size="small"
              icon="download"
              loading={isPending && variables.kind === kind}
              disabled={isPending}
              onPress={() => exportCsv({ kind, range: period.range, fileName })}
            />
          </Card>
        );
      })}
      <Text variant="caption" color="textSecondary" align="center">
        {t('reports.export.note')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
