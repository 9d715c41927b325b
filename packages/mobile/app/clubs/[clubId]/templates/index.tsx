import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplatesScreen } from '../../../../components/template/TemplatesScreen';

export default function TemplatesRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return <TemplatesScreen clubId={clubId} />;
}
