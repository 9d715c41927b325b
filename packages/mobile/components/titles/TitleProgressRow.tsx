import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { medals } from '../../constants/medals';
import { spacing } from '../../constants/theme';
import type { TitleEntry } from '../../utils/titles';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Medal } from './Medal';

interface TitleProgressRowProps {
  title: TitleEntry;
}

export function TitleProgressRow({ title }: TitleProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`titles.catalogue.${title.key}.name`);

  return (
    <Row gap="md" style={styles.row}>
      <Medal titleKey={title.key} size={44} isLocked />
      <Column gap="xs" style={styles.fill}>
        <Row>
          <Text variant="bodyBold" style={styles.fill}>
            {name}
          </Text>
          <Text variant="figureSmall" color="textSecondary">
            {`${title.value} / ${title.threshold}`}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {t(`titles.catalogue.${title.key}.condition`)}
        </Text>
        <ProgressBar
          progress={title.value / title.threshold}
          label={name}
          color={medals[title.key].color}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fill: { flex: 1 },
});
