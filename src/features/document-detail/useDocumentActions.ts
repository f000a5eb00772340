import { useTranslation } from 'react-i18next';

import type { DocumentDetail, DocumentSummary } from '@/api';
import type { IconName } from '@/components';
import { isClosed } from '@/features/documents';
import { useCanRefund } from '@/features/refunds';
import { useFormatter, useHasPermission } from '@/features/workspace';

import type { SheetName } from './types';

type Action = {
  sheetName: SheetName;
  label: string;
  icon: IconName;
  isOffered: boolean;
  /** The first such action that is offered goes in the footer. */
  isNextStep?: boolean;
  isDestructive?: boolean;
};

/** The document that this one was converted to, unless that was refused or withdrawn. */
function findSuccessor(document: DocumentDetail): DocumentSummary | undefined {
  return document.chain.find(
    (item) =>
      item.parentId === document.id &&
      (item.type === 'invoice' || (item.type === 'purchase_order' && !isClosed(item))),
  );
}

export function useDocumentActions(document: DocumentDetail): Action[] {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { type, status, balanceCents } = document;
  const isDraft = status === 'draft';
  const isLatest = !findSuccessor(document);
  const isOffer = type === 'quote' || type === 'purchase_order';
  const isOpenOffer = isOffer && isLatest && (status === 'sent' || status === 'accepted');
  const actions: Action[] = [
    {
      sheetName: 'send',
      label: t('documents.send.action'),
      icon: 'send',
      isOffered: isDraft,
      isNextStep: true,
    },
    {
      sheetName: 'checkout',
      label: t('checkout.takePayment', { amount: formatMoney(balanceCents) }),
      icon: 'credit-card',
      isOffered: useHasPermission('payment.take') && balanceCents > 0,
      isNextStep: true,
    },
    {
      sheetName: 'refund',
      label:
        balanceCents < 0
          ? t('documents.refund', { amount: formatMoney(-balanceCents) })
          : t('refunds.action'),
      icon: 'corner-up-left',
      isOffered: useCanRefund() && document.paidCents > 0,
      isNextStep: balanceCents < 0,
    },
    {
      sheetName: 'accept',
      label: t('documents.accept.action'),
      icon: 'check-circle',
      isOffered: isOpenOffer && status === 'sent',
      isNextStep: true,
    },
    {
      sheetName: 'convert',
      label: t(isOffer ? 'documents.convert.action' : 'documents.convert.correct'),
      icon: 'repeat',
      isOffered: isOpenOffer || (type === 'invoice' && status === 'cancelled' && isLatest),
      isNextStep: true,
    },
    { sheetName: 'email', label: t('documents.email.action'), icon: 'mail', isOffered: !isDraft },
    {
      sheetName: 'credit',
      label: t('documents.credit.action'),
      icon: 'file-minus',
      isOffered: type === 'invoice' && !isDraft && document.creditedCents < document.totalCents,
      isDestructive: true,
    },
    {
      sheetName: 'refuse',
      label: t('documents.refuse.action'),
      icon: 'thumbs-down',
      isOffered: isOpenOffer,
      isDestructive: true,
    },
    {
      sheetName: 'withdraw',
      label: t('documents.withdraw.action'),
      icon: 'x-circle',
      isOffered: isOpenOffer,
      isDestructive: true,
    },
    {
      sheetName: 'delete',
      label: t('documents.delete.action'),
      icon: 'trash-2',
      isOffered: isDraft,
      isDestructive: true,
    },
  ];
  return actions.filter((action) => action.isOffered);
}
