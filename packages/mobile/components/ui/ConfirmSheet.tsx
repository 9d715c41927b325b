import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'children'> {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, so that it can stay open while `loading`. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  loading,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            tone={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            tone="neutral"
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <Text color="neutral">{message}</Text>
      {children}
    </Sheet>
  );
}
