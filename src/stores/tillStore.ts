import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const IDLE_TIMEOUT_MS = 10 * 60_000;
/** Every change is written to storage, so activity is recorded no more often than this. */
const ACTIVITY_RESOLUTION_MS = 2000;

type TillState = {
  /** The till that this device works at. */
  tillId: string | null;
  /** The PIN pad covers the app. It then has the server lock the device's token. */
  isLocked: boolean;
  /** False while none of the till's staff has a PIN, because nobody could unlock it. */
  locksWhenIdle: boolean;
  lastActivityAt: number | null;
  /** True once a PIN has unlocked the device since the app started. */
  wasUnlocked: boolean;
};

const INITIAL_STATE: TillState = {
  tillId: null,
  isLocked: false,
  locksWhenIdle: false,
  lastActivityAt: null,
  wasUnlocked: false,
};

export const useTillStore = create<TillState>()(
  persist(() => INITIAL_STATE, {
    name: 'gatehouse.till',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (state) => ({ ...state, wasUnlocked: false }),
    // The app awaits `rehydrate` before its first screen.
    skipHydration: true,
  }),
);

export function selectTill(tillId: string | null): void {
  useTillStore.setState({ ...INITIAL_STATE, tillId, lastActivityAt: Date.now() });
}

export function lockDevice(tillId: string): void {
  useTillStore.setState({ tillId, isLocked: true });
}

export function unlockDevice(): void {
  useTillStore.setState({ isLocked: false, wasUnlocked: true, lastActivityAt: Date.now() });
}

export function lockIfIdle(): void {
  const { tillId, isLocked, locksWhenIdle, lastActivityAt } = useTillStore.getState();
  if (!tillId || isLocked || !locksWhenIdle || lastActivityAt === null) return;
  if (Date.now() - lastActivityAt >= IDLE_TIMEOUT_MS) lockDevice(tillId);
}

export function recordActivity(): void {
  // Timers stop while the device sleeps, so the first touch must not renew an expired timeout.
  lockIfIdle();
  const { tillId, lastActivityAt } = useTillStore.getState();
  if (tillId && Math.abs(Date.now() - (lastActivityAt ?? 0)) >= ACTIVITY_RESOLUTION_MS) {
    useTillStore.setState({ lastActivityAt: Date.now() });
  }
}
