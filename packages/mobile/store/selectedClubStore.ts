import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SelectedClubState {
  clubId: string | null;
  selectClub: (clubId: string) => void;
}

export const useSelectedClubStore = create<SelectedClubState>()(
  persist((set) => ({ clubId: null, selectClub: (clubId) => set({ clubId }) }), {
    name: 'hanewa.selectedClub',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
