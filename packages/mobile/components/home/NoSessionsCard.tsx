import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOrganisedClubs } from '../../hooks/useOrganisedClubs';
import { NewSessionButton } from '../session/NewSessionButton';
import { Card } from '../ui/Card';
import { Illustration } from '../ui/Illustration';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function NoSessionsCard(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const canCreate = useOrganisedClubs().length > 0;

  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <Illustration name="calendar" width={96} />}
        <Column gap="xxs" style={styles.texts}>
          <Text variant="bodyBold">{t('home.empty.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t(canCreate ? 'home.empty.organiserMessage' : 'home.empty.memberMessage')}
          </Text>
        </Column>
      </Row>
      <NewSessionButton label={t('session.create')} />
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
