import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useExportCsv } from '../../hooks/useReports';
import { createCurrentPeriod, describePeriod, getDateRange } from '../../utils/period';
import type { ClubToolProps } from '../fees/ClubToolGate';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ExportFileList } from './ExportFileList';
import { PeriodPicker } from './PeriodPicker';

export function ExportScreen({ club, heading }: ClubToolProps): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(() => createCurrentPeriod('month'));
  const periodLabel = describePeriod(period, useLanguage());
  const range = getDateRange(period);
  const { mutate: exportCsv, isPending, variables } = useExportCsv(club.id);

  return (
    <Screen {...heading} toolbar={<PeriodPicker value={period} onChange={setPeriod} />}>
      <ExportFileList
        renderAction={(kind, name) => (
          <Button
            label={t('reports.export.action')}
            accessibilityLabel={t(`reports.export.files.${kind}.action`)}
            variant="tinted"
            size="small"
            icon="download"
            loading={isPending && variables.kind === kind}
            disabled={isPending}
            onPress={() =>
              exportCsv({ kind, range, fileName: `${club.name}_${name}_${periodLabel}.csv` })
            }
          />
        )}
      />
      <Text variant="caption" color="textSecondary">
        {t('reports.export.note')}
      </Text>
    </Screen>
  );
}
