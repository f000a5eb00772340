import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '.';
import { Button } from '../Button';
import { Text } from '../Text';

type ConfirmSheetProps = {
  title: string;
  message: string;
  /** Names the action, such as "Mark as no-show". */
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
};

/** Asks before a write. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Text>{props.message}</Text>
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        isBusy={props.isBusy}
        requiresConnection
        onPress={props.onConfirm}
      />
      <Button label={t('common.goBack')} variant="secondary" onPress={props.onClose} />
    </Sheet>
  );
}
