import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import type { Schemas } from '../../services/api/types';
import { Banner } from '../ui/Banner';
import { Pill } from '../ui/Pill';

interface ApplicationStateProps {
  state: Schemas['ReplyState'];
}

const APPEARANCES: Record<Schemas['ReplyState'], { tone: Tone; icon: IconName }> = {
  pendingVisitor: { tone: 'warning', icon: 'pending' },
  rejected: { tone: 'neutral', icon: 'absent' },
  attending: { tone: 'success', icon: 'attending' },
  waitlisted: { tone: 'violet', icon: 'waitlisted' },
  undecided: { tone: 'warning', icon: 'undecided' },
  absent: { tone: 'neutral', icon: 'absent' },
};

export function ApplicationStatePill({ state }: ApplicationStateProps): ReactElement {
  const { t } = useTranslation();
  return <Pill {...APPEARANCES[state]} label={t(`visitors.state.${state}`)} />;
}

export function ApplicationStateBanner({ state }: ApplicationStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      {...APPEARANCES[state]}
      message={t(`visitors.state.${state}`)}
      detail={t(`visitors.stateDetail.${state}`)}
    />
  );
}
