import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PushPromptState {
  isDismissed: boolean;
  dismiss: () => void;
}

export const usePushPromptStore = create<PushPromptState>()(
  persist((set) => ({ isDismissed: false, dismiss: () => set({ isDismissed: true }) }), {
    name: 'hanewa.pushPrompt',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
