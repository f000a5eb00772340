import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getProblem } from '@/api/errors';
import { Button, ConfirmSheet, Sheet, Text } from '@/components';
import { useFormatter, useHasPermission } from '@/features/workspace';

type OverbookingPrompt = {
  /** Returns true if `error` says that the edit leaves existing bookings without the resource. */
  handleError(error: unknown): boolean;
  /** `onConfirm` sends the same edit again, with `allowConflicts`. */
  renderSheet(onConfirm: () => void): ReactNode;
};

export function useOverbookingPrompt(): OverbookingPrompt {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const canOverride = useHasPermission('reservation.override_capacity');
  const [reason, setReason] = useState<string | null>(null);
  const closeSheet = (): void => setReason(null);

  function handleError(error: unknown): boolean {
    const problem = getProblem(error);
    if (problem?.code !== 'resource_overbooked') return false;
    const time = formatDateTime(String(problem.values.startsAt));
    setReason(`${describeError(error)} ${t('resources.overbooked.first', { time })}`);
    return true;
  }

  function renderSheet(onConfirm: () => void): ReactNode {
    if (reason === null) return null;
    const title = t('resources.overbooked.title');
    if (!canOverride) {
      return (
        <Sheet title={title} onClose={closeSheet}>
          <Text>{`${reason} ${t('resources.overbooked.moveFirst')}`}</Text>
          <Button label={t('common.goBack')} onPress={closeSheet} />
        </Sheet>
      );
    }
    return (
      <ConfirmSheet
        title={title}
        message={`${reason} ${t('resources.overbooked.consequence')}`}
        confirmLabel={t('resources.overbooked.confirm')}
        isDestructive
        onConfirm={() => {
          closeSheet();
          onConfirm();
        }}
        onClose={closeSheet}
      />
    );
  }

  return { handleError, renderSheet };
}
