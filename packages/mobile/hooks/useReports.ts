import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { api, unwrap, unwrapFile } from '../services/api/client';
import { isRefusal } from '../services/api/errors';
import type { Schemas } from '../services/api/types';
import type { DateRange } from '../utils/period';
import { showErrorToast } from '../utils/toast';

export type ActivitySummary = Schemas['ActivitySummary'];
export type MemberAttendance = Schemas['MemberAttendance'];

interface ExportRequest {
  kind: 'roster' | 'attendance' | 'fees';
  range: DateRange;
  fileName: string;
}

export function useAttendanceTotals(
  clubId: string,
  range: DateRange,
): UseQueryResult<Schemas['AttendanceTotals']> {
  const params = { path: { clubId }, query: range };
  return useQuery({
    queryKey: ['clubs', clubId, 'attendanceTotals', range],
    queryFn: () => unwrap(api.GET('/api/v1/clubs/{clubId}/attendance-totals', { params })),
  });
}

export function useActivitySummary(
  clubId: string,
  range: DateRange,
): UseQueryResult<ActivitySummary> {
  const params = { path: { clubId }, query: range };
  return useQuery({
    queryKey: ['clubs', clubId, 'activitySummary', range],
    queryFn: () => unwrap(api.GET('/api/v1/clubs/{clubId}/activity-summary', { params })),
  });
}

/** Downloads a CSV file and opens the share sheet with it. */
export function useExportCsv(clubId: string): UseMutationResult<void, Error, ExportRequest> {
  const { sharing } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ kind, range, fileName }) {
      // Reading the body as text would drop the byte order mark that Excel needs.
      const bytes = await unwrapFile(
        api.GET(`/api/v1/clubs/{clubId}/exports/${kind}`, {
          params: { path: { clubId }, query: range },
          parseAs: 'arrayBuffer',
        }),
      );
      await sharing.shareFile({ fileName, type: 'csv', bytes });
    },
    onError(error) {
      showErrorToast(error);
      // After a PRO lapse or a change of role, the refetched club locks the screen.
      if (isRefusal(error)) void queryClient.invalidateQueries({ queryKey: ['me'] });
    },
  });
}
