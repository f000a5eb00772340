import Feather from '@expo/vector-icons/Feather';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { configureClient } from '@/api/client';
import { applyLanguage } from '@/locales';
import type { Services } from '@/services/types';
import { useAuthStore } from '@/stores/authStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { lockIfIdle, selectTill, useTillStore } from '@/stores/tillStore';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Feather.font,
};

void preventAutoHideAsync();

async function restoreState({ apiUrl, tokenStorage }: Services): Promise<void> {
  configureClient(apiUrl);
  // None of these is worth a blank screen: the app falls back to sign-in and the system font.
  await Promise.allSettled([
    loadAsync(FONTS),
    usePreferencesStore.persist.rehydrate(),
    useTillStore.persist.rehydrate(),
    tokenStorage.loadToken().then((token) => useAuthStore.setState({ token })),
  ]);
  if (useAuthStore.getState().token) lockIfIdle();
  else selectTill(null);
  applyLanguage(usePreferencesStore.getState().language);
}

/** Restores fonts, preferences and the token behind the splash screen. Returns true when done. */
export function useStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void restoreState(services).then(() => {
      setIsReady(true);
      return hideAsync();
    });
  }, [services]);

  useEffect(() => usePreferencesStore.subscribe(({ language }) => applyLanguage(language)), []);

  // The next member to sign in starts at no till, and unlocked.
  useEffect(() => {
    if (isReady) return useAuthStore.subscribe(({ token }) => token === null && selectTill(null));
  }, [isReady]);

  useEffect(() => {
    if (!isReady) return;
    const { tokenStorage } = services;
    return useAuthStore.subscribe(
      ({ token }) => void (token ? tokenStorage.saveToken(token) : tokenStorage.deleteToken()),
    );
  }, [isReady, services]);

  return isReady;
}
