import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setMemberPinMutation } from '@/api';
import { describeError } from '@/api/errors';
import { PinKeypad, Sheet, showToast, Text } from '@/components';
import { useWrite } from '@/features/data';
import { useWorkspace } from '@/features/workspace';
import { useIsOnline } from '@/stores/connectionStore';

type SetPinSheetProps = {
  memberId: string;
  displayName: string;
  onClose(): void;
  onSaved?(): void;
};

function SetPinForm({ memberId, onClose, onSaved }: SetPinSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [pin, setPin] = useState('');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const write = useWrite(setMemberPinMutation(), {
    onSuccess: () => {
      showToast('success', t('pin.saved'));
      onClose();
      onSaved?.();
    },
    onError: (failure) => {
      setError(describeError(failure));
      return true;
    },
  });

  function submitPin(): void {
    if (pin === firstPin) return write.submit({ path: { member_id: memberId }, body: { pin } });
    setError(firstPin === null ? undefined : t('pin.mismatch'));
    setFirstPin(firstPin === null ? pin : null);
    setPin('');
  }

  return (
    <>
      <Text centered>{t(firstPin === null ? 'pin.choose' : 'pin.repeat')}</Text>
      <PinKeypad
        value={pin}
        onChange={setPin}
        onSubmit={submitPin}
        submitLabel={t(firstPin === null ? 'common.continue' : 'common.save')}
        error={isOnline ? error : t('network.offlineTitle')}
        disabled={!isOnline}
        isBusy={write.isPending}
      />
    </>
  );
}

/** Asks for a new PIN twice, and saves it. */
export function SetPinSheet(props: SetPinSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOwnPin = useWorkspace().member.id === props.memberId;
  return (
    <Sheet
      title={isOwnPin ? t('pin.own.title') : t('pin.titleFor', { name: props.displayName })}
      onClose={props.onClose}
    >
      <SetPinForm {...props} />
    </Sheet>
  );
}
