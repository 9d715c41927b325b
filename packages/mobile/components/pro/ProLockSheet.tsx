import type { ReactElement } from 'react';

import { Sheet } from '../ui/Sheet';
import { ProOffer, type ProOfferProps } from './ProOffer';

interface ProLockSheetProps extends Omit<ProOfferProps, 'onNavigate'> {
  visible: boolean;
  onClose: () => void;
}

export function ProLockSheet({ visible, onClose, ...offer }: ProLockSheetProps): ReactElement {
  return (
    <Sheet visible={visible} onClose={onClose}>
      <ProOffer {...offer} onNavigate={onClose} />
    </Sheet>
  );
}
