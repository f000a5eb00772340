import type { DocumentDetail } from '@/api';

export type SheetName =
  | 'accept'
  | 'actions'
  | 'checkout'
  | 'convert'
  | 'credit'
  | 'delete'
  | 'email'
  | 'refund'
  | 'refuse'
  | 'send'
  | 'withdraw';

export type SectionProps = { document: DocumentDetail; openSheet(name: SheetName): void };

export type SheetProps = SectionProps & { onClose(): void; onDeleted(): void };
