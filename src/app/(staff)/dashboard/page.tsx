import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { getDashboardOptions, listLocationsOptions } from '@/api';
import { Card, ScrollPage, SegmentedControl } from '@/components';
import { QueryView, useRefresh } from '@/features/data';
import { type Period, PeriodFields } from '@/features/period';
import { SectionScreen } from '@/features/shell';
import { useHasPermission, useToday, useWorkspace } from '@/features/workspace';

import { DashboardCharts } from './components/DashboardCharts';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { KeyFigureTiles } from './components/KeyFigureTiles';
import { getPresetPeriod, type Preset } from './periods';

const TABS = ['today', 'week', 'month', 'custom'] as const;

type Selection = { isNetwork: boolean; tab: (typeof TABS)[number]; customPeriod: Period | null };

// A store, because a screen's own state resets when the location changes.
const useDashboardStore = create<Selection>(() => ({
  isNetwork: true,
  tab: 'week',
  customPeriod: null,
}));

export function DashboardPage(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { location, locations } = useWorkspace();
  const hasNetworkPermission = useHasPermission('dashboard.view_network');
  // The network's figures include archived locations, which the workspace omits.
  const { data: networkLocations } = useQuery({
    ...listLocationsOptions({ query: { includeArchived: true } }),
    enabled: hasNetworkPermission && locations.length === 1,
  });
  const locationCount = Math.max(locations.length, networkLocations?.items.length ?? 0);
  const canViewNetwork = hasNetworkPermission && locationCount > 1;
  const isNetwork = useDashboardStore((state) => state.isNetwork) && canViewNetwork;
  const tab = useDashboardStore((state) => state.tab);
  const setTab = (value: Preset | 'custom'): void => useDashboardStore.setState({ tab: value });
  const customPeriod = useDashboardStore((state) => state.customPeriod) ?? {
    from: `${today.slice(0, 7)}-01`,
    to: today,
  };
  const period = tab === 'custom' ? customPeriod : getPresetPeriod(tab, today);
  const query = useQuery({
    ...getDashboardOptions({
      query: { ...period, locationId: isNetwork ? undefined : location.id },
    }),
    placeholderData: keepPreviousData,
    // Too costly to refetch on every sale, so it has no live updates.
    refetchInterval: 30_000,
  });

  return (
    <SectionScreen
      title={t('shell.sections.Dashboard')}
      scope={
        canViewNetwork
          ? { isNetwork, onChange: (value) => useDashboardStore.setState({ isNetwork: value }) }
          : undefined
      }
    >
      <ScrollPage isWide onRefresh={useRefresh()}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`dashboard.periods.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'custom' && (
          <Card>
            <PeriodFields
              period={customPeriod}
              onChange={(value) => useDashboardStore.setState({ customPeriod: value })}
            />
          </Card>
        )}
        <QueryView query={query} skeleton={<DashboardSkeleton />}>
          {(dashboard) => (
            <>
              <KeyFigureTiles dashboard={dashboard} />
              <DashboardCharts
                dashboard={dashboard}
                onShowMonth={tab === 'month' ? undefined : () => setTab('month')}
              />
            </>
          )}
        </QueryView>
      </ScrollPage>
    </SectionScreen>
  );
}
