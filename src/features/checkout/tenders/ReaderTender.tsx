import type { ReactElement } from 'react';

import type { TenderProps } from '../types';
import { ConfirmButton } from './ConfirmButton';

/** Records a pending payment; `PendingCharge` then charges the card. */
export function ReaderTender(props: TenderProps): ReactElement {
  return <ConfirmButton {...props} onPress={() => props.onSubmit()} />;
}
