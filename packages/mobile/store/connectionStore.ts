import { create } from 'zustand';

interface ConnectionState {
  /** Whether the device has a network at all. */
  isOnline: boolean;
  /** Whether the latest request got a response from the server. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOnline: true,
  isServerReachable: true,
}));
