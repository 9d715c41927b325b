import type { Schemas } from '../services/api/types';
import { convertToMinutes, convertToTime } from './localTime';
import { parseInteger } from './text';

export type SessionSettings = Schemas['SessionSettings'];

/** Typed numbers stay text in the form, so that a refused value is shown as it was typed. */
export interface SettingsFormValues extends Omit<
  SessionSettings,
  'capacity' | 'fee' | 'visitorFee'
> {
  capacity: string;
  fee: string;
  visitorFee: string;
}

export const DEFAULT_SETTINGS: SessionSettings = {
  startTime: '19:00',
  endTime: '21:00',
  venue: '',
  courtCount: 2,
  capacity: null,
  fee: 0,
  visitorFee: null,
  notes: '',
  targetPoints: 21,
  hasDeuce: true,
};

const LAST_MINUTE_OF_DAY = 23 * 60 + 55;

export function convertToFormValues(settings: SessionSettings): SettingsFormValues {
  const { startTime, endTime, venue, courtCount, notes, targetPoints, hasDeuce } = settings;
  return {
    startTime,
    endTime,
    venue,
    courtCount,
    notes,
    targetPoints,
    hasDeuce,
    capacity: String(settings.capacity ?? ''),
    fee: settings.fee === 0 ? '' : String(settings.fee),
    visitorFee: String(settings.visitorFee ?? ''),
  };
}

export function convertToSettings(values: SettingsFormValues): SessionSettings {
  return {
    ...values,
    venue: values.venue.trim(),
    capacity: parseInteger(values.capacity),
    fee: parseInteger(values.fee) ?? 0,
    visitorFee: parseInteger(values.visitorFee),
  };
}

/** An edit sends only these, so that it does not undo another organiser's change to the rest. */
export function pickChanges<Values extends object>(before: Values, after: Values): Partial<Values> {
  const changes = Object.entries(after).filter(
    ([key, value]) => before[key as keyof Values] !== value,
  );
  return Object.fromEntries(changes) as Partial<Values>;
}

/** The end time that keeps the session's length when it starts at `newStartTime`. */
export function shiftEndTime(
  { startTime, endTime }: Pick<SessionSettings, 'startTime' | 'endTime'>,
  newStartTime: string,
): string {
  const duration = convertToMinutes(endTime) - convertToMinutes(startTime);
  if (duration <= 0) return endTime;
  const minutes = Math.min(convertToMinutes(newStartTime) + duration, LAST_MINUTE_OF_DAY);
  return convertToTime(minutes);
}
