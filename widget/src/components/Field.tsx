import type { InputHTMLAttributes, VNode } from 'preact';

type FieldProps = Pick<
  InputHTMLAttributes,
  'autoComplete' | 'inputMode' | 'autoCapitalize' | 'onKeyDown'
> & {
  name: string;
  label: string;
  value: string;
  hint?: string;
  error?: string | false;
  onChange(value: string): void;
};

export function Field({ label, hint, error, onChange, ...inputProps }: FieldProps): VNode {
  const noteId = `${inputProps.name}-note`;
  const note = error || hint;
  return (
    <div className="field">
      <label htmlFor={inputProps.name}>{label}</label>
      <input
        {...inputProps}
        id={inputProps.name}
        maxLength={200}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        onInput={(event) => onChange(event.currentTarget.value)}
      />
      {note && (
        <p id={noteId} className={error ? 'field-error' : 'muted'}>
          {note}
        </p>
      )}
    </div>
  );
}
