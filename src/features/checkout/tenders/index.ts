import type { PaymentTargetResponse } from '@/api';
import { PaymentLinkPanel, useHasPaymentProvider } from '@/features/payment-link';

import type { TenderDefinition } from '../types';
import { CashTender } from './CashTender';
import { ChequeTender } from './ChequeTender';
import { GiftCardTender } from './GiftCardTender';
import { ReaderTender } from './ReaderTender';
import { TransferTender } from './TransferTender';
import { VoucherTender } from './VoucherTender';

/** The tenders that Checkout offers for `target`, in the order of their tiles. */
export function useTenders(target: PaymentTargetResponse): TenderDefinition[] {
  const hasPaymentProvider = useHasPaymentProvider() ?? false;
  const tenders: TenderDefinition[] = [
    { method: 'card', Form: ReaderTender },
    { method: 'cash', Form: CashTender, opensDrawer: true },
    { method: 'giftcard', Form: GiftCardTender },
    { method: 'voucher', Form: VoucherTender, opensDrawer: true, asksForAmount: true },
    { method: 'cheque', Form: ChequeTender, opensDrawer: true },
    { method: 'terminal', Form: ReaderTender },
    { method: 'link', Form: PaymentLinkPanel, isOffered: hasPaymentProvider },
    { method: 'transfer', Form: TransferTender, isOffered: target.targetType !== 'sale' },
  ];
  return tenders.filter(({ isOffered = true }) => isOffered);
}
