import { type FormikProps, useFormik } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import { lazy, object } from 'yup';

import {
  createCustomerMutation,
  createReservationMutation,
  type CustomerResponse,
  type ReservationCreate,
} from '@/api';
import { showFieldErrors, useWrite } from '@/features/data';
import {
  CapacityRefusalSheet,
  type Quantities,
  toLineQuantities,
  useCapacityRefusal,
} from '@/features/reservations';
import { emailSchema, phoneSchema, requiredTextSchema } from '@/lib/validation';

export type BookingValues = {
  slotId: string;
  quantities: Quantities;
  /** Null when `name`, `phone` and `email` describe a customer to create. */
  customer: CustomerResponse | null;
  name: string;
  phone: string;
  email: string;
  note: string;
  awaitsQuote: boolean;
  promoCode: string | null;
};

const NEW_CUSTOMER_SCHEMA = object({
  name: requiredTextSchema,
  phone: phoneSchema,
  email: emailSchema,
});
const EXISTING_CUSTOMER_SCHEMA = object();

type BookingForm = {
  form: FormikProps<BookingValues>;
  /** The server refuses the booking if its total is no longer `totalCents`. */
  submitAtTotal(totalCents: number): void;
  isPending: boolean;
  refusalSheet: ReactElement;
  createdReservationId: string | null;
};

/** Submitting creates the customer if they are new, then the reservation. */
export function useBookingForm(
  initialValues: Pick<BookingValues, 'slotId' | 'customer'>,
): BookingForm {
  const [createdReservationId, setCreatedReservationId] = useState<string | null>(null);
  const expectedTotalCents = useRef<number>(undefined);
  const capacity = useCapacityRefusal<{ body: ReservationCreate }>();
  const reservationWrite = useWrite(createReservationMutation(), {
    onSuccess: ({ id }) => setCreatedReservationId(id),
    onError: capacity.handleError,
  });
  const customerWrite = useWrite(createCustomerMutation(), {
    onError: (error): boolean => showFieldErrors(form, error),
    onSuccess: (customer): void => {
      // Kept, so that a second attempt after a refusal does not create the customer again.
      void form.setFieldValue('customer', customer);
      submitReservation(form.values, customer);
    },
  });

  function submitReservation(
    { slotId, quantities, note, awaitsQuote, promoCode }: BookingValues,
    customer: CustomerResponse,
  ): void {
    reservationWrite.submit({
      body: {
        slotId,
        customerId: customer.id,
        lines: toLineQuantities(quantities),
        note,
        awaitsQuote,
        promoCode,
        expectedTotalCents: expectedTotalCents.current,
      },
    });
  }

  const form: FormikProps<BookingValues> = useFormik<BookingValues>({
    initialValues: {
      ...initialValues,
      quantities: {},
      name: '',
      phone: '',
      email: '',
      note: '',
      awaitsQuote: false,
      promoCode: null,
    },
    validationSchema: () =>
      lazy(({ customer }: BookingValues) =>
        customer ? EXISTING_CUSTOMER_SCHEMA : NEW_CUSTOMER_SCHEMA,
      ),
    onSubmit: (values) => {
      const { customer, name, phone, email } = values;
      if (customer) submitReservation(values, customer);
      else
        customerWrite.submit({
          body: { name, phone: phone.trim() || null, email: email.trim() || null },
        });
    },
  });

  return {
    form,
    submitAtTotal: (totalCents) => {
      expectedTotalCents.current = totalCents;
      void form.submitForm();
    },
    createdReservationId,
    isPending: customerWrite.isPending || reservationWrite.isPending,
    refusalSheet: <CapacityRefusalSheet {...capacity} onOverride={reservationWrite.submit} />,
  };
}
