import { i18n } from '../locales/i18n';
import type { Charge, ChargeEdit } from './charges';
import { formatYen } from './formatNumber';
import { showToast } from './toast';

export function showUndoToast(message: string, undo: () => unknown): void {
  showToast(message, 'success', { label: i18n.t('common.undo'), onPress: undo });
}

export function describeChargeEdit(charge: Charge, edit: ChargeEdit): string {
  const values = {
    name: charge.player.displayName,
    amount: formatYen(edit.amount ?? charge.amount),
  };
  if (edit.isPaid === undefined) return i18n.t('fees.toast.amountChanged', values);
  return i18n.t(edit.isPaid ? 'fees.toast.paid' : 'fees.toast.unpaid', values);
}
