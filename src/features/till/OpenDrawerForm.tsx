import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { openCashSessionMutation } from '@/api';
import { Button, FormTextField } from '@/components';
import { useWrite } from '@/features/data';
import { parseMoney } from '@/lib/money';
import { moneySchema } from '@/lib/validation';

const SCHEMA = object({ openingFloat: moneySchema });

/** The field starts empty, so that the float is counted rather than carried over. */
export function OpenDrawerForm(props: { tillId: string; onOpened?(): void }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(openCashSessionMutation(), { onSuccess: props.onOpened });
  const form = useFormik({
    initialValues: { openingFloat: '' },
    validationSchema: SCHEMA,
    onSubmit: ({ openingFloat }) =>
      write.submit({
        path: { till_id: props.tillId },
        body: { openingFloatCents: parseMoney(openingFloat) ?? 0 },
      }),
  });
  return (
    <FormikProvider value={form}>
      <FormTextField
        name="openingFloat"
        label={t('tills.open.float')}
        hint={t('tills.open.floatHint')}
        kind="decimal"
        unit="€"
        onSubmitEditing={() => void form.submitForm()}
      />
      <Button
        label={t('tills.open.action')}
        isBusy={write.isPending}
        requiresConnection
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}
