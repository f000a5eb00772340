import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeSlotMutation } from '@/api';
import { ConfirmSheet, showToast, TextButton } from '@/components';
import { useWrite } from '@/features/data';
import { useStackNavigation } from '@/lib/navigation';

export function RemoveSlotButton({
  slotId,
  isPane,
}: {
  slotId: string;
  isPane: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const remove = useWrite(removeSlotMutation(), {
    onSuccess: () => {
      setIsConfirming(false);
      showToast('success', t('audit.slot.removed'));
      if (!isPane) navigation.goBack();
    },
  });
  return (
    <>
      <TextButton
        label={t('openingHours.oneOff.remove')}
        color="errorText"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('openingHours.oneOff.removeTitle')}
          message={t('openingHours.oneOff.removeMessage')}
          confirmLabel={t('openingHours.oneOff.remove')}
          isDestructive
          isBusy={remove.isPending}
          onConfirm={() => remove.submit({ path: { slot_id: slotId } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
