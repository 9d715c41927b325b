import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../hooks/useMembers';
import { filterByName } from '../../utils/memberSearch';
import { EmptyState } from '../ui/EmptyState';
import { ListCardItem } from '../ui/ListCard';
import { QueryState } from '../ui/QueryState';
import { ScreenList } from '../ui/ScreenList';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  query: UseQueryResult<Member[]>;
  searchText: string;
  ownMembershipId: string;
  /** Limits the list to some of the members. */
  isListed?: (member: Member) => boolean;
  /** Makes the rows radio buttons; null while none is chosen. */
  selectedId?: string | null;
  header: ReactElement | null;
  onSelect: (member: Member) => void;
  onRefresh?: () => Promise<unknown>;
}

/** The virtualised roster, as the body of a `ScreenFrame`. */
export function MemberList({
  query,
  searchText,
  ownMembershipId,
  isListed = () => true,
  selectedId,
  header,
  onSelect,
  onRefresh = query.refetch,
}: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const members = filterByName(query.data?.filter(isListed) ?? [], searchText);

  return (
    <ScreenList
      data={members}
      extraData={selectedId}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query} inline={header !== null}>
          {() => (
            <EmptyState
              icon="search"
              tone="neutral"
              title={t('roster.noMatch', { query: searchText.trim() })}
              message={t('roster.noMatchHint')}
            />
          )}
        </QueryState>
      }
      onRefresh={onRefresh}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === members.length - 1}>
          <MemberRow
            member={item}
            isSelf={item.id === ownMembershipId}
            checked={selectedId === undefined ? undefined : item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        </ListCardItem>
      )}
    />
  );
}
