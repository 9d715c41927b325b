import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schemas } from '../../services/api/types';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ParsedRosterRowProps {
  row: Schemas['RosterPreviewRow'];
  isChecked: boolean;
  onToggle: () => void;
}

interface SkippedRosterRowProps {
  row: Schemas['SkippedRosterRow'];
}

export function ParsedRosterRow({ row, isChecked, onToggle }: ParsedRosterRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const details = [
    t('roster.import.row', { number: row.rowNumber }),
    row.gender !== 'unspecified' && t(`common.gender.${row.gender}`),
    row.unknownGender !== null && t('roster.import.unknownGender', { text: row.unknownGender }),
  ];
  const earlierRowLabel =
    row.duplicateOfRow === null
      ? null
      : t('roster.import.duplicateOf', { number: row.duplicateOfRow });
  const duplicateLabel = row.isOnRoster ? t('roster.import.onRoster') : earlierRowLabel;
  const duplicatePill = duplicateLabel !== null && (
    <Row>
      <Pill label={duplicateLabel} tone="warning" />
    </Row>
  );

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <ListRow
        leading={
          <Icon
            name={isChecked ? 'checkboxOn' : 'checkboxOff'}
            size="lg"
            color={isChecked ? 'primary' : 'neutralGraphic'}
          />
        }
        title={row.displayName}
        subtitle={
          <>
            <Text
              variant="caption"
              color={row.unknownGender === null ? 'textSecondary' : 'warning'}
            >
              {details.filter(Boolean).join(' · ')}
            </Text>
            {isLargeText && duplicatePill}
          </>
        }
        trailing={!isLargeText && duplicatePill}
      />
    </Touchable>
  );
}

export function SkippedRosterRow({ row }: SkippedRosterRowProps): ReactElement {
  const { t } = useTranslation();
  const isError = row.cause !== 'heading';

  return (
    <ListRow
      leading={
        <Icon
          name={isError ? 'error' : 'subtract'}
          size="lg"
          color={isError ? 'danger' : 'neutralGraphic'}
        />
      }
      title={
        <Text color="textSecondary" numberOfLines={1}>
          {row.excerpt}
        </Text>
      }
      subtitle={
        <Text variant="caption" color={isError ? 'danger' : 'textSecondary'}>
          {`${t('roster.import.row', { number: row.rowNumber })} · ${t(`roster.import.causes.${row.cause}`)}`}
        </Text>
      }
    />
  );
}
