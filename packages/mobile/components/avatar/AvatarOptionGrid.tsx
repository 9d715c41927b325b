import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AvatarKeys } from '../../constants/artwork/avatar';
import { spacing } from '../../constants/theme';
import { AVATAR_OPTIONS, toggleOption, type AvatarCategory } from '../../utils/avatarOptions';
import { showToast } from '../../utils/toast';
import { AvatarOptionTile } from './AvatarOptionTile';

export interface AvatarOptionGridProps {
  value: AvatarKeys;
  onChange: (avatar: AvatarKeys) => void;
  category: AvatarCategory;
  isPro: boolean;
  /** Without it, a locked option explains itself in a toast. */
  onLockedPress?: () => void;
}

export function AvatarOptionGrid({
  value,
  onChange,
  category,
  isPro,
  onLockedPress,
}: AvatarOptionGridProps): ReactElement {
  const { t } = useTranslation();
  const handleLockedPress = onLockedPress ?? (() => showToast(t('avatar.lockedMessage'), 'info'));

  return (
    <View
      role={category === 'parts' ? 'group' : 'radiogroup'}
      aria-label={t(`avatar.categories.${category}`)}
      style={styles.grid}
    >
      {AVATAR_OPTIONS[category].map((option) => {
        const isLocked = option.isPro && !isPro;
        return (
          <AvatarOptionTile
            key={option.key}
            avatar={value}
            category={category}
            option={option}
            isLocked={isLocked}
            onPress={
              isLocked
                ? handleLockedPress
                : () => onChange(toggleOption(value, category, option.key))
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingTop: spacing.xs },
});
