import { create } from 'zustand';

interface OverlayState {
  /** The height of everything that the focused screen pins at its top, with the status bar. */
  headerHeight: number;
  openSheetCount: number;
}

export const useOverlayStore = create<OverlayState>(() => ({ headerHeight: 0, openSheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  const addToCount = (delta: number): void =>
    useOverlayStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + delta }));
  addToCount(1);
  return () => addToCount(-1);
}
