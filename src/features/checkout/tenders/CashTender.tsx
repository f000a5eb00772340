import { type ReactElement, useState } from 'react';

import type { TenderProps } from '../types';
import { CashReceived } from './CashReceived';
import { ConfirmButton } from './ConfirmButton';

function CashForm(props: TenderProps): ReactElement {
  const { amountCents, onSubmit } = props;
  const [tenderedCents, setTenderedCents] = useState<number | null>(amountCents);
  return (
    <>
      {amountCents > 0 && (
        <CashReceived
          dueCents={amountCents}
          tenderedCents={tenderedCents}
          onChange={setTenderedCents}
        />
      )}
      <ConfirmButton
        {...props}
        disabled={(tenderedCents ?? 0) < amountCents}
        onPress={() => onSubmit({ tenderedCents })}
      />
    </>
  );
}

/** Starts again from the exact amount whenever the share changes. */
export function CashTender(props: TenderProps): ReactElement {
  return <CashForm key={props.amountCents} {...props} />;
}
