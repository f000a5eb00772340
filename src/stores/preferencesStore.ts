import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/lib/language';

type Preferences = {
  locationId: string | null;
  /** Null follows the device's language. */
  language: Language | null;
};

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ locationId: null, language: null }), {
    name: 'gatehouse.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // The app awaits `rehydrate` before its first screen.
    skipHydration: true,
  }),
);
