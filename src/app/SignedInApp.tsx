import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useMemo } from 'react';

import { getCurrentMemberOptions, listLocationsOptions } from '@/api';
import { useLiveUpdates } from '@/api/useLiveUpdates';
import { WorkspaceContext } from '@/features/workspace';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { ConnectingPage } from './(auth)/connecting/page';
import { LocationPickerPage } from './(auth)/location/page';
import { Routes } from './routes';

/** Loads the member and their locations, and shows the app once a location is chosen. */
export function SignedInApp({ token }: { token: string }): ReactElement {
  useLiveUpdates(token);
  const memberQuery = useQuery(getCurrentMemberOptions());
  const locationsQuery = useQuery(listLocationsOptions());
  const locationId = usePreferencesStore((state) => state.locationId);

  const member = memberQuery.data;
  const locations = locationsQuery.data?.items;
  const location =
    locations?.length === 1 ? locations[0] : locations?.find(({ id }) => id === locationId);
  const workspace = useMemo(
    () => member && locations && location && { member, locations, location },
    [member, locations, location],
  );

  // An only location counts as chosen, so that adding a second does not bring the picker back.
  const currentLocationId = location?.id;
  useEffect(() => {
    if (currentLocationId) usePreferencesStore.setState({ locationId: currentLocationId });
  }, [currentLocationId]);

  // The device keeps the language for the sign-in screen.
  const language = member?.language;
  useEffect(() => {
    if (language) usePreferencesStore.setState({ language });
  }, [language]);

  if (!member || !locations) {
    return <ConnectingPage hasFailed={memberQuery.isError || locationsQuery.isError} />;
  }
  if (!workspace) return <LocationPickerPage member={member} locations={locations} />;
  return (
    <WorkspaceContext value={workspace}>
      <Routes />
    </WorkspaceContext>
  );
}
