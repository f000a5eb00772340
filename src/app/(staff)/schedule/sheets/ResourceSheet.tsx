import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  createResourceMutation,
  deleteResourceMutation,
  type ResourceResponse,
  updateResourceMutation,
} from '@/api';
import {
  Button,
  ConfirmSheet,
  FormTextField,
  Row,
  Sheet,
  SheetFooter,
  showToast,
  useSheetDiscardGuard,
} from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { useWorkspace } from '@/features/workspace';
import { requiredTextSchema } from '@/lib/validation';

type ResourceSheetProps = { resource?: ResourceResponse; onClose(): void };

const SCHEMA = object({ name: requiredTextSchema });

function ResourceForm({ resource, onClose }: ResourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function closeWithToast(message: string): void {
    showToast('success', message);
    onClose();
  }
  const writeOptions = {
    onSuccess: () => closeWithToast(t('common.saved')),
    onError: (error: unknown): boolean => showFieldErrors(form, error),
    onReload: onClose,
  };
  const creation = useWrite(createResourceMutation(), writeOptions);
  const update = useWrite(updateResourceMutation(), writeOptions);
  const deletion = useWrite(deleteResourceMutation(), {
    onSuccess: () => closeWithToast(t('schedule.resource.deleted')),
  });
  const form = useFormik({
    initialValues: { name: resource?.name ?? '', kind: resource?.kind ?? '' },
    validationSchema: SCHEMA,
    onSubmit: (values) => {
      if (!resource) return creation.submit({ body: { ...values, locationId } });
      update.submit({
        path: { resource_id: resource.id },
        body: { ...values, version: resource.version },
      });
    },
  });
  useSheetDiscardGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <FormTextField name="name" label={t('common.name')} />
      <FormTextField
        name="kind"
        label={t('schedule.resource.kind')}
        hint={t('schedule.resource.kindHint')}
      />
      <SheetFooter>
        <Row>
          {resource && (
            <Button
              label={t('common.delete')}
              variant="secondary"
              requiresConnection
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
          <Button
            label={t('common.save')}
            isBusy={creation.isPending || update.isPending}
            requiresConnection
            grow
            onPress={form.submitForm}
          />
        </Row>
      </SheetFooter>
      {resource && isConfirmingDeletion && (
        <ConfirmSheet
          title={t('schedule.resource.deleteTitle', { name: resource.name })}
          message={t('schedule.resource.deleteMessage')}
          confirmLabel={t('schedule.resource.delete')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.submit({ path: { resource_id: resource.id } })}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormikProvider>
  );
}

export function ResourceSheet(props: ResourceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(props.resource ? 'schedule.resource.edit' : 'schedule.resource.new')}
      onClose={props.onClose}
    >
      <ResourceForm {...props} />
    </Sheet>
  );
}
