import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrefectureName } from '../../hooks/usePrefectureName';
import { groupByRegion, searchPrefectures } from '../../utils/prefectures';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface PrefectureSheetProps {
  visible: boolean;
  value: string | null;
  onSelect: (prefecture: string) => void;
  onClose: () => void;
}

export function PrefectureSheet({
  visible,
  value,
  onSelect,
  onClose,
}: PrefectureSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectPrefecture(prefecture: string): void {
    onSelect(prefecture);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('discovery.prefecture.choose')}>
      <PrefectureSearch value={value} onSelect={selectPrefecture} />
    </Sheet>
  );
}

/** Holds the text inside the sheet's portal: a value that arrives a render late breaks kana conversion. */
function PrefectureSearch({
  value,
  onSelect,
}: Pick<PrefectureSheetProps, 'value' | 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const getPrefectureName = usePrefectureName();
  const [text, setText] = useState('');
  const matches = searchPrefectures(text);

  function selectOnlyMatch(): void {
    const [match] = matches;
    if (match && matches.length === 1) onSelect(match.key);
  }

  return (
    <>
      <TextField
        label={t('discovery.prefecture.name')}
        placeholder={t('discovery.prefecture.placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectOnlyMatch}
        error={matches.length === 0 ? t('discovery.prefecture.notFound') : undefined}
        autoCorrect={false}
        returnKeyType="search"
      />
      {groupByRegion(matches).map(({ region, entries }) => (
        <Column key={region} gap="xs">
          <Text role="heading" variant="captionBold" color="textSecondary">
            {t(`discovery.regions.${region}`)}
          </Text>
          <Row wrap>
            {entries.map(({ key }) => (
              <Chip
                key={key}
                label={getPrefectureName(key)}
                selected={key === value}
                onPress={() => onSelect(key)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </>
  );
}
