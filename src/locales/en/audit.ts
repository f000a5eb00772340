export const audit = {
  activity: {
    created: 'Activity created',
  },
  customer: {
    updated: 'Customer details changed',
  },
  location: {
    created: 'Location created',
  },
  member: {
    created: 'Team member added',
  },
  product: {
    created: 'Product created',
    price_changed: 'Price or VAT changed ({{previousPriceCents}} → {{priceCents}})',
    price_changed_noAmount: 'Price or VAT changed',
  },
  reservation: {
    cancelled: 'Cancelled',
    capacity_overridden: 'Booked above capacity ({{bookedCount}} for {{capacity}} places)',
    check_in_undone: 'Check-in undone',
    checked_in: 'Checked in',
    created: 'Booked',
    cancellation_mailed: 'Cancellation sent by e-mail',
    change_mailed: 'Change sent by e-mail',
    hold_abandoned: 'Given up by the visitor before paying',
    hold_confirmed: 'Confirmed once paid',
    hold_expired: 'Not paid in time: places released',
    mail_failed: 'The e-mail could not be delivered',
    marked_no_show: 'Marked as no-show',
    moved: 'Moved from {{previousStartsAt}} to {{startsAt}}',
    note_changed: 'Note changed',
    payment_taken: 'Payment of {{amountCents}}',
    payment_taken_noAmount: 'Payment taken',
    quantities_changed: 'Participants changed ({{previousCount}} → {{count}})',
    tickets_sent: 'Tickets sent by e-mail',
  },
  slot: {
    capacity_changed: 'Capacity changed from {{previousCapacity}} to {{capacity}}',
    closed: 'Session closed',
    created: 'Session added',
    opened: 'Session reopened',
  },
  ticket_type: {
    created: 'Ticket type created',
  },
};
