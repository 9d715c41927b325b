import { Banner } from '@hanewa/mobile/components/ui/Banner';
import { Button } from '@hanewa/mobile/components/ui/Button';
import { Icon } from '@hanewa/mobile/components/ui/Icon';
import { ListCard } from '@hanewa/mobile/components/ui/ListCard';
import { ListRow } from '@hanewa/mobile/components/ui/ListRow';
import { SectionHeader } from '@hanewa/mobile/components/ui/SectionHeader';
import { layout, radius, spacing } from '@hanewa/mobile/constants/theme';
import { useTheme } from '@hanewa/mobile/hooks/useTheme';
import { Fragment, useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';

import type { FakeAdapters } from '../fakes/fakeAdapters';
import type { MenuAction } from './menuAction';
import { createMenuSections } from './menuSections';

interface DevMenuProps {
  adapters: FakeAdapters;
}

/** A handle in the left gutter that opens the test logins and the controls of the fakes. */
export function DevMenu({ adapters }: DevMenuProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: MenuAction): Promise<void> {
    setErrorMessage(null);
    try {
      await action.run();
      setIsOpen(false);
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <Pressable
        testID="dev-menu-handle"
        role="button"
        aria-label="Dev menu"
        hitSlop={{ right: spacing.md }}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.textSecondary }]}
      >
        <Icon name="developer" size="xs" color="page" />
      </Pressable>
      <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={() => setIsOpen(false)}>
        <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
          <Button label="Close the dev menu" variant="secondary" onPress={() => setIsOpen(false)} />
          {errorMessage !== null && <Banner tone="danger" icon="error" message={errorMessage} />}
          {createMenuSections(adapters).map(({ title, actions }) => (
            <Fragment key={title}>
              <SectionHeader title={title} />
              <ListCard>
                {actions.map((action) => (
                  <ListRow
                    key={action.title}
                    title={action.title}
                    subtitle={action.subtitle}
                    icon={action.icon}
                    onPress={() => void runAction(action)}
                  />
                ))}
              </ListCard>
            </Fragment>
          ))}
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: spacing.lg,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
  },
  content: {
    width: '100%',
    maxWidth: layout.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
});
