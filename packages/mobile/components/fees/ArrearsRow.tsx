import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberArrears } from '../../hooks/useDebts';
import { useLanguage } from '../../hooks/useLanguage';
import { summarizeDebts } from '../../utils/debts';
import { formatYen } from '../../utils/formatNumber';
import { Text } from '../ui/Text';
import { MemberFigureRow } from './MemberFigureRow';

interface ArrearsRowProps {
  member: MemberArrears;
  onPress: () => void;
}

export function ArrearsRow({ member, onPress }: ArrearsRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const details = [
    summarizeDebts(member.items, language),
    member.remindedAt !== null && t('fees.arrears.reminded'),
  ];

  return (
    <MemberFigureRow
      member={member}
      details={details}
      figure={
        <Text variant="figure" color="danger">
          {formatYen(member.totalAmount)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
