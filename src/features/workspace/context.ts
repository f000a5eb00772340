import { createContext, useContext, useEffect } from 'react';

import type { CurrentMember, LocationResponse, Permission } from '@/api';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Who is acting, and at which location. */
export type Workspace = {
  member: CurrentMember;
  location: LocationResponse;
  locations: LocationResponse[];
};

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a WorkspaceContext provider');
  return workspace;
}

export function useHasPermission(permission: Permission): boolean {
  return useWorkspace().member.permissions.includes(permission);
}

export function selectLocation(locationId: string): void {
  usePreferencesStore.setState({ locationId });
}

/** Switches to the location of a record that was opened by a link, unless it is archived. */
export function useRecordLocation(locationId: string | undefined): void {
  const selectableId = useWorkspace().locations.find(({ id }) => id === locationId)?.id;
  useEffect(() => {
    if (selectableId) selectLocation(selectableId);
  }, [selectableId]);
}
