import { createContext } from 'react';
import type { View } from 'react-native';

export interface SwapControls {
  selectedId: string | null;
  /** Chips that are hidden while their copies travel. */
  hiddenIds: string[];
  selectPlayer: (membershipId: string) => void;
  registerChip: (membershipId: string, view: View | null) => void;
}

/** Null where the line-up cannot be edited. */
export const SwapContext = createContext<SwapControls | null>(null);
