import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TillStaff, unlockTillMutation } from '@/api';
import { getProblem } from '@/api/errors';
import { Column, PinKeypad, Text } from '@/components';
import { useWrite } from '@/features/data';
import { describePinError, StaffPicker } from '@/features/till';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { playHapticFeedback } from '@/services/haptics';
import { useIsOnline } from '@/stores/connectionStore';
import { unlockDevice } from '@/stores/tillStore';

type UnlockFormProps = {
  tillId: string;
  staff: TillStaff;
  /** When `staff` was loaded, which is when its lockouts were measured. */
  loadedAt: number;
};

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function UnlockForm({ tillId, staff, loadedAt }: UnlockFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const members = staff.items;
  const [memberId, setMemberId] = useState(members.length === 1 ? members[0]?.id : undefined);
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string>();
  const write = useWrite(unlockTillMutation(), {
    onSuccess: unlockDevice,
    onError: (failure) => {
      playHapticFeedback('error');
      setPin('');
      // A lockout is shown by the countdown, once the staff has been refetched.
      const isLockout = Boolean(getProblem(failure)?.values.retryAfterSeconds);
      setError(isLockout ? undefined : describePinError(failure));
      return true;
    },
  });

  const member = members.find(({ id }) => id === memberId);
  const elapsedSeconds = Math.max(useCurrentTime(1000).getTime() - loadedAt, 0) / 1000;
  const lockouts = (member ? [member] : members).map(({ lockoutSeconds }) => lockoutSeconds);
  const remainingSeconds = Math.ceil(Math.min(...lockouts) - elapsedSeconds);

  function getBlockingReason(): string | undefined {
    if (!isOnline) return t('pin.pad.offline');
    if (member && !member.hasPin) return t('pin.pad.noPin');
    if (remainingSeconds <= 0) return undefined;
    return t('pin.pad.lockout', { time: formatCountdown(remainingSeconds) });
  }

  if (members.length === 0) {
    return (
      <Text color="onDarkSecondary" centered>
        {t('pin.lock.noStaff')}
      </Text>
    );
  }
  const blockingReason = getBlockingReason();
  return (
    <Column gap="lg">
      <Text color="onDarkSecondary" centered>
        {t('pin.pad.hint')}
      </Text>
      <StaffPicker
        members={members}
        selectedId={memberId}
        isDark
        onSelect={(id) => {
          setMemberId(id);
          setPin('');
          setError(undefined);
        }}
      />
      <PinKeypad
        variant="dark"
        value={pin}
        onChange={setPin}
        onSubmit={() =>
          memberId && write.submit({ path: { till_id: tillId }, body: { memberId, pin } })
        }
        submitLabel={t('pin.pad.unlock')}
        error={blockingReason ?? error}
        disabled={!member || blockingReason !== undefined}
        isBusy={write.isPending}
      />
    </Column>
  );
}
