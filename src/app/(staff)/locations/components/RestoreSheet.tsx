import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type LocationResponse, restoreLocationMutation } from '@/api';
import { ConfirmSheet, showToast } from '@/components';
import { useWrite } from '@/features/data';

type RestoreSheetProps = { location: LocationResponse; onClose(): void };

export function RestoreSheet({ location, onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(restoreLocationMutation(), {
    onSuccess: () => {
      showToast('success', t('settings.locations.restore.done'));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('settings.locations.restore.title', { name: location.name })}
      message={t('settings.locations.restore.message')}
      confirmLabel={t('settings.locations.restore.label')}
      isBusy={write.isPending}
      onConfirm={() => write.submit({ path: { location_id: location.id } })}
      onClose={onClose}
    />
  );
}
