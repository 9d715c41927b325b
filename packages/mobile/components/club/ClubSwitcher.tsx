import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing } from '../../constants/theme';
import type { Club } from '../../hooks/useClubs';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { SelectSheet } from '../ui/SelectSheet';
import type { SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ClubSwitcherProps {
  clubs: readonly Club[];
  club: Club;
  onSelect: (clubId: string) => void;
  /** `title` stands in for a tab's title; `onPrimary` is the pill on the teal background. */
  variant?: 'title' | 'pill' | 'onPrimary';
  /** Actions under the list of clubs. They keep the switcher active with a single club. */
  renderFooter?: (closeSheet: () => void) => SheetProps['footer'];
}

export function ClubSwitcher({
  clubs,
  club,
  onSelect,
  variant = 'pill',
  renderFooter,
}: ClubSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const isSwitchable = clubs.length > 1 || renderFooter !== undefined;
  const isTitle = variant === 'title';
  const color = variant === 'onPrimary' ? 'onHero' : 'text';
  const backgroundColor = colors[variant === 'onPrimary' ? 'heroInset' : 'track'];

  const label = (
    <View style={[styles.label, !isTitle && [styles.pill, { backgroundColor }]]}>
      <Text
        variant={isTitle ? 'title' : 'captionBold'}
        color={color}
        numberOfLines={1}
        style={styles.name}
      >
        {club.name}
      </Text>
      {isSwitchable && <Icon name="expand" size={isTitle ? 'lg' : 'sm'} color={color} />}
    </View>
  );

  if (!isSwitchable) return label;
  return (
    <>
      <Touchable
        aria-label={t('club.switcher.label', { name: club.name })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        {label}
      </Touchable>
      <SelectSheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title={t('club.switcher.title')}
        options={clubs.map(({ id, name, role, memberCount }) => ({
          value: id,
          label: name,
          description: `${t(`club.roles.${role}`)} · ${t('club.memberCount', { count: memberCount })}`,
        }))}
        value={club.id}
        onSelect={onSelect}
        footer={renderFooter?.(closeSheet)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minHeight: layout.touchTarget,
  },
  label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.full },
  name: { flexShrink: 1 },
});
