import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../ui/ListRow';

/** Where a pending application stands, and what follows its approval. */
export function ApplicationSteps(): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <ListRow padded={false} icon="check" tone="success" title={t('visitors.steps.applied')} />
      <ListRow
        padded={false}
        icon="pending"
        tone="warning"
        title={t('visitors.state.pendingVisitor')}
        subtitle={t('visitors.stateDetail.pendingVisitor')}
      />
      <ListRow
        padded={false}
        icon="shuttle"
        tone="neutral"
        title={t('visitors.steps.approved')}
        subtitle={t('visitors.steps.approvedDetail')}
      />
    </View>
  );
}
