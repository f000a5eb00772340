import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { Column, Notice, TextButton } from '@/components';

import type { QuoteState } from './useQuote';

/** Says why a price is missing, and offers to ask again. */
export function QuoteError({ state }: { state: QuoteState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!state.error || !state.isAwaited) return null;
  return (
    <Column gap="none">
      <Notice variant="error" message={`${t('pricing.noQuote')} ${describeError(state.error)}`} />
      <TextButton label={t('common.retry')} onPress={() => void state.refetch()} />
    </Column>
  );
}
