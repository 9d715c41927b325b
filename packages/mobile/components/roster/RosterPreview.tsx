import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListCardItem } from '../ui/ListCard';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenList } from '../ui/ScreenList';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { ParsedRosterRow, SkippedRosterRow } from './RosterPreviewRows';

type PreviewRow = Schemas['RosterPreviewRow'];

interface RosterPreviewProps {
  preview: Schemas['RosterPreview'];
  isImporting: boolean;
  onImport: (members: Schemas['NewMember'][]) => void;
  onEdit: () => void;
}

function isDuplicate(row: PreviewRow): boolean {
  return row.isOnRoster || row.duplicateOfRow !== null;
}

export function RosterPreview({
  preview,
  isImporting,
  onImport,
  onEdit,
}: RosterPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { rows, skippedRows } = preview;
  // Duplicates start unchecked, and can be checked: two members may share a name.
  const [checkedRows, setCheckedRows] = useState(
    () => new Set(rows.filter((row) => !isDuplicate(row))),
  );
  // The rows that need a look come first, so that a long list cannot hide them.
  const needsReview = (row: PreviewRow): boolean => isDuplicate(row) || row.unknownGender !== null;
  const items = [
    ...skippedRows,
    ...rows.filter(needsReview),
    ...rows.filter((row) => !needsReview(row)),
  ];
  const duplicateCount = rows.filter(isDuplicate).length;

  function toggleRow(row: PreviewRow): void {
    const nextRows = new Set(checkedRows);
    if (!nextRows.delete(row)) nextRows.add(row);
    setCheckedRows(nextRows);
  }

  function importCheckedRows(): void {
    onImport(
      rows
        .filter((row) => checkedRows.has(row))
        .map(({ displayName, gender }) => ({ displayName, gender })),
    );
  }

  return (
    <ScreenFrame
      title={t('roster.import.previewTitle')}
      onBack={onEdit}
      footer={
        <>
          <Button
            label={t('roster.import.submit', { count: checkedRows.size })}
            icon="addPerson"
            disabled={checkedRows.size === 0}
            loading={isImporting}
            onPress={importCheckedRows}
          />
          <Button
            label={t('roster.import.editText')}
            variant="text"
            size="small"
            onPress={onEdit}
          />
        </>
      }
    >
      <ScreenList
        data={items}
        extraData={checkedRows}
        getItemType={(item) => ('cause' in item ? 'skipped' : 'member')}
        ListHeaderComponent={
          <>
            <Card>
              <Row align="stretch">
                <StatTile
                  label={t('roster.import.toAdd')}
                  value={checkedRows.size}
                  tone="success"
                />
                <StatTile
                  label={t('roster.import.duplicates')}
                  value={duplicateCount}
                  tone={duplicateCount > 0 ? 'warning' : 'neutral'}
                />
                <StatTile
                  label={t('roster.import.skipped')}
                  value={skippedRows.length}
                  tone="neutral"
                />
              </Row>
            </Card>
            {rows.length === 0 && (
              <Banner tone="danger" icon="error" message={t('roster.import.noNames')} />
            )}
            {preview.hasIgnoredColumns && (
              <Banner
                tone="warning"
                message={t('roster.import.ignoredColumns')}
                detail={t('roster.import.ignoredColumnsDetail')}
              />
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
            {'cause' in item ? (
              <SkippedRosterRow row={item} />
            ) : (
              <ParsedRosterRow
                row={item}
                isChecked={checkedRows.has(item)}
                onToggle={() => toggleRow(item)}
              />
            )}
          </ListCardItem>
        )}
      />
    </ScreenFrame>
  );
}
