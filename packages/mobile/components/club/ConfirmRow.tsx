import { useState, type ReactElement } from 'react';

import type { IconName } from '../../constants/icons';
import { showErrorToast } from '../../utils/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';

interface ConfirmRowProps {
  icon: IconName;
  label: string;
  subtitle?: string;
  /** The sheet's title; `label` by default. */
  title?: string;
  message: string;
  confirmLabel?: string;
  destructive?: boolean;
  /** A rejection is shown as a toast, and the sheet stays open. */
  onConfirm: () => Promise<void>;
}

/** A list row whose action runs after a confirmation sheet. */
export function ConfirmRow({
  icon,
  label,
  subtitle,
  title = label,
  confirmLabel = label,
  onConfirm,
  ...sheet
}: ConfirmRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isPending, setIsPending] = useState(false);

  function runAction(): void {
    setIsPending(true);
    onConfirm()
      .then(() => setIsSheetVisible(false), showErrorToast)
      .finally(() => setIsPending(false));
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={sheet.destructive ? 'danger' : 'primary'}
        title={label}
        subtitle={subtitle}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        {...sheet}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        confirmLabel={confirmLabel}
        loading={isPending}
        onConfirm={runAction}
      />
    </>
  );
}
