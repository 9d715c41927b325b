import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '../services/api/errors';
import type { Schemas } from '../services/api/types';
import { invertChargeEdit, type Charge, type ChargeEdit } from '../utils/charges';
import { describeChargeEdit, showUndoToast } from '../utils/chargeToasts';
import { showToast } from '../utils/toast';
import { useMarkDues } from './useDues';
import { useIsOnline } from './useIsOnline';

type DueMark = Schemas['MarkDuesRequest'];

interface DueActions {
  editDue: (charge: Charge, edit: ChargeEdit) => Promise<void>;
  markAllPaid: (membershipIds: string[]) => Promise<void>;
  /** The people in `month` whose latest mark failed without a refusal. */
  failedIds: string[];
  retryFailedMarks: () => void;
}

/** Removes the people of `newMark` from the `marks` of its month, which it supersedes. */
function removeSupersededMarks(marks: DueMark[], newMark: DueMark): DueMark[] {
  return marks
    .map((mark) => ({
      ...mark,
      membershipIds: mark.membershipIds.filter(
        (id) => mark.month !== newMark.month || !newMark.membershipIds.includes(id),
      ),
    }))
    .filter(({ membershipIds }) => membershipIds.length > 0);
}

/** Marks the dues of `month`. They bypass the write queue, so a failed mark is kept for a retry. */
export function useDueActions(clubId: string, month: string): DueActions {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutateAsync } = useMarkDues(clubId);
  const [allFailedMarks, setAllFailedMarks] = useState<DueMark[]>([]);
  const failedMarks = allFailedMarks.filter((mark) => mark.month === month);

  /** Resolves to whether the server saved `mark`. */
  async function sendMark(mark: DueMark): Promise<boolean> {
    try {
      await mutateAsync(mark);
      setAllFailedMarks((marks) => removeSupersededMarks(marks, mark));
      return true;
    } catch (error) {
      const keptMarks = isRefusal(error) ? [] : [mark];
      setAllFailedMarks((marks) => [...removeSupersededMarks(marks, mark), ...keptMarks]);
      return false;
    }
  }

  function createMark(membershipIds: string[], { isPaid, method }: ChargeEdit): DueMark {
    return { month, membershipIds, isPaid: isPaid === true, method };
  }

  async function editDue(charge: Charge, edit: ChargeEdit): Promise<void> {
    if (!isOnline) return showToast(t('dues.offline'), 'error');
    const membershipIds = [charge.player.membershipId];
    if (!(await sendMark(createMark(membershipIds, edit)))) return;
    showUndoToast(describeChargeEdit(charge, edit), () =>
      sendMark(createMark(membershipIds, invertChargeEdit(charge, edit))),
    );
  }

  async function markAllPaid(membershipIds: string[]): Promise<void> {
    if (!(await sendMark(createMark(membershipIds, { isPaid: true })))) return;
    showUndoToast(t('fees.toast.allPaid', { count: membershipIds.length }), () =>
      sendMark(createMark(membershipIds, { isPaid: false })),
    );
  }

  function retryFailedMarks(): void {
    setAllFailedMarks((marks) => marks.filter((mark) => mark.month !== month));
    failedMarks.forEach((mark) => void sendMark(mark));
  }

  return {
    editDue,
    markAllPaid,
    failedIds: failedMarks.flatMap(({ membershipIds }) => membershipIds),
    retryFailedMarks,
  };
}
