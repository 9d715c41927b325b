import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** A `Button` for a request that bypasses the write queue: disabled offline, under the reason. */
export function OnlineButton({ disabled, ...props }: ComponentProps<typeof Button>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && (
        <Text variant="captionBold" color="warning" align="center">
          {t('fees.needsConnection')}
        </Text>
      )}
      <Button {...props} disabled={disabled || !isOnline} />
    </>
  );
}
