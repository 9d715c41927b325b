import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useExportCsv } from '../../hooks/useReports';
import { createCurrentPeriod, describePeriod, getDateRange } from '../../utils/period';
import type { ClubToolProps } from '../fees/ClubToolGate';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { PeriodPicker } from './PeriodPicker';

const EXPORTS = [
  { kind: 'roster', icon: 'people' },
  { kind: 'attendance', icon: 'calendarCheck' },
  { kind: 'fees', icon: 'fee' },
] as const;

export function ExportScreen({ club, heading }: ClubToolProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [period, setPeriod] = useState(() => createCurrentPeriod('month'));
  const { mutate: exportCsv, isPending, variables } = useExportCsv(club.id);

  return (
    <Screen {...heading} toolbar={<PeriodPicker value={period} onChange={setPeriod} />}>
      <ListCard>
        {EXPORTS.map(({ kind, icon }) => {
          const name = t(`reports.export.files.${kind}.name`);
          const fileName = `${club.name}_${name}_${describePeriod(period, language)}.csv`;
          return (
            <ListRow
              key={kind}
              icon={icon}
              title={name}
              subtitle={t(`reports.export.files.${kind}.description`)}
              trailing={
                <Button
                  label={t('reports.export.action')}
                  accessibilityLabel={t(`reports.export.files.${kind}.action`)}
                  variant="tinted"
                  size="small"
                  icon="download"
                  loading={isPending && variables.kind === kind}
                  disabled={isPending}
                  onPress={() => exportCsv({ kind, range: getDateRange(period), fileName })}
                />
              }
            />
          );
        })}
      </ListCard>
      <Banner icon="info" tone="neutral" message={t('reports.export.note')} />
    </Screen>
  );
}
