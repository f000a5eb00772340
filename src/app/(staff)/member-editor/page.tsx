import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberOptions } from '@/api';
import { FormSkeleton } from '@/components';
import { QueryPage } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

import { MemberForm } from './components/MemberForm';

function ExistingMemberForm({ memberId }: { memberId: string }): ReactElement {
  const query = useQuery(getMemberOptions({ path: { member_id: memberId } }));
  const [formKey, resetForm] = useReducer((key: number) => key + 1, 0);
  return (
    <QueryPage query={query} skeleton={<FormSkeleton />}>
      {(member) => <MemberForm key={formKey} member={member} onReload={resetForm} />}
    </QueryPage>
  );
}

export function MemberEditorPage({ route }: PageProps<'MemberEditor'>): ReactElement {
  const { t } = useTranslation();
  const memberId = route.params?.memberId;
  return (
    <DetailScreen isOrganizationWide title={t(memberId ? 'team.editTitle' : 'team.inviteTitle')}>
      {memberId ? <ExistingMemberForm memberId={memberId} /> : <MemberForm />}
    </DetailScreen>
  );
}
