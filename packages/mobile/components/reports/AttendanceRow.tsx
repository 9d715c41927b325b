import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import type { MemberAttendance } from '../../hooks/useReports';
import { formatDate } from '../../utils/formatDate';
import { formatPercent } from '../../utils/formatNumber';
import { MemberFigureRow } from '../fees/MemberFigureRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AttendanceRowProps {
  member: MemberAttendance;
  sessionCount: number;
  showsYear?: boolean;
}

export function AttendanceRow({
  member,
  sessionCount,
  showsYear = false,
}: AttendanceRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { player, attendedCount, lastAttendedOn } = member;
  const rate = attendedCount / sessionCount;
  const details = [
    lastAttendedOn === null
      ? t('reports.attendance.neverAttended')
      : t('reports.attendance.lastAttended', {
          date: formatDate(lastAttendedOn, language, showsYear ? 'full' : 'day'),
        }),
  ];

  return (
    <MemberFigureRow
      member={member}
      details={details}
      figure={
        <Column gap="xs" style={styles.rate}>
          <Row align="baseline" justify="space-between" gap="xs" wrap>
            <Text variant="figure">{`${attendedCount} / ${sessionCount}`}</Text>
            <Text variant="figureSmall" color="textSecondary">
              {formatPercent(rate)}
            </Text>
          </Row>
          <ProgressBar
            progress={rate}
            label={t('reports.attendance.rate', { name: player.displayName })}
          />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  rate: { minWidth: 104 },
});
