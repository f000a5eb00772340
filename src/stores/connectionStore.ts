import { create } from 'zustand';

type ConnectionState = {
  /** A Wi-Fi, mobile or wired link exists. Internet access is irrelevant. */
  hasNetwork: boolean;
  isServerReachable: boolean;
};

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectionState): boolean {
  return state.hasNetwork && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}
