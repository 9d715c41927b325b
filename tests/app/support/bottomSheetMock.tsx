import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** The library's own mock always renders its children, so a closed sheet would look open. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? (
    <Portal>
      <View testID="sheet">{children}</View>
    </Portal>
  ) : null;
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetBackdrop = View;
export const BottomSheetFlatList = FlatList;
export const BottomSheetScrollView = ScrollView;
export const useBottomSheetInternal = () => null;
