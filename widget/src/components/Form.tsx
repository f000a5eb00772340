import type { ComponentChildren, VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';

type FormProps = {
  isValid: boolean;
  onSubmit(): void;
  children(showsErrors: boolean): ComponentChildren;
};

/** Shows errors from the first refused submit, and focuses the first invalid field. */
export function Form({ isValid, onSubmit, children }: FormProps): VNode {
  const formRef = useRef<HTMLFormElement>(null);
  const [refusalCount, setRefusalCount] = useState(0);
  useEffect(() => {
    formRef.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [refusalCount]);

  function handleSubmit(event: Event): void {
    event.preventDefault();
    if (isValid) onSubmit();
    else setRefusalCount(refusalCount + 1);
  }

  return (
    <form ref={formRef} className="stack" noValidate onSubmit={handleSubmit}>
      {children(refusalCount > 0)}
    </form>
  );
}

/** Stays focusable while busy, which a disabled button would not. */
export function SubmitButton({ label, isBusy }: { label: string; isBusy?: boolean }): VNode {
  return (
    <button className="button" aria-busy={isBusy}>
      {label}
    </button>
  );
}
