import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplateEditorScreen } from '../../../../components/template/TemplateEditorScreen';

export default function NewTemplateRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return <TemplateEditorScreen clubId={clubId} />;
}
