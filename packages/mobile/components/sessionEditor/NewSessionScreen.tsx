import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isIsoDate } from '../../utils/calendar';
import type { SessionSettings } from '../../utils/sessionForm';
import { EditorLoader } from './EditorLoader';
import { NewSessionForm } from './NewSessionForm';

interface NewSessionScreenProps {
  clubId: string;
  date?: string;
  templateId?: string;
  /** Overrides the settings of the club's latest session. */
  settings?: SessionSettings;
}

export function NewSessionScreen({
  clubId,
  date,
  templateId,
  settings,
}: NewSessionScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EditorLoader clubId={clubId} title={t('session.create')}>
      {({ club, templates, latestSettings, recentVenues }) => {
        const usableTemplates = templates.filter(({ isLocked }) => !isLocked);
        const template = usableTemplates.find(({ id }) => id === templateId);
        return (
          <NewSessionForm
            club={club}
            templates={usableTemplates}
            recentVenues={recentVenues}
            initialDates={date && isIsoDate(date) ? [date] : []}
            initialSettings={settings ?? template?.settings ?? latestSettings}
          />
        );
      }}
    </EditorLoader>
  );
}
