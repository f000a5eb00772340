import type { ReactElement } from 'react';

import type { TillResponse } from '@/api';
import { OptionSheet } from '@/components';

/** An item of the `tills` of a `till_required` problem. */
export type TillChoice = Pick<TillResponse, 'id' | 'name'>;

type TillChoiceSheetProps = {
  title: string;
  tills: TillChoice[];
  onSelect(tillId: string): void;
  onClose(): void;
};

export function TillChoiceSheet({ tills, ...props }: TillChoiceSheetProps): ReactElement {
  const options = tills.map(({ id, name }) => ({ value: id, label: name, icon: 'inbox' as const }));
  return <OptionSheet {...props} options={options} value="" />;
}
