import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useAdapters } from '../contexts/AdaptersContext';
import { showErrorToast } from '../utils/toast';

interface ImageSharing {
  /** Attach it to a `View` with `collapsable={false}`, or Android may flatten that view away. */
  imageRef: RefObject<View | null>;
  shareImage: () => void;
  isSharing: boolean;
}

/** Captures a view as the PNG file `fileName`, and opens the share sheet with it. */
export function useShareImage(fileName: string): ImageSharing {
  const { sharing } = useAdapters();
  const imageRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const uri = await captureRef(imageRef, { format: 'png' });
      await sharing.shareFile({ fileName, type: 'png', uri });
    },
    onError: showErrorToast,
  });

  return { imageRef, shareImage: () => mutate(), isSharing: isPending };
}
