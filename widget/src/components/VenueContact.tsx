import type { VNode } from 'preact';

import { Icon } from './Icon';
import { useLocation, useMessages } from '../context';

/** Follows every view, since many of their texts tell the visitor to contact the venue. */
export function VenueContact(): VNode | null {
  const messages = useMessages();
  const { phone, email } = useLocation();
  if (!phone && !email) return null;
  return (
    <address className="contact">
      <p className="muted">{messages.contactUs}</p>
      {phone && (
        <a href={`tel:${phone.replace('(0)', '').replace(/[^+\d]/g, '')}`}>
          <Icon name="phone" />
          {phone}
        </a>
      )}
      {email && (
        <a href={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}>
          <Icon name="mail" />
          {email}
        </a>
      )}
    </address>
  );
}
