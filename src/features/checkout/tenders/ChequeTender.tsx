import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components';

import type { TenderProps } from '../types';
import { ConfirmButton } from './ConfirmButton';

export function ChequeTender(props: TenderProps): ReactElement {
  const { t } = useTranslation();
  const [chequeNumber, setChequeNumber] = useState('');
  return (
    <>
      <TextField
        label={t('checkout.chequeNumber')}
        kind="code"
        value={chequeNumber}
        onChangeText={setChequeNumber}
      />
      <ConfirmButton
        {...props}
        onPress={() => props.onSubmit({ externalRef: chequeNumber.trim() || null })}
      />
    </>
  );
}
