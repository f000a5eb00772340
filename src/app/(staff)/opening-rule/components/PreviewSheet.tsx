import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpeningRulePreview } from '@/api';
import { Button, Notice, Sheet, SheetFooter } from '@/components';
import { KeptSlotList } from '@/features/opening-hours';
import { joinDetails } from '@/lib/text';

import { PreviewWeek } from './PreviewWeek';

type PreviewSheetProps = {
  preview: OpeningRulePreview;
  isDeletion: boolean;
  isBusy: boolean;
  onConfirm(): void;
  onClose(): void;
};

/** What saving or deleting a rule will do. */
export function PreviewSheet(props: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { days, slotChanges } = props.preview;
  const { addedCount, removedCount, keptCount } = slotChanges;
  const summary = joinDetails(
    addedCount > 0 && t('openingHours.preview.added', { count: addedCount }),
    removedCount > 0 && t('openingHours.preview.removed', { count: removedCount }),
  );
  return (
    <Sheet
      title={t(props.isDeletion ? 'openingHours.deleteTitle' : 'openingHours.preview.title')}
      onClose={props.onClose}
    >
      <Notice message={summary || t('openingHours.preview.unchanged')} />
      {!props.isDeletion && <PreviewWeek days={days} />}
      {keptCount > 0 && <KeptSlotList changes={slotChanges} />}
      <SheetFooter>
        <Button
          label={t(props.isDeletion ? 'openingHours.delete' : 'openingHours.preview.confirm')}
          variant={props.isDeletion ? 'danger' : 'primary'}
          isBusy={props.isBusy}
          requiresConnection
          onPress={props.onConfirm}
        />
      </SheetFooter>
    </Sheet>
  );
}
