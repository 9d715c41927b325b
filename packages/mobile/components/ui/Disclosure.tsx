import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DisclosureProps {
  /** Defaults to "More options". */
  label?: string;
  initiallyExpanded?: boolean;
  /** Holds the content open, so that an error inside it is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function Disclosure({
  label,
  initiallyExpanded = false,
  hasError = false,
  children,
}: DisclosureProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="labelBold" color="primary">
          {label ?? t('common.moreOptions')}
        </Text>
        <Icon name={isExpanded ? 'collapse' : 'expand'} color="primary" />
      </Touchable>
      {/* Collapsed fields stay mounted, so that the form still validates them. */}
      <View style={isExpanded ? styles.content : styles.hidden}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: layout.touchTarget,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  hidden: { display: 'none' },
});
