import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'footer'> {
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
}

/** Calls `onClose` before the chosen action's `onPress`. */
export function ActionSheet({ actions, children, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.destructive ? 'danger' : 'primary'}
              disabled={action.disabled}
              hasChevron={false}
              padded={false}
              onPress={() => {
                sheet.onClose();
                action.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
