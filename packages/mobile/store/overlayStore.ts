import { create } from 'zustand';

interface OverlayState {
  /** The height of everything that the focused screen pins at its top, with the status bar. */
  headerHeight: number;
  /** In stacking order: the last sheet is on top. */
  openSheetIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({ headerHeight: 0, openSheetIds: [] }));

/** Lists `sheetId` as open until the returned function is called. */
export function registerOpenSheet(sheetId: string): () => void {
  useOverlayStore.setState(({ openSheetIds }) => ({ openSheetIds: [...openSheetIds, sheetId] }));
  return () =>
    useOverlayStore.setState(({ openSheetIds }) => ({
      openSheetIds: openSheetIds.filter((id) => id !== sheetId),
    }));
}
