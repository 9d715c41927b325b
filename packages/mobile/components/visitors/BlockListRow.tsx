import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Sheet } from '../ui/Sheet';

interface BlockListRowProps<Item> {
  kind: 'blockClub' | 'blockApplicant';
  query: UseQueryResult<Item[]>;
  describeItem: (item: Item) => { id: string; name: string; leading: ReactNode };
  onUnblock: (id: string) => void;
}

/** A settings row that opens a list of blocks, each of which can be lifted. */
export function BlockListRow<Item>({
  kind,
  query,
  describeItem,
  onUnblock,
}: BlockListRowProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const title = t(`visitors.${kind}.listTitle`);

  function renderItems(items: Item[]): ReactNode {
    if (items.length === 0) {
      return (
        <EmptyState
          icon="block"
          tone="neutral"
          title={t(`visitors.${kind}.empty`)}
          message={t(`visitors.${kind}.emptyMessage`)}
        />
      );
    }
    return items
      .map(describeItem)
      .map(({ id, name, leading }) => (
        <ListRow
          key={id}
          padded={false}
          leading={leading}
          title={name}
          trailing={
            <Button
              label={t('visitors.unblock')}
              accessibilityLabel={t('visitors.unblockLabel', { name })}
              variant="outline"
              size="small"
              onPress={() => onUnblock(id)}
            />
          }
        />
      ));
  }

  return (
    <>
      <ListRow
        icon="block"
        tone="neutral"
        title={title}
        value={query.data?.length ? String(query.data.length) : undefined}
        onPress={() => setIsVisible(true)}
      />
      <Sheet visible={isVisible} onClose={() => setIsVisible(false)} title={title}>
        <QueryState query={query}>{renderItems}</QueryState>
      </Sheet>
    </>
  );
}
