import { FormikProvider, useFormik } from 'formik';
import { t as translate } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  createResourceUseMutation,
  deleteResourceUseMutation,
  type ResourceUseResponse,
  type ResourceWithUses,
  updateResourceUseMutation,
  type UseBasis,
} from '@/api';
import {
  Button,
  ConfirmSheet,
  FormSelect,
  FormTextField,
  Notice,
  Row,
  Sheet,
  SheetFooter,
  showToast,
  Text,
  useSheetDiscardGuard,
} from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { ResourceSheet, useOverbookingPrompt } from '@/features/resources';
import { useHasPermission } from '@/features/workspace';
import { createIntegerSchema } from '@/lib/validation';

type ResourceUseSheetProps = {
  activityId: string;
  resources: ResourceWithUses[];
  resourceUse?: ResourceUseResponse;
  onClose(): void;
};

const BASES: UseBasis[] = ['slot', 'person'];
const SCHEMA = object({
  resourceId: string().required(() => translate('validation.required')),
  quantity: createIntegerSchema(1, 2000),
  resetMin: createIntegerSchema(0, 12 * 60),
});

function ResourceChoice(
  props: ResourceUseSheetProps & { onCreated(resourceId: string): void },
): ReactElement {
  const { t } = useTranslation();
  const canCreate = useHasPermission('schedule.manage');
  const [isCreating, setIsCreating] = useState(false);
  const options = props.resources
    .filter(({ uses }) => uses.every(({ activityId }) => activityId !== props.activityId))
    .map(({ id, name, quantity }) => ({
      value: id,
      label: name,
      hint: t('resources.total', { quantity }),
    }));
  return (
    <>
      {options.length > 0 ? (
        <FormSelect name="resourceId" label={t('schedule.shift.resource')} options={options} />
      ) : (
        <Text>{t(canCreate ? 'resources.use.createFirst' : 'resources.use.askManager')}</Text>
      )}
      {canCreate && (
        <Button
          label={t('schedule.resource.new')}
          icon="plus"
          variant="secondary"
          requiresConnection
          onPress={() => setIsCreating(true)}
        />
      )}
      {isCreating && (
        <ResourceSheet
          onCreated={({ id }) => props.onCreated(id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

function ResourceUseForm(props: ResourceUseSheetProps): ReactElement {
  const { activityId, resources, resourceUse, onClose } = props;
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const overbooking = useOverbookingPrompt();

  function closeWithToast(): void {
    showToast('success', t('common.saved'));
    onClose();
  }
  const writeOptions = {
    onSuccess: closeWithToast,
    onError: (error: unknown): boolean =>
      overbooking.handleError(error) || showFieldErrors(form, error),
    onReload: onClose,
  };
  const creation = useWrite(createResourceUseMutation(), writeOptions);
  const update = useWrite(updateResourceUseMutation(), writeOptions);
  const deletion = useWrite(deleteResourceUseMutation(), { onSuccess: closeWithToast });
  const form = useFormik({
    initialValues: {
      resourceId: resourceUse?.resourceId ?? '',
      basis: resourceUse?.basis ?? 'slot',
      quantity: String(resourceUse?.quantity ?? 1),
      resetMin: String(resourceUse?.resetMin ?? 0),
    },
    validationSchema: SCHEMA,
    onSubmit: async () => saveUse(false),
  });
  useSheetDiscardGuard(form.dirty);

  function saveUse(allowConflicts: boolean): void {
    const { resourceId, basis, quantity, resetMin } = form.values;
    const body = { basis, quantity: Number(quantity), resetMin: Number(resetMin), allowConflicts };
    if (!resourceUse) return creation.submit({ body: { ...body, activityId, resourceId } });
    update.submit({
      path: { use_id: resourceUse.id },
      body: { ...body, version: resourceUse.version },
    });
  }

  const { basis, resourceId } = form.values;
  const resource = resources.find(({ id }) => id === resourceId);
  return (
    <FormikProvider value={form}>
      {!resourceUse && (
        <ResourceChoice {...props} onCreated={(id) => void form.setFieldValue('resourceId', id)} />
      )}
      {resource && (
        <>
          <FormSelect
            name="basis"
            label={t('resources.use.basis')}
            options={BASES.map((value) => ({
              value,
              label: t(`resources.use.bases.${value}`),
              hint: t(`resources.use.basisHints.${value}`),
              icon: value === 'slot' ? 'clock' : 'user',
            }))}
          />
          {(resource.quantity > 1 || form.initialValues.quantity !== '1') && (
            <FormTextField
              name="quantity"
              kind="integer"
              label={t(`resources.use.quantity.${basis}`)}
            />
          )}
          {Number(form.values.quantity) > resource.quantity && (
            <Notice
              variant="warning"
              message={t('resources.use.aboveQuantity', { quantity: resource.quantity })}
            />
          )}
          <FormTextField
            name="resetMin"
            kind="integer"
            unit="min"
            label={t('resources.use.reset')}
            hint={t('resources.use.resetHint')}
          />
        </>
      )}
      <SheetFooter>
        <Row>
          {resourceUse && (
            <Button
              label={t('resources.use.remove')}
              variant="secondary"
              requiresConnection
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
          <Button
            label={t('common.save')}
            disabled={!resource}
            isBusy={creation.isPending || update.isPending}
            requiresConnection
            grow
            onPress={form.submitForm}
          />
        </Row>
      </SheetFooter>
      {overbooking.renderSheet(() => saveUse(true))}
      {resourceUse && isConfirmingRemoval && (
        <ConfirmSheet
          title={t('resources.use.removeTitle', { name: resource?.name })}
          message={t('resources.use.removeMessage')}
          confirmLabel={t('resources.use.removeConfirm')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletion.submit({ path: { use_id: resourceUse.id } })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FormikProvider>
  );
}

export function ResourceUseSheet(props: ResourceUseSheetProps): ReactElement {
  const { t } = useTranslation();
  const resource = props.resources.find(({ id }) => id === props.resourceUse?.resourceId);
  return (
    <Sheet title={resource?.name ?? t('resources.use.add')} onClose={props.onClose}>
      <ResourceUseForm {...props} />
    </Sheet>
  );
}
