import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '@/api';
import { formatMessageValues } from '@/api/errors';
import { useFormatter } from '@/features/workspace';

type AuditEvent = Pick<HistoryEntry, 'action' | 'details'>;

/** Returns a function that formats an audit entry as localized text. */
export function useAuditDescription(): (entry: AuditEvent) => string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return ({ action, details }) => {
    const values = formatMessageValues(details);
    for (const [name, value] of Object.entries(details)) {
      if (name.endsWith('At') && typeof value === 'string') values[name] = formatDateTime(value);
    }
    // A member who cannot see amounts receives none, and reads the `_noAmount` text if there is one.
    const hasAmount = Object.keys(details).some((name) => name.endsWith('Cents'));
    return t(`audit.${action}`, { replace: values, context: hasAmount ? undefined : 'noAmount' });
  };
}
