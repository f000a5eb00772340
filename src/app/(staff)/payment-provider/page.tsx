import { useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { t } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  getPaymentProviderOptions,
  type PaymentProviderResponse,
  updatePaymentProviderMutation,
} from '@/api';
import {
  Button,
  Card,
  Column,
  CopyField,
  Footer,
  FormSection,
  FormTextField,
  FormToggle,
  Message,
  Notice,
  ScrollPage,
  Text,
} from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { type SettingsFormProps, SettingsScreen } from '@/features/settings-form';
import { FormPage } from '@/features/shell';
import { useStackNavigation } from '@/lib/navigation';
import { webAddressSchema } from '@/lib/validation';

const SCHEMA = object({ checkoutUrl: webAddressSchema.required(() => t('validation.required')) });

function NewSecret(props: { secret: string; webhookUrl: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <ScrollPage>
        <Card>
          <Message
            icon="key"
            title={t('paymentProvider.secretTitle')}
            message={t('paymentProvider.secretMessage')}
          />
          <CopyField label={t('paymentProvider.secret')} text={props.secret} />
          <CopyField label={t('paymentProvider.webhookUrl')} text={props.webhookUrl} />
        </Card>
      </ScrollPage>
      <Footer>
        <Button label={t('paymentProvider.secretSaved')} grow onPress={navigation.goBack} />
      </Footer>
    </>
  );
}

function ProviderForm({
  settings,
  onReload,
}: SettingsFormProps<PaymentProviderResponse>): ReactElement {
  const { t } = useTranslation();
  const [saved] = useState(settings);
  const [response, setResponse] = useState<PaymentProviderResponse>();
  const isNew = saved.checkoutUrl === null;
  const form = useFormik({
    initialValues: {
      enabled: saved.enabled || isNew,
      checkoutUrl: saved.checkoutUrl ?? '',
      rotateSecret: false,
    },
    validationSchema: SCHEMA,
    onSubmit: async (values) =>
      write.submit({
        body: { ...values, checkoutUrl: values.checkoutUrl.trim(), version: saved.version },
      }),
  });
  const write = useWrite(updatePaymentProviderMutation(), {
    onSuccess: (data) => setResponse(data),
    onReload,
    onError: (error): boolean => showFieldErrors(form, error),
  });

  if (response?.secret) return <NewSecret {...response} secret={response.secret} />;
  return (
    <FormPage form={form} isPending={write.isPending} isSaved={response !== undefined}>
      <Card>
        <Column>
          <Text>{t('paymentProvider.introduction')}</Text>
          <FormToggle
            name="enabled"
            label={t('paymentProvider.enabled')}
            hint={t('paymentProvider.enabledHint')}
          />
        </Column>
      </Card>
      <FormSection title={t('paymentProvider.connection')}>
        <FormTextField
          name="checkoutUrl"
          kind="url"
          label={t('paymentProvider.checkoutUrl')}
          hint={t('paymentProvider.checkoutUrlHint')}
        />
        <CopyField
          label={t('paymentProvider.webhookUrl')}
          hint={t('paymentProvider.webhookUrlHint')}
          text={saved.webhookUrl}
        />
        {!isNew && (
          <FormToggle
            name="rotateSecret"
            label={t('paymentProvider.rotateSecret')}
            hint={t('paymentProvider.rotateSecretHint')}
          />
        )}
        {form.values.rotateSecret && (
          <Notice variant="warning" message={t('paymentProvider.rotateSecretWarning')} />
        )}
      </FormSection>
    </FormPage>
  );
}

export function PaymentProviderPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ ...getPaymentProviderOptions(), gcTime: 0 });
  return (
    <SettingsScreen
      isOrganizationWide
      title={t('paymentProvider.title')}
      query={query}
      Form={ProviderForm}
    />
  );
}
