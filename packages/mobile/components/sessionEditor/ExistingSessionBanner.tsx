import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useLanguage } from '../../hooks/useLanguage';
import { useUpcomingSessions } from '../../hooks/useSessionLists';
import { formatDate } from '../../utils/formatDate';
import type { SettingsFormValues } from '../../utils/sessionForm';
import { Banner } from '../ui/Banner';

interface ExistingSessionBannerProps {
  clubId: string;
  dates: string[];
  control: Control<SettingsFormValues>;
}

/** Warns when one of `dates` already has an open session with the form's start time and venue. */
export function ExistingSessionBanner({
  clubId,
  dates,
  control,
}: ExistingSessionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisible();
  const language = useLanguage();
  const [startTime, venue] = useWatch({ control, name: ['startTime', 'venue'] });
  const existingSession = useUpcomingSessions().data?.find(
    (session) =>
      session.clubId === clubId &&
      session.status === 'open' &&
      dates.includes(session.date) &&
      session.startTime === startTime &&
      session.venue === venue.trim(),
  );
  // Pinned above the keyboard, the banner would leave no room for the focused field.
  if (!existingSession || isKeyboardVisible) return null;

  const date = formatDate(existingSession.date, language);
  return (
    <Banner
      tone="warning"
      icon="duplicate"
      message={t('session.editor.alreadyPublished', { date })}
    />
  );
}
