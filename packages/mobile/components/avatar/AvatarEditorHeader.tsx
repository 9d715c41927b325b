import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import {
  AVATAR_CATEGORIES,
  createRandomAvatar,
  type AvatarCategory,
} from '../../utils/avatarOptions';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { Avatar } from './Avatar';
import type { AvatarOptionGridProps } from './AvatarOptionGrid';

interface AvatarEditorHeaderProps extends Omit<AvatarOptionGridProps, 'onLockedPress'> {
  onCategoryChange: (category: AvatarCategory) => void;
}

const MAX_PREVIEW_SIZE = 160;
const PREVIEW_TO_WINDOW_HEIGHT_RATIO = 0.2;

/** The live preview, its shuffle button and the category tabs. */
export function AvatarEditorHeader({
  value,
  onChange,
  isPro,
  category,
  onCategoryChange,
}: AvatarEditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const previewSize = Math.min(
    MAX_PREVIEW_SIZE,
    Math.round(height * PREVIEW_TO_WINDOW_HEIGHT_RATIO),
  );

  // A shuffle restyles the person but keeps their skin tone.
  const shuffleAvatar = (): void => onChange({ ...createRandomAvatar(isPro), skin: value.skin });

  return (
    <Column gap="lg">
      <View style={styles.preview}>
        <Avatar avatar={value} displayName="" size={previewSize} ringColor={colors.card} />
        <View style={styles.shuffle}>
          <IconButton
            icon="shuffle"
            label={t('avatar.shuffle')}
            color="onFill"
            background="primary"
            onPress={shuffleAvatar}
          />
        </View>
      </View>
      <SegmentedControl
        label={t('avatar.categoryLabel')}
        role="tab"
        options={AVATAR_CATEGORIES.map((key) => ({
          value: key,
          label: t(`avatar.categories.${key}`),
        }))}
        value={category}
        onChange={onCategoryChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center' },
  shuffle: { position: 'absolute', right: 0, bottom: 0 },
});
