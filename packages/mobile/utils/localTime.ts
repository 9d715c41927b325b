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

/** `HH:MM` to minutes since midnight. */
export function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function convertToTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
