import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSelect, FormTextField, FormToggle } from '@/components';

import { DEPOSIT_KINDS, type DepositValues } from '../depositValues';

export function DepositFields(): ReactElement {
  const { t } = useTranslation();
  const { depositKind } = useFormikContext<DepositValues>().values;
  return (
    <>
      <FormSelect
        name="depositKind"
        label={t('onlineBooking.deposit')}
        hint={depositKind === 'none' ? undefined : t('onlineBooking.depositHint')}
        options={DEPOSIT_KINDS.map((value) => ({
          value,
          label: t(`onlineBooking.depositKinds.${value}`),
        }))}
      />
      {depositKind === 'percent' && (
        <FormTextField
          name="depositPercent"
          kind="integer"
          unit="%"
          label={t('onlineBooking.depositPercent')}
        />
      )}
      {depositKind === 'amount' && (
        <FormTextField
          name="depositAmount"
          kind="decimal"
          unit="€"
          label={t('onlineBooking.depositAmount')}
        />
      )}
      {depositKind !== 'none' && (
        <FormToggle
          name="isDepositRefundable"
          label={t('onlineBooking.depositRefundable')}
          hint={t('onlineBooking.depositRefundableHint')}
        />
      )}
    </>
  );
}
