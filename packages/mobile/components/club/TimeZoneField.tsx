import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../ui/PickerField';
import { SelectSheet } from '../ui/SelectSheet';

interface TimeZoneFieldProps {
  /** An IANA name. */
  value: string;
  onChange: (timeZone: string) => void;
  error?: string;
}

/** Hermes cannot enumerate time zones. The device's own zone covers the regions missing here. */
const NAMED_TIME_ZONES = [
  'Asia/Tokyo',
  'Asia/Seoul',
  'Asia/Shanghai',
  'Asia/Hong_Kong',
  'Asia/Taipei',
  'Asia/Manila',
  'Asia/Singapore',
  'Asia/Bangkok',
  'Asia/Jakarta',
  'Asia/Kolkata',
  'Australia/Sydney',
  'Pacific/Auckland',
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Chicago',
  'America/Los_Angeles',
  'Pacific/Honolulu',
] as const;

export function TimeZoneField({ value, onChange, error }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [initialValue] = useState(value);
  const deviceTimeZone = getCalendars()[0].timeZone;
  const timeZones = new Set([initialValue, deviceTimeZone ?? initialValue, ...NAMED_TIME_ZONES]);

  function getTimeZoneName(timeZone: string): string {
    const namedTimeZone = NAMED_TIME_ZONES.find((candidate) => candidate === timeZone);
    return namedTimeZone ? t(`club.timeZone.names.${namedTimeZone}`) : timeZone;
  }

  return (
    <>
      <PickerField
        label={t('club.timeZone.label')}
        hint={t('club.timeZone.hint')}
        icon="time"
        value={getTimeZoneName(value)}
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <SelectSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('club.timeZone.label')}
        subtitle={t('club.timeZone.question')}
        options={Array.from(timeZones, (timeZone) => ({
          value: timeZone,
          label: getTimeZoneName(timeZone),
          description: timeZone === deviceTimeZone ? t('club.timeZone.device') : undefined,
        }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
