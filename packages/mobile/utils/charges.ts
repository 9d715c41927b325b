import type { Schemas } from '../services/api/types';

export type PaymentMethod = Schemas['PaymentMethod'];

/** One person's session fee or monthly dues. */
export type Charge = Schemas['Charge'] & {
  /** An edit to it waits in the write queue. */
  isUnsent?: boolean;
};

/** An absent field keeps its value. */
export interface ChargeEdit {
  isPaid?: boolean | null;
  method?: PaymentMethod | null;
  amount?: number | null;
}

export interface ChargeTotals {
  paidCount: number;
  unpaidCount: number;
  paidAmount: number;
  totalAmount: number;
  amountByMethod: Record<PaymentMethod, number>;
}

export const PAYMENT_METHODS: readonly PaymentMethod[] = ['cash', 'paypay'];

export const MAX_AMOUNT = 100_000;

export function isOutstanding(charge: Charge): boolean {
  return !charge.isPaid && charge.amount > 0;
}

export function listOutstandingIds(charges: Charge[]): string[] {
  return charges.filter(isOutstanding).map(({ player }) => player.membershipId);
}

export function sumAmounts(charges: { amount: number }[]): number {
  return charges.reduce((sum, { amount }) => sum + amount, 0);
}

/** Someone whose amount is zero counts as neither paid nor unpaid. */
export function calculateTotals(charges: Charge[]): ChargeTotals {
  const paid = charges.filter(({ isPaid, amount }) => isPaid && amount > 0);
  return {
    paidCount: paid.length,
    unpaidCount: charges.filter(isOutstanding).length,
    paidAmount: sumAmounts(paid),
    totalAmount: sumAmounts(charges),
    amountByMethod: {
      cash: sumAmounts(paid.filter(({ method }) => method === 'cash')),
      paypay: sumAmounts(paid.filter(({ method }) => method === 'paypay')),
    },
  };
}

/** Returns `charges` as the server will hold them once it has applied `edit` to `membershipIds`. */
export function applyChargeEdit(
  charges: Charge[],
  membershipIds: readonly string[],
  edit: ChargeEdit,
  isUnsent = false,
): Charge[] {
  return charges.map((charge) => {
    if (!membershipIds.includes(charge.player.membershipId)) return charge;
    const isPaid = edit.isPaid ?? charge.isPaid;
    const method = isPaid ? (edit.method ?? charge.method ?? 'cash') : null;
    return { ...charge, isPaid, method, amount: edit.amount ?? charge.amount, isUnsent };
  });
}

/** Returns the edit that restores the fields of `charge` that `edit` changes. */
export function invertChargeEdit(charge: Charge, edit: ChargeEdit): ChargeEdit {
  return {
    ...(edit.isPaid !== undefined && { isPaid: charge.isPaid, method: charge.method }),
    ...(edit.amount !== undefined && { amount: charge.amount }),
  };
}
