import type { ReservationDetail } from '@/api';

export type SheetName =
  | 'actions'
  | 'cancel'
  | 'checkIn'
  | 'checkout'
  | 'discount'
  | 'correctTender'
  | 'move'
  | 'noShow'
  | 'note'
  | 'quantities'
  | 'refund'
  | 'resend'
  | 'undoCheckIn';

export type SectionProps = { reservation: ReservationDetail; openSheet(name: SheetName): void };

export type SheetProps = SectionProps & { onClose(): void };
