import { open } from 'node:fs/promises';

/** The part of an event in Schemathesis's NDJSON report that the check reads. */
interface ReportEvent {
  ScenarioFinished?: {
    recorder: {
      /** The route, as `GET /api/v1/me`. */
      label: string;
      cases?: Record<string, { value: { method: string } }>;
      interactions?: Record<string, { response?: { status_code: number } }>;
    };
  };
}

/** The statuses that each route answered, without those of probes with another method. */
export async function readStatusesByRoute(reportPath: string): Promise<Map<string, Set<number>>> {
  const statusesByRoute = new Map<string, Set<number>>();
  for await (const line of (await open(reportPath)).readLines()) {
    const recorder = (JSON.parse(line) as ReportEvent).ScenarioFinished?.recorder;
    if (!recorder) continue;
    const statuses = statusesByRoute.get(recorder.label) ?? new Set();
    for (const [caseId, { response }] of Object.entries(recorder.interactions ?? {})) {
      const method = recorder.cases?.[caseId]?.value.method;
      if (response && recorder.label.startsWith(`${method} `)) statuses.add(response.status_code);
    }
    statusesByRoute.set(recorder.label, statuses);
  }
  return statusesByRoute;
}
