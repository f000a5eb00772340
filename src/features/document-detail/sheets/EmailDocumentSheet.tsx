import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { emailDocumentMutation } from '@/api';
import { EmailSheet } from '@/features/email-sheet';

import type { SheetProps } from '../types';

export function EmailDocumentSheet({ document, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmailSheet
      title={t('documents.email.action')}
      label={t('common.email')}
      hint={t('documents.email.hint')}
      submitLabel={t('documents.email.confirm')}
      initialEmail={document.customer.email}
      mutationOptions={emailDocumentMutation()}
      buildRequest={(email) => ({ path: { document_id: document.id }, body: { email } })}
      describeSuccess={() => t('documents.send.mailed', { number: document.number })}
      onClose={onClose}
    />
  );
}
