import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getProblem } from '@/api/errors';
import { Button, OfflineBanner, Sheet, SheetFooter, TextField } from '@/components';
import { formatDate } from '@/lib/dates';
import { useLanguage } from '@/lib/useLanguage';

type PromoCodeSheetProps = {
  /** Asks the server to price the purchase with `text`, and rejects if it refuses the code. */
  checkCode(text: string): Promise<{ data: { promoCode: string | null } }>;
  /** Receives the code as the server spells it. */
  onApply(code: string | null): void;
  onClose(): void;
};

function PromoCodeForm({ checkCode, onApply, onClose }: PromoCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const check = useMutation({ mutationFn: checkCode });
  const isEmpty = text.trim() === '';

  function submitCode(): void {
    if (isEmpty || check.isPending) return;
    check.mutate(text, {
      onSuccess: ({ data }) => {
        onApply(data.promoCode);
        onClose();
      },
    });
  }

  function describeRefusal(error: unknown): string {
    const startsOn = getProblem(error)?.values.startsOn;
    if (typeof startsOn !== 'string') return describeError(error);
    return t('promoCodes.validFrom', { date: formatDate(startsOn, 'shortWithYear', language) });
  }

  return (
    <>
      <TextField
        kind="code"
        label={t('promoCodes.code')}
        value={text}
        error={check.error ? describeRefusal(check.error) : undefined}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(newText) => {
          setText(newText);
          check.reset();
        }}
        onSubmitEditing={submitCode}
      />
      <SheetFooter>
        <Button
          label={t('promoCodes.apply')}
          disabled={isEmpty}
          isBusy={check.isPending}
          requiresConnection
          onPress={submitCode}
        />
      </SheetFooter>
    </>
  );
}

export function PromoCodeSheet(props: PromoCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('promoCodes.singular')} onClose={props.onClose}>
      <OfflineBanner />
      <PromoCodeForm {...props} />
    </Sheet>
  );
}
