import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListCardProps {
  children: ReactNode;
}

/** A card of rows with a divider between each two children. */
export function ListCard({ children }: ListCardProps): ReactElement {
  return (
    <Card padded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list, drawn so that consecutive rows look like one `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
