import { create } from 'zustand';

export interface Credentials {
  token: string;
  userId: string;
}

interface AuthState {
  credentials: Credentials | null;
}

export const useAuthStore = create<AuthState>(() => ({ credentials: null }));
