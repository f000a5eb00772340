import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  createSupplierMutation,
  deleteSupplierMutation,
  type SupplierResponse,
  updateSupplierMutation,
} from '@/api';
import {
  Button,
  ConfirmSheet,
  FormTextField,
  OfflineBanner,
  Sheet,
  SheetFooter,
  showToast,
  TextButton,
  useSheetDiscardGuard,
} from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { emailSchema, phoneSchema, requiredTextSchema } from '@/lib/validation';

type SupplierSheetProps = { supplier?: SupplierResponse; onClose(): void };

const SCHEMA = object({ name: requiredTextSchema, email: emailSchema, phone: phoneSchema });

function DeleteSupplierButton({ supplier, onClose }: Required<SupplierSheetProps>): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useWrite(deleteSupplierMutation(), { onSuccess: onClose });
  return (
    <>
      <TextButton
        label={t('inventory.suppliers.delete')}
        color="errorText"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('inventory.suppliers.deleteTitle', { name: supplier.name })}
          message={t('inventory.suppliers.deleteMessage')}
          confirmLabel={t('inventory.suppliers.delete')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.submit({ path: { supplier_id: supplier.id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function SupplierForm({ supplier, onClose }: SupplierSheetProps): ReactElement {
  const { t } = useTranslation();
  const writeOptions = {
    onError: (error: unknown): boolean => showFieldErrors(form, error),
    onReload: onClose,
    onSuccess: () => {
      showToast('success', t('common.saved'));
      onClose();
    },
  };
  const creation = useWrite(createSupplierMutation(), writeOptions);
  const update = useWrite(updateSupplierMutation(), writeOptions);
  const form = useFormik({
    initialValues: {
      name: supplier?.name ?? '',
      email: supplier?.email ?? '',
      phone: supplier?.phone ?? '',
    },
    validationSchema: SCHEMA,
    onSubmit: ({ name, email, phone }) => {
      const body = { name, email: email.trim() || null, phone: phone.trim() || null };
      if (!supplier) return creation.submit({ body });
      update.submit({
        path: { supplier_id: supplier.id },
        body: { ...body, version: supplier.version },
      });
    },
  });
  useSheetDiscardGuard(form.dirty);
  return (
    <FormikProvider value={form}>
      <OfflineBanner />
      <FormTextField name="name" kind="name" label={t('common.name')} />
      <FormTextField name="email" kind="email" label={t('common.email')} />
      <FormTextField name="phone" kind="phone" label={t('inventory.suppliers.phone')} />
      {supplier && <DeleteSupplierButton supplier={supplier} onClose={onClose} />}
      <SheetFooter>
        <Button
          label={t('common.save')}
          isBusy={creation.isPending || update.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
    </FormikProvider>
  );
}

export function SupplierSheet(props: SupplierSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t(props.supplier ? 'inventory.suppliers.edit' : 'inventory.suppliers.add');
  return (
    <Sheet title={title} onClose={props.onClose}>
      <SupplierForm {...props} />
    </Sheet>
  );
}
