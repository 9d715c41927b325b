import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArrears, type MemberArrears } from '../../hooks/useDebts';
import { formatYen } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { ListCardItem } from '../ui/ListCard';
import { Pill } from '../ui/Pill';
import { QueryState } from '../ui/QueryState';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenList } from '../ui/ScreenList';
import { SummaryListSkeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ArrearsRow } from './ArrearsRow';
import type { ClubToolProps } from './ClubToolGate';
import { RemindAllButton } from './RemindAllButton';
import { SettleSheet } from './SettleSheet';

export function ArrearsScreen({ club, heading }: ClubToolProps): ReactElement {
  const { t } = useTranslation();
  const query = useArrears(club.id);
  const [openMember, setOpenMember] = useState<MemberArrears | null>(null);
  const { members = [], totalAmount = 0 } = query.data ?? {};

  const summary = (
    <Card>
      <Column accessible gap="xxs">
        <Text variant="caption" color="textSecondary">
          {t('fees.arrears.total')}
        </Text>
        <Row justify="space-between" wrap>
          <Text variant="figureHero">{formatYen(totalAmount)}</Text>
          <Pill label={t('fees.arrears.memberCount', { count: members.length })} tone="danger" />
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('fees.arrears.scope')}
        </Text>
      </Column>
    </Card>
  );

  return (
    <ScreenFrame
      {...heading}
      footer={members.length > 0 && <RemindAllButton club={club} members={members} />}
    >
      {members.length > 0 ? (
        <ScreenList
          data={members}
          keyExtractor={({ player }) => player.membershipId}
          onRefresh={query.refetch}
          ListHeaderComponent={summary}
          renderItem={({ item, index }) => (
            <ListCardItem isFirst={index === 0} isLast={index === members.length - 1}>
              <ArrearsRow member={item} onPress={() => setOpenMember(item)} />
            </ListCardItem>
          )}
        />
      ) : (
        <ScreenBody onRefresh={query.refetch}>
          <QueryState query={query} skeleton={<SummaryListSkeleton summaryHeight={114} />}>
            {() => (
              <EmptyState
                illustration={<Illustration name="fees" />}
                title={t('fees.arrears.emptyTitle')}
                message={t('fees.arrears.emptyMessage')}
              />
            )}
          </QueryState>
        </ScreenBody>
      )}
      <SettleSheet club={club} member={openMember} onClose={() => setOpenMember(null)} />
    </ScreenFrame>
  );
}
