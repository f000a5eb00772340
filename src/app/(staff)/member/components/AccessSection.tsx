import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getMemberQueryKey,
  type MemberResponse,
  resendInvitationMutation,
  signOutMemberMutation,
  updateMemberMutation,
} from '@/api';
import { ConfirmSheet, ListRow, Section, showToast } from '@/components';
import { useWrite } from '@/features/data';
import { SetPinSheet } from '@/features/till';
import { useWorkspace } from '@/features/workspace';
import { useIsOnline } from '@/stores/connectionStore';

export function AccessSection({ member }: { member: MemberResponse }): ReactElement {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const isSelf = useWorkspace().member.id === member.id;
  const [openSheet, setOpenSheet] = useState<'pin' | 'signOut' | 'activation' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const path = { member_id: member.id };
  const name = member.displayName;
  const activation = member.active ? 'deactivate' : 'reactivate';

  function closeWithToast(message: string): void {
    closeSheet();
    showToast('success', message);
  }
  const invitation = useWrite(resendInvitationMutation(), {
    onSuccess: () => showToast('success', t('team.invitationSent', { email: member.email })),
  });
  const signOut = useWrite(signOutMemberMutation(), {
    onSuccess: () => closeWithToast(t('team.signOut.done')),
  });
  const update = useWrite(updateMemberMutation(), {
    updatedQueryKey: getMemberQueryKey({ path }),
    onSuccess: ({ active }) =>
      closeWithToast(t(`team.${active ? 'reactivate' : 'deactivate'}.done`)),
    onReload: closeSheet,
  });

  return (
    <Section title={t('team.access')}>
      {member.active && (
        <>
          <ListRow
            icon="hash"
            title={t(member.hasPin ? 'team.pin.reset' : 'team.pin.set')}
            subtitle={t('team.pin.hint')}
            disabled={isOffline}
            onPress={() => setOpenSheet('pin')}
          />
          {member.deviceCount === 0 && (
            <ListRow
              icon="send"
              title={t('team.resendInvitation')}
              trailing={null}
              disabled={isOffline || invitation.isPending}
              onPress={() => invitation.submit({ path })}
            />
          )}
          <ListRow
            icon="log-out"
            title={t('team.signOut.action')}
            subtitle={t('team.deviceCount', { count: member.deviceCount })}
            disabled={isOffline}
            onPress={() => setOpenSheet('signOut')}
          />
        </>
      )}
      {!isSelf && (
        <ListRow
          icon={member.active ? 'user-x' : 'user-check'}
          title={t(`team.${activation}.action`)}
          isDestructive={member.active}
          disabled={isOffline}
          onPress={() => setOpenSheet('activation')}
        />
      )}
      {openSheet === 'pin' && (
        <SetPinSheet memberId={member.id} displayName={name} onClose={closeSheet} />
      )}
      {openSheet === 'signOut' && (
        <ConfirmSheet
          title={t('team.signOut.title', { name })}
          message={t(isSelf ? 'team.signOut.ownMessage' : 'team.signOut.message')}
          confirmLabel={t('team.signOut.action')}
          isDestructive
          isBusy={signOut.isPending}
          onConfirm={() => signOut.submit({ path })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'activation' && (
        <ConfirmSheet
          title={t(`team.${activation}.title`, { name })}
          message={t(`team.${activation}.message`)}
          confirmLabel={t(`team.${activation}.action`)}
          isDestructive={member.active}
          isBusy={update.isPending}
          onConfirm={() =>
            update.submit({ path, body: { version: member.version, active: !member.active } })
          }
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
