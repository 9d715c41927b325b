import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdatePairingSettings } from '../../hooks/useBoardMutations';
import { ProLockSheet } from '../pro/ProLockSheet';
import { SelectSheet } from '../ui/SelectSheet';
import type { BoardSheetProps } from './BoardSheetProps';

const PRIORITIES = ['balanced', 'variety', 'similarLevel'] as const;

export function PrioritySheet({
  visible,
  onClose,
  sessionId,
  board,
}: BoardSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdatePairingSettings(sessionId);
  const options = PRIORITIES.map((value) => ({
    value,
    label: t(`board.priority.${value}.label`),
    description: t(`board.priority.${value}.description`),
  }));

  if (!board.hasOrganiserTools) {
    return (
      <ProLockSheet
        visible={visible}
        onClose={onClose}
        scope="club"
        icon="balance"
        title={t('board.priority.title')}
        description={t('board.priority.description')}
        benefits={options.map((option) => option.description)}
      />
    );
  }
  return (
    <SelectSheet
      visible={visible}
      onClose={onClose}
      title={t('board.priority.title')}
      subtitle={t('board.priority.description')}
      options={options}
      value={board.priority}
      onSelect={(priority) => updateSettings.mutate({ priority })}
    />
  );
}
