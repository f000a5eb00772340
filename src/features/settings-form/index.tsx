import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';

import { FormSkeleton } from '@/components';
import { QueryPage, useReload } from '@/features/data';
import { DetailScreen } from '@/features/shell';

export type SettingsFormProps<Settings> = { settings: Settings; onReload(): void };

type SettingsScreenProps<Settings> = {
  title: string;
  isOrganizationWide?: boolean;
  query: UseQueryResult<Settings, unknown>;
  Form: ComponentType<SettingsFormProps<Settings>>;
};

/** Loads one record into `Form`, which restarts from the current version on `onReload`. */
export function SettingsScreen<Settings>(props: SettingsScreenProps<Settings>): ReactElement {
  const { query, Form, ...screenProps } = props;
  const { key, reload } = useReload();
  return (
    <DetailScreen {...screenProps}>
      <QueryPage query={query} skeleton={<FormSkeleton />}>
        {(settings) => <Form key={key} settings={settings} onReload={reload} />}
      </QueryPage>
    </DetailScreen>
  );
}
