import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplateEditorScreen } from '../../../../components/template/TemplateEditorScreen';

export default function EditTemplateRoute(): ReactElement {
  const { clubId, templateId } = useLocalSearchParams<{ clubId: string; templateId: string }>();
  return <TemplateEditorScreen clubId={clubId} templateId={templateId} />;
}
