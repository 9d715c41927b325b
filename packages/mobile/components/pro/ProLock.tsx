import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';
import { ProOffer, type ProOfferProps } from './ProOffer';

interface ProLockProps extends ProOfferProps {
  /** A sample of the feature, shown inert under the offer. */
  children?: ReactNode;
}

export function ProLock({ children, ...offer }: ProLockProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Column>
      <Card>
        <ProOffer {...offer} />
      </Card>
      {children ? (
        <Column aria-hidden style={styles.sample}>
          <SectionHeader title={t('pro.lock.sample')} />
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  sample: { pointerEvents: 'none' },
});
