import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SheetFooter } from '@/components';
import { useFormatter } from '@/features/workspace';

import type { TenderProps } from '../types';

type ConfirmButtonProps = Pick<TenderProps, 'method' | 'amountCents' | 'isBusy'> & {
  disabled?: boolean;
  /** Pinned above the button. */
  summary?: ReactNode;
  onPress(): void;
};

export function ConfirmButton(props: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <SheetFooter>
      {props.summary}
      <Button
        label={t(`checkout.confirm.${props.method}`, { amount: formatMoney(props.amountCents) })}
        disabled={props.disabled || props.amountCents <= 0}
        isBusy={props.isBusy}
        requiresConnection
        onPress={props.onPress}
      />
    </SheetFooter>
  );
}
