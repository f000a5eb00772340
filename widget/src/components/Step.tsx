import type { ComponentChildren, VNode } from 'preact';

import { ErrorAlert } from './feedback';
import { Heading } from './Heading';
import { Icon } from './Icon';
import type { RequestError } from '../api/client';
import { useFormatter, useMessages } from '../context';
import { UNKNOWN_AMOUNT } from '../lib/formatter';
import type { Messages } from '../locales';

export type StepName = keyof Messages['steps'];

export type Progress = { steps: StepName[]; current: StepName };

function StepIndicator({ steps, current }: Progress): VNode {
  const messages = useMessages();
  const currentIndex = steps.indexOf(current);
  return (
    <ol className="steps" aria-label={messages.stepsLabel}>
      {steps.map((step, index) => (
        <li
          key={step}
          className={index <= currentIndex ? 'reached' : undefined}
          aria-current={step === current ? 'step' : undefined}
        >
          <span aria-hidden="true">{index < currentIndex ? <Icon name="check" /> : index + 1}</span>
          {messages.steps[step]}
        </li>
      ))}
    </ol>
  );
}

type StepProps = {
  progress?: Progress;
  title: string;
  subtitle?: string;
  onBack?(): void;
  children: ComponentChildren;
};

export function Step({ progress, title, subtitle, onBack, children }: StepProps): VNode {
  const messages = useMessages();
  return (
    <div className="stack">
      {progress && <StepIndicator {...progress} />}
      <div className="row">
        {onBack && (
          <button type="button" className="square" aria-label={messages.back} onClick={onBack}>
            <Icon name="left" />
          </button>
        )}
        <div className="grow">
          <Heading text={title} />
          {subtitle && <p className="muted">{subtitle}</p>}
        </div>
      </div>
      {children}
    </div>
  );
}

type TotalBarProps = {
  label: string;
  /** Undefined until the server has given a price. */
  totalCents: number | undefined;
  /** The failure of the main action, shown beside it so that it is always in view. */
  error?: RequestError;
  children: ComponentChildren;
};

/** Floats at the bottom of the viewport with the step's main action. */
export function TotalBar({ label, totalCents, error, children }: TotalBarProps): VNode {
  const { formatMoney } = useFormatter();
  return (
    <div className="total-bar stack">
      <ErrorAlert error={error} />
      <div className="row">
        <div aria-live="polite" aria-atomic="true">
          <p className="muted">{label}</p>
          <strong>{totalCents === undefined ? UNKNOWN_AMOUNT : formatMoney(totalCents)}</strong>
        </div>
        {children}
      </div>
    </div>
  );
}
