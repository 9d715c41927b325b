export interface LocalTime {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:MM`. */
  time: string;
}

const MINUTE_MS = 60_000;

/** An undefined `utcOffsetMinutes` is the device's. */
export function getLocalTime(instantMs: number, utcOffsetMinutes: number | undefined): LocalTime {
  const offsetMinutes = utcOffsetMinutes ?? -new Date(instantMs).getTimezoneOffset();
  const isoText = new Date(instantMs + offsetMinutes * MINUTE_MS).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function hasPassed({ date, time }: LocalTime, now: LocalTime): boolean {
  return date === now.date ? time <= now.time : date < now.date;
}
