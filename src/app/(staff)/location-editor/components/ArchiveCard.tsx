import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { archiveLocationMutation, type LocationResponse } from '@/api';
import { Card, ConfirmSheet, ListRow, showToast } from '@/components';
import { useWrite } from '@/features/data';
import { selectLocation, useWorkspace } from '@/features/workspace';

export function ArchiveCard({ location }: { location: LocationResponse }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const otherLocation = workspace.locations.find(({ id }) => id !== location.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const write = useWrite(archiveLocationMutation(), {
    onSuccess: () => {
      if (otherLocation && workspace.location.id === location.id) selectLocation(otherLocation.id);
      setIsConfirming(false);
      showToast('success', t('settings.locations.archive.done'));
    },
    onError: () => {
      setIsConfirming(false);
      return false;
    },
  });
  return (
    <Card>
      <ListRow
        icon="archive"
        title={t('settings.locations.archive.label')}
        subtitle={otherLocation ? undefined : t('errors.last_location')}
        isDestructive
        disabled={!otherLocation}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.locations.archive.title', { name: location.name })}
          message={t('settings.locations.archive.message')}
          confirmLabel={t('settings.locations.archive.label')}
          isDestructive
          isBusy={write.isPending}
          onConfirm={() => write.submit({ path: { location_id: location.id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
