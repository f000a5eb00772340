import { type FormikProps, useFormik } from 'formik';
import { t } from 'i18next';
import { object, string } from 'yup';

import {
  type CustomerCreate,
  createCustomerMutation,
  type CustomerResponse,
  updateCustomerMutation,
} from '@/api';
import { showFieldErrors, useWrite } from '@/features/data';
import type { Language } from '@/lib/language';
import { emailSchema, phoneSchema, requiredTextSchema } from '@/lib/validation';

type CustomerValues = {
  name: string;
  phone: string;
  email: string;
  company: string;
  billingAddress: string;
  siren: string;
  vatNumber: string;
  language: Language | null;
};

const SCHEMA = object({
  name: requiredTextSchema,
  phone: phoneSchema,
  email: emailSchema,
  company: string().max(200, () => t('validation.tooLong')),
  billingAddress: string().max(500, () => t('validation.tooLong')),
  siren: string().matches(/^\s*(\d[\s.]*){9}$/, {
    message: () => t('customers.sirenInvalid'),
    excludeEmptyString: true,
  }),
});

function toValues(customer?: CustomerResponse): CustomerValues {
  return {
    name: customer?.name ?? '',
    phone: customer?.phone ?? '',
    email: customer?.email ?? '',
    company: customer?.company ?? '',
    billingAddress: customer?.billingAddress ?? '',
    siren: customer?.siren ?? '',
    vatNumber: customer?.vatNumber ?? '',
    language: customer?.language ?? null,
  };
}

function toBody(values: CustomerValues): CustomerCreate {
  return {
    name: values.name,
    phone: values.phone.trim() || null,
    email: values.email.trim() || null,
    company: values.company.trim() || null,
    billingAddress: values.billingAddress.trim() || null,
    siren: values.siren.trim() || null,
    vatNumber: values.vatNumber.trim() || null,
    language: values.language,
  };
}

type CustomerFormOptions = {
  /** The customer to edit, as it was when the form opened. Without it, one is created. */
  customer?: CustomerResponse;
  initialValues?: Partial<CustomerValues>;
  onSaved(customer: CustomerResponse): void;
  onReload?(): void;
};

export function useCustomerForm(options: CustomerFormOptions): {
  form: FormikProps<CustomerValues>;
  isPending: boolean;
} {
  const { customer } = options;
  const writeOptions = {
    onSuccess: (savedCustomer: CustomerResponse) => options.onSaved(savedCustomer),
    onError: (error: unknown): boolean => showFieldErrors(form, error),
    onReload: options.onReload,
  };
  const creation = useWrite(createCustomerMutation(), writeOptions);
  const update = useWrite(updateCustomerMutation(), writeOptions);
  const form: FormikProps<CustomerValues> = useFormik({
    initialValues: { ...toValues(customer), ...options.initialValues },
    validationSchema: SCHEMA,
    onSubmit: (values) => {
      if (!customer) return creation.submit({ body: toBody(values) });
      update.submit({
        path: { customer_id: customer.id },
        body: { ...toBody(values), version: customer.version },
      });
    },
  });
  return { form, isPending: creation.isPending || update.isPending };
}
