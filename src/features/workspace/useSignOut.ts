import { useMutation } from '@tanstack/react-query';

import { signOutMutation } from '@/api';
import { useAuthStore } from '@/stores/authStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Deletes the local token immediately, even if the request that revokes it fails. */
export function useSignOut(): () => void {
  const { mutate } = useMutation(signOutMutation());
  return () => {
    mutate({ auth: useAuthStore.getState().token ?? undefined });
    usePreferencesStore.setState({ locationId: null });
    useAuthStore.setState({ token: null, hasExpired: false });
  };
}
