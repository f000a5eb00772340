import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ActivityResponse, updateActivityMutation } from '@/api';
import { Card, ConfirmSheet, ListRow } from '@/components';
import { useWrite } from '@/features/data';
import { useKeptSlotsReport } from '@/features/opening-hours';

export function ArchiveCard({ activity }: { activity: ActivityResponse }): ReactElement {
  const { id, name, version, archived } = activity;
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const report = useKeptSlotsReport();
  const write = useWrite(updateActivityMutation(), {
    onSuccess: ({ slotChanges }) => {
      setIsConfirming(false);
      report.showResult(slotChanges);
    },
  });
  const action = archived ? 'restore' : 'archive';
  return (
    <Card>
      <ListRow
        icon={archived ? 'rotate-ccw' : 'archive'}
        title={t(`activities.${action}.label`)}
        isDestructive={!archived}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`activities.${action}.title`, { name })}
          message={t(`activities.${action}.message`)}
          confirmLabel={t(`activities.${action}.label`)}
          isDestructive={!archived}
          isBusy={write.isPending}
          onConfirm={() =>
            write.submit({ path: { activity_id: id }, body: { version, archived: !archived } })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
      {report.sheet}
    </Card>
  );
}
