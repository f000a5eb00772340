import { type ReactElement, useState } from 'react';

import { computeChange } from '@/lib/money';

import { ChangeRow } from '../ChangeRow';
import type { TenderProps } from '../types';
import { CashReceived } from './CashReceived';
import { ConfirmButton } from './ConfirmButton';

function CashForm(props: TenderProps): ReactElement {
  const { amountCents, onSubmit } = props;
  const [tenderedCents, setTenderedCents] = useState<number | null>(amountCents);
  const changeCents = computeChange(tenderedCents ?? 0, amountCents);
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
        summary={<ChangeRow changeCents={changeCents} />}
        disabled={changeCents < 0}
        onPress={() => onSubmit({ tenderedCents })}
      />
    </>
  );
}

/** Starts again from the exact amount whenever the share changes. */
export function CashTender(props: TenderProps): ReactElement {
  return <CashForm key={props.amountCents} {...props} />;
}
