import type { VNode } from 'preact';

import { useLocation, useMessages } from '../context';

/** Says before booking until when it can be moved or cancelled. */
export function BookingTerms(): VNode | null {
  const messages = useMessages();
  const { moveCutoffHours, cancelCutoffHours } = useLocation();
  const sentences = [
    moveCutoffHours !== null && messages.moveTerms(messages.cutoff(moveCutoffHours)),
    cancelCutoffHours !== null && messages.cancelTerms(messages.cutoff(cancelCutoffHours)),
  ].filter(Boolean);
  return sentences.length > 0 ? <p className="muted">{sentences.join(' ')}</p> : null;
}
