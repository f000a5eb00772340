import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTillOptions } from '@/api';
import { FormSkeleton } from '@/components';
import { QueryPage, useReload } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useRecordLocation } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { TillForm } from './components/TillForm';

function ExistingTillForm({ tillId }: { tillId: string }): ReactElement {
  const query = useQuery({ ...getTillOptions({ path: { till_id: tillId } }), gcTime: 0 });
  const { key, reload } = useReload();
  useRecordLocation(query.data?.locationId);
  return (
    <QueryPage query={query} skeleton={<FormSkeleton />}>
      {(till) => <TillForm key={key} till={till} onReload={reload} />}
    </QueryPage>
  );
}

export function TillEditorPage({ route }: PageProps<'TillEditor'>): ReactElement {
  const { t } = useTranslation();
  const tillId = route.params?.tillId;
  return (
    <DetailScreen title={t(tillId ? 'tills.editor.title' : 'tills.editor.newTitle')}>
      {tillId ? <ExistingTillForm tillId={tillId} /> : <TillForm />}
    </DetailScreen>
  );
}
