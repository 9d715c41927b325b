import { useState, type ReactElement } from 'react';

import {
  calculateTotals,
  listOutstandingIds,
  type Charge,
  type ChargeEdit,
} from '../../utils/charges';
import { ListCardItem } from '../ui/ListCard';
import { ScreenList } from '../ui/ScreenList';
import { ChargeRow } from './ChargeRow';
import { ChargeSheet } from './ChargeSheet';
import { CollectionSummary } from './CollectionSummary';

interface ChargeListProps {
  charges: Charge[];
  canEditAmount?: boolean;
  /** True when `onEdit` bypasses the write queue. */
  needsConnection?: boolean;
  onEdit: (charge: Charge, edit: ChargeEdit) => void;
  onRefresh: () => Promise<unknown>;
}

/** The totals of `charges`, then a row for each. */
export function ChargeList({
  charges,
  canEditAmount = false,
  needsConnection = false,
  onEdit,
  onRefresh,
}: ChargeListProps): ReactElement {
  const [openCharge, setOpenCharge] = useState<Charge | null>(null);
  // Unpaid rows come first, by their status on mount: a row must not move under the thumb.
  const [initiallyUnpaidIds] = useState(() => new Set(listOutstandingIds(charges)));
  const rows = [
    ...charges.filter(({ player }) => initiallyUnpaidIds.has(player.membershipId)),
    ...charges.filter(({ player }) => !initiallyUnpaidIds.has(player.membershipId)),
  ];

  return (
    <>
      <ScreenList
        data={rows}
        keyExtractor={({ player }) => player.membershipId}
        onRefresh={onRefresh}
        ListHeaderComponent={<CollectionSummary totals={calculateTotals(charges)} />}
        renderItem={({ item: charge, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <ChargeRow
              charge={charge}
              onTogglePaid={() => onEdit(charge, { isPaid: !charge.isPaid })}
              onOpen={() => setOpenCharge(charge)}
            />
          </ListCardItem>
        )}
      />
      <ChargeSheet
        charge={openCharge}
        canEditAmount={canEditAmount}
        needsConnection={needsConnection}
        onSave={onEdit}
        onClose={() => setOpenCharge(null)}
      />
    </>
  );
}
