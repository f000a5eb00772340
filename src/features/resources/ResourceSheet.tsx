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
import { createIntegerSchema, requiredTextSchema } from '@/lib/validation';

import { useOverbookingPrompt } from './useOverbookingPrompt';

type ResourceSheetProps = {
  resource?: ResourceResponse;
  onCreated?(resource: ResourceResponse): void;
  onClose(): void;
};

const SCHEMA = object({ name: requiredTextSchema, quantity: createIntegerSchema(1, 2000) });

function ResourceForm({ resource, onCreated, onClose }: ResourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const overbooking = useOverbookingPrompt();

  function closeWithToast(message: string): void {
    showToast('success', message);
    onClose();
  }
  const writeOptions = {
    onSuccess: () => closeWithToast(t('common.saved')),
    onError: (error: unknown): boolean =>
      overbooking.handleError(error) || showFieldErrors(form, error),
    onReload: onClose,
  };
  const creation = useWrite(createResourceMutation(), {
    ...writeOptions,
    onSuccess: (created) => {
      onCreated?.(created);
      writeOptions.onSuccess();
    },
  });
  const update = useWrite(updateResourceMutation(), writeOptions);
  const deletion = useWrite(deleteResourceMutation(), {
    onSuccess: () => closeWithToast(t('schedule.resource.deleted')),
  });
  const form = useFormik({
    initialValues: {
      name: resource?.name ?? '',
      kind: resource?.kind ?? '',
      quantity: String(resource?.quantity ?? 1),
    },
    validationSchema: SCHEMA,
    onSubmit: async () => saveResource(false),
  });
  useSheetDiscardGuard(form.dirty);

  function saveResource(allowConflicts: boolean): void {
    const body = { ...form.values, quantity: Number(form.values.quantity) };
    if (!resource) return creation.submit({ body: { ...body, locationId } });
    update.submit({
      path: { resource_id: resource.id },
      body: { ...body, allowConflicts, version: resource.version },
    });
  }

  return (
    <FormikProvider value={form}>
      <FormTextField name="name" label={t('common.name')} />
      <FormTextField
        name="quantity"
        kind="integer"
        label={t('resources.quantity')}
        hint={t('resources.quantityHint')}
      />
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
      {overbooking.renderSheet(() => saveResource(true))}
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
