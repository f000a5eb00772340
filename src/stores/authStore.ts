import { create } from 'zustand';

type AuthState = {
  token: string | null;
  /** True when the server ended the last auth session, rather than the member. */
  hasExpired: boolean;
};

export const useAuthStore = create<AuthState>(() => ({ token: null, hasExpired: false }));
