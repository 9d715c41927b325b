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

  return isPresented ? <View testID="sheet">{children}</View> : null;
}

export const BottomSheetModalProvider = ({ children }: { children: ReactNode }) => children;
export const BottomSheetBackdrop = View;
export const BottomSheetFlatList = FlatList;
export const BottomSheetScrollView = ScrollView;
export const useBottomSheetInternal = () => null;
