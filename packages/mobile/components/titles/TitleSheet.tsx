import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TitleKey } from '../../constants/medals';
import { useLanguage } from '../../hooks/useLanguage';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useMe } from '../../hooks/useMe';
import { useSetDisplayedTitle } from '../../hooks/useTitles';
import { formatDate } from '../../utils/formatDate';
import type { TitleEntry } from '../../utils/titles';
import { showErrorToast, showToast } from '../../utils/toast';
import { ProLock } from '../pro/ProLock';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Medal } from './Medal';

interface TitleSheetProps {
  /** Null closes the sheet. */
  selectedTitle: TitleEntry | null;
  displayedTitleKey: string | null;
  /** Offers to show the title beside the user's name. */
  isOwn: boolean;
  onClose: () => void;
}

export function TitleSheet({
  selectedTitle,
  displayedTitleKey,
  isOwn,
  onClose,
}: TitleSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = useLastDefined(selectedTitle);
  const isPro = useMe().data?.isPro === true;
  const setDisplayedTitle = useSetDisplayedTitle();
  const isDisplayed = title?.key === displayedTitleKey;

  function toggleDisplay(key: TitleKey): void {
    const name = t(`titles.catalogue.${key}.name`);
    setDisplayedTitle.mutate(isDisplayed ? null : key, {
      onSuccess: () => {
        onClose();
        showToast(isDisplayed ? t('common.saved') : t('titles.displayedToast', { name }));
      },
      onError: showErrorToast,
    });
  }

  return (
    <Sheet visible={selectedTitle !== null} onClose={onClose}>
      {title && (
        <Column gap="xl">
          <Column align="center" gap="sm">
            <Medal titleKey={title.key} size={104} />
            <Text role="heading" variant="title" align="center">
              {t(`titles.catalogue.${title.key}.name`)}
            </Text>
            <Text align="center">{t(`titles.catalogue.${title.key}.condition`)}</Text>
            {title.earnedAt && (
              <Text variant="caption" color="textSecondary">
                {t('titles.earnedOn', { date: formatDate(title.earnedAt, language, 'full') })}
              </Text>
            )}
          </Column>
          {isOwn && isPro && (
            <Button
              label={t(isDisplayed ? 'titles.stopDisplaying' : 'titles.display')}
              variant={isDisplayed ? 'secondary' : 'filled'}
              loading={setDisplayedTitle.isPending}
              onPress={() => toggleDisplay(title.key)}
            />
          )}
          {isOwn && !isPro && (
            <ProLock
              title={t('titles.lockTitle')}
              description={t('titles.lockDescription')}
              icon="medal"
              onNavigate={onClose}
            />
          )}
        </Column>
      )}
    </Sheet>
  );
}
