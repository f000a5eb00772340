import type { VNode } from 'preact';

import { Field } from './Field';
import type { PublicBuyer, Language, PublicLocation } from '../api/types';
import { useLocation, useMessages } from '../context';

export type Contact = { name: string; email: string; phone: string; acceptsTerms: boolean };

export type ContactProps = { contact: Contact; onContactChange(contact: Contact): void };

export const EMPTY_CONTACT: Contact = { name: '', email: '', phone: '', acceptsTerms: false };

function findInvalidFields(
  contact: Contact,
  location: PublicLocation,
): Record<keyof Contact, boolean> {
  return {
    name: contact.name.trim() === '',
    email: !/^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/.test(contact.email.trim()),
    phone: !/^(\+?[\d\s()./-]{4,30})?$/.test(contact.phone.trim()),
    acceptsTerms: location.termsUrl !== null && !contact.acceptsTerms,
  };
}

export function isContactValid(contact: Contact, location: PublicLocation): boolean {
  return !Object.values(findInvalidFields(contact, location)).includes(true);
}

export function toBuyer(contact: Contact, language: Language): PublicBuyer {
  return { ...contact, email: contact.email.trim(), phone: contact.phone.trim() || null, language };
}

export function ContactFields(props: ContactProps & { showsErrors: boolean }): VNode {
  const { contact, onContactChange, showsErrors } = props;
  const messages = useMessages();
  const location = useLocation();
  const invalidFields = findInvalidFields(contact, location);
  const hasError = (field: keyof Contact): boolean => showsErrors && invalidFields[field];
  return (
    <div className="stack">
      <Field
        name="name"
        label={messages.name}
        autoComplete="name"
        value={contact.name}
        error={hasError('name') && messages.nameError}
        onChange={(name) => onContactChange({ ...contact, name })}
      />
      <Field
        name="email"
        label={messages.email}
        hint={messages.emailHint}
        autoComplete="email"
        autoCapitalize="none"
        inputMode="email"
        value={contact.email}
        error={hasError('email') && messages.emailError}
        onChange={(email) => onContactChange({ ...contact, email })}
      />
      <Field
        name="phone"
        label={messages.phone}
        autoComplete="tel"
        inputMode="tel"
        value={contact.phone}
        error={hasError('phone') && messages.phoneError}
        onChange={(phone) => onContactChange({ ...contact, phone })}
      />
      {location.termsUrl && (
        <div>
          <label className="row checkbox">
            <input
              type="checkbox"
              checked={contact.acceptsTerms}
              aria-invalid={hasError('acceptsTerms')}
              aria-describedby={hasError('acceptsTerms') ? 'terms-error' : undefined}
              onChange={() => onContactChange({ ...contact, acceptsTerms: !contact.acceptsTerms })}
            />
            <span>
              {messages.acceptTerms}{' '}
              <a href={location.termsUrl} target="_blank" rel="noreferrer">
                {messages.terms}
              </a>
            </span>
          </label>
          {hasError('acceptsTerms') && (
            <p id="terms-error" className="field-error">
              {messages.termsError}
            </p>
          )}
        </div>
      )}
    </div>
  );
}
