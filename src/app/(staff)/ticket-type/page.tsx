import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  type ActivityResponse,
  createTicketTypeMutation,
  type TicketTypeResponse,
  updateTicketTypeMutation,
} from '@/api';
import { Card, FieldRow, FormSection, FormTextField, FormToggle, Notice } from '@/components';
import { showFieldErrors, useReload, useWrite } from '@/features/data';
import { ActivityQueryPage } from '@/features/opening-hours';
import { DetailScreen, FormPage } from '@/features/shell';
import { formatMoneyInput, parseMoney } from '@/lib/money';
import type { PageProps } from '@/lib/navigation';
import { formatDecimal, parsePercentage } from '@/lib/numbers';
import { useLanguage } from '@/lib/useLanguage';
import { moneySchema, percentageSchema, requiredTextSchema } from '@/lib/validation';

const SCHEMA = object({
  label: requiredTextSchema,
  priceCents: moneySchema,
  vatRate: percentageSchema,
});

type TicketTypeFormProps = {
  activity: ActivityResponse;
  ticketType?: TicketTypeResponse;
  onReload(): void;
};

function TicketTypeForm(props: TicketTypeFormProps): ReactElement {
  const { activity } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const [ticketType] = useState(props.ticketType);
  const form = useFormik({
    initialValues: {
      label: ticketType?.label ?? '',
      priceCents: ticketType ? formatMoneyInput(ticketType.priceCents, language) : '',
      // The ticket types of one activity usually share a rate.
      vatRate: formatDecimal((ticketType ?? activity.ticketTypes.at(-1))?.vatRate ?? '', language),
      staffOnly: ticketType?.staffOnly ?? false,
      archived: ticketType?.archived ?? false,
    },
    validationSchema: SCHEMA,
    onSubmit: async ({ archived, ...values }) => {
      const priceCents = parseMoney(values.priceCents);
      const vatRate = parsePercentage(values.vatRate);
      if (priceCents === null || vatRate === null) return;
      const body = { ...values, priceCents, vatRate };
      if (!ticketType) return creation.submit({ body: { ...body, activityId: activity.id } });
      const path = { ticket_type_id: ticketType.id };
      update.submit({ path, body: { ...body, archived, version: ticketType.version } });
    },
  });
  const onError = (error: unknown): boolean => showFieldErrors(form, error);
  const creation = useWrite(createTicketTypeMutation(), { onError });
  const update = useWrite(updateTicketTypeMutation(), { onError, onReload: props.onReload });
  const write = ticketType ? update : creation;
  return (
    <FormPage form={form} isPending={write.isPending} isSaved={write.isSuccess}>
      <FormSection title={activity.name}>
        <FormTextField
          name="label"
          label={t('common.name')}
          hint={t('activities.ticketTypes.labelHint')}
        />
        <FieldRow>
          <FormTextField
            name="priceCents"
            kind="decimal"
            unit="€"
            label={t('activities.ticketTypes.price')}
          />
          <FormTextField
            name="vatRate"
            kind="decimal"
            unit="%"
            label={t('activities.ticketTypes.vatRate')}
          />
        </FieldRow>
        <FormToggle
          name="staffOnly"
          label={t('activities.ticketTypes.staffOnly')}
          hint={t('activities.ticketTypes.staffOnlyHint')}
        />
        {ticketType && <Notice message={t('activities.ticketTypes.changeNotice')} />}
      </FormSection>
      {ticketType && (
        <Card>
          <FormToggle
            name="archived"
            label={t('activities.ticketTypes.archive')}
            hint={t('activities.ticketTypes.archiveHint')}
          />
        </Card>
      )}
    </FormPage>
  );
}

export function TicketTypePage({ route }: PageProps<'TicketType'>): ReactElement {
  const { activityId, ticketTypeId } = route.params;
  const { t } = useTranslation();
  const { key, reload } = useReload();
  return (
    <DetailScreen title={t(`activities.ticketTypes.${ticketTypeId ? 'edit' : 'new'}`)}>
      <ActivityQueryPage activityId={activityId}>
        {(activity) => (
          <TicketTypeForm
            key={key}
            activity={activity}
            ticketType={activity.ticketTypes.find(({ id }) => id === ticketTypeId)}
            onReload={reload}
          />
        )}
      </ActivityQueryPage>
    </DetailScreen>
  );
}
