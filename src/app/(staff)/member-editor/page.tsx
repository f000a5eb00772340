import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberOptions } from '@/api';
import { FormSkeleton } from '@/components';
import { QueryPage, useReload } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

import { MemberForm } from './components/MemberForm';

function ExistingMemberForm({ memberId }: { memberId: string }): ReactElement {
  const query = useQuery(getMemberOptions({ path: { member_id: memberId } }));
  const { key, reload } = useReload();
  return (
    <QueryPage query={query} skeleton={<FormSkeleton />}>
      {(member) => <MemberForm key={key} member={member} onReload={reload} />}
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
