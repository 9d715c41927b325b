import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  disabled?: boolean;
}

interface SelectSheetProps<Value> extends SheetProps {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

/** Calls `onClose` before `onSelect`. */
export function SelectSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  children,
  ...sheet
}: SelectSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            disabled={option.disabled}
            checked={option.value === value}
            padded={false}
            onPress={() => {
              sheet.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
