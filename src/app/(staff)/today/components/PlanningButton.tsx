import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, ListRow, Sheet } from '@/components';
import { useHasPermission } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';
import { useStackNavigation } from '@/lib/navigation';

/** Opens the ways to change which slots exist, starting from `date`. */
export function PlanningButton({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canPlan = useHasPermission('slot.manage');
  const canClose = useHasPermission('slot.close');
  const [isOpen, setIsOpen] = useState(false);
  if (!canPlan && !canClose) return null;

  const closeAndRun = (action: () => void) => () => {
    setIsOpen(false);
    action();
  };
  return (
    <>
      <IconButton
        icon="sliders"
        label={t('openingHours.manage')}
        color="headerForeground"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('openingHours.manage')} onClose={() => setIsOpen(false)}>
          <Column gap="none">
            {canPlan && (
              <>
                <ListRow
                  icon="plus-circle"
                  title={t('openingHours.oneOff.add')}
                  subtitle={t('openingHours.oneOff.hint')}
                  onPress={closeAndRun(() => navigation.navigate('NewSlot', { date }))}
                />
                <ListRow
                  icon="repeat"
                  title={t('openingHours.title')}
                  subtitle={t('openingHours.hint')}
                  onPress={closeAndRun(() => navigation.navigate('Activities'))}
                />
              </>
            )}
            {canClose && (
              <>
                <ListRow
                  icon="lock"
                  title={t('openingHours.range.title')}
                  subtitle={t('openingHours.range.hint')}
                  onPress={closeAndRun(() => navigation.navigate('SlotRange', { date }))}
                />
                <ListRow
                  icon="moon"
                  title={t('openingHours.closures.title')}
                  subtitle={t('openingHours.closures.hint')}
                  onPress={closeAndRun(() => navigation.navigate('Closures'))}
                />
              </>
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}
