import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { emailReceiptsMutation, sdk } from '@/api';
import { Button, FormTextField, Notice, Row, SheetFooter } from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { useCurrentTill } from '@/features/till/queries';
import { requiredEmailSchema } from '@/lib/validation';
import { useServices } from '@/services/context';

import { usePrinter } from './usePrinter';

const SCHEMA = object({ email: requiredEmailSchema });

type ReceiptActionsProps = {
  /** Receipts of one sale, reservation or invoice. */
  receiptIds: string[];
  customerEmail?: string | null;
  printsAutomatically?: boolean;
  /** Set in a sheet. Its footer then holds Done, and Send while an address is being typed. */
  onDone?(): void;
};

/** Prints or e-mails receipts, with their tickets and gift cards. */
export function ReceiptActions(props: ReceiptActionsProps): ReactElement {
  const { receiptIds, customerEmail, printsAutomatically, onDone } = props;
  const { t } = useTranslation();
  const { generateId } = useServices();
  const till = useCurrentTill();
  const printer = usePrinter(till, { showsOfflineState: true });
  const [isAskingAddress, setIsAskingAddress] = useState(false);
  const [recipient, setRecipient] = useState<string>();

  const mail = useWrite(emailReceiptsMutation(), {
    onError: (error): boolean => isAskingAddress && showFieldErrors(form, error),
    onSuccess: (_, { body }) => {
      setRecipient(body.email);
      setIsAskingAddress(false);
    },
  });
  const form = useFormik({
    initialValues: { email: customerEmail ?? '' },
    validationSchema: SCHEMA,
    onSubmit: ({ email }) => mail.submit({ body: { receiptIds, email: email.trim() } }),
  });

  function printReceipts(): void {
    // Kept across Retry, so that a lost response does not turn the original into a duplicate.
    const headers = { 'Idempotency-Key': generateId() };
    const body = { receiptIds, tillId: till?.id };
    printer.print(
      async () => (await sdk.printReceipts({ body, headers, throwOnError: true })).data,
    );
  }

  function emailReceipts(): void {
    if (customerEmail && !recipient) mail.submit({ body: { receiptIds, email: customerEmail } });
    else setIsAskingAddress(!isAskingAddress);
  }

  const startPrint = useEffectEvent(printReceipts);
  useEffect(() => {
    if (printsAutomatically) startPrint();
  }, [printsAutomatically]);

  const printLabel = t(printer.isSuccess ? 'printing.printAgain' : 'printing.print');
  return (
    <>
      {printer.isOffline && (
        <Notice
          variant="error"
          message={`${t('printing.offline')}. ${t('printing.offlineReceiptHint')}`}
        />
      )}
      {recipient && <Notice variant="success" message={t('printing.emailed', { recipient })} />}
      <Row>
        <Button
          label={printer.isOffline ? t('common.retry') : printLabel}
          icon="printer"
          variant="secondary"
          grow
          isBusy={printer.isPending}
          requiresConnection
          onPress={printer.isOffline ? printer.retry : printReceipts}
        />
        <Button
          label={t('common.email')}
          icon="mail"
          variant="secondary"
          grow
          isBusy={mail.isPending && !isAskingAddress}
          requiresConnection
          onPress={emailReceipts}
        />
      </Row>
      {isAskingAddress && (
        <FormikProvider value={form}>
          <FormTextField
            name="email"
            label={t('printing.address')}
            kind="email"
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => void form.submitForm()}
          />
        </FormikProvider>
      )}
      {(onDone || isAskingAddress) && (
        <SheetFooter>
          <Row>
            {onDone && (
              <Button
                label={t('common.done')}
                variant={isAskingAddress ? 'secondary' : 'primary'}
                grow={!isAskingAddress}
                onPress={onDone}
              />
            )}
            {isAskingAddress && (
              <Button
                label={t('printing.send')}
                grow
                isBusy={mail.isPending}
                requiresConnection
                onPress={form.submitForm}
              />
            )}
          </Row>
        </SheetFooter>
      )}
    </>
  );
}
