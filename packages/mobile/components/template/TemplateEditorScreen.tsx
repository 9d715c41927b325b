import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '../sessionEditor/EditorLoader';
import { TemplateForm } from './TemplateForm';

interface TemplateEditorScreenProps {
  clubId: string;
  /** Undefined for a new template, which starts from the club's latest session. */
  templateId?: string;
}

export function TemplateEditorScreen({
  clubId,
  templateId,
}: TemplateEditorScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EditorLoader
      clubId={clubId}
      title={t(templateId ? 'template.edit' : 'template.create')}
      hasDates={false}
    >
      {({ club, templates, latestSettings }) => {
        const template = templates.find(({ id }) => id === templateId);
        if (templateId && !template) return <Redirect href={`/clubs/${clubId}/templates`} />;
        return (
          <TemplateForm
            club={club}
            template={template}
            initialSettings={template?.settings ?? latestSettings}
          />
        );
      }}
    </EditorLoader>
  );
}
