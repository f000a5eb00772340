import { useMutation } from '@tanstack/react-query';

import { signOutMutation } from '@/api';
import { useAuthStore } from '@/stores/authStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** The device forgets its token at once, even if the server cannot be told to revoke it. */
export function useSignOut(): () => void {
  const { mutate } = useMutation(signOutMutation());
  return () => {
    mutate({ auth: useAuthStore.getState().token ?? undefined });
    usePreferencesStore.setState({ locationId: null });
    useAuthStore.setState({ token: null, hasExpired: false });
  };
}
