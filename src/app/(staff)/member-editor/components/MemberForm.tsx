import { type FormikProps, useFormik } from 'formik';
import { t as translate } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import {
  createMemberMutation,
  type MemberCreate,
  type MemberResponse,
  type Role,
  updateMemberMutation,
} from '@/api';
import { describeError, getProblem } from '@/api/errors';
import {
  Card,
  Column,
  FormTextField,
  Icon,
  ListRow,
  Notice,
  Section,
  showToast,
  Text,
  ToggleRow,
} from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { FormPage } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { requiredEmailSchema, requiredTextSchema } from '@/lib/validation';

const ROLES: Role[] = ['staff', 'cashier', 'manager', 'owner'];

const SCHEMA = object({
  displayName: requiredTextSchema,
  email: requiredEmailSchema,
  locationIds: array().when('role', ([role], schema) =>
    role === 'owner' ? schema : schema.min(1, () => translate('team.locationRequired')),
  ),
});

function LocationToggles({ form }: { form: FormikProps<MemberCreate> }): ReactElement {
  const { t } = useTranslation();
  const { locations } = useWorkspace();
  const { role, locationIds } = form.values;
  if (role === 'owner') return <Text>{t('team.ownerLocations')}</Text>;
  return (
    <>
      {locations.map(({ id, name }) => (
        <ToggleRow
          key={id}
          label={name}
          value={locationIds.includes(id)}
          onChange={(isSelected) =>
            void form.setFieldValue(
              'locationIds',
              isSelected ? [...locationIds, id] : locationIds.filter((other) => other !== id),
            )
          }
        />
      ))}
      {form.errors.locationIds && <Notice variant="error" message={t('team.locationRequired')} />}
    </>
  );
}

export function MemberForm(props: { member?: MemberResponse; onReload?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const workspace = useWorkspace();
  // As it was when the form opened, so that a concurrent edit is detected.
  const [member] = useState(props.member);
  const isSelf = member?.id === workspace.member.id;

  function showError(error: unknown): boolean {
    if (getProblem(error)?.code !== 'member_email_taken') return showFieldErrors(form, error);
    form.setFieldError('email', describeError(error));
    return true;
  }
  const writeOptions = { onError: showError, onReload: props.onReload };
  const creation = useWrite(createMemberMutation(), writeOptions);
  const update = useWrite(updateMemberMutation(), writeOptions);
  const form: FormikProps<MemberCreate> = useFormik<MemberCreate>({
    initialValues: {
      displayName: member?.displayName ?? '',
      email: member?.email ?? '',
      role: member?.role ?? 'staff',
      locationIds: member?.locationIds ?? [workspace.location.id],
    },
    validationSchema: SCHEMA,
    onSubmit: (body) => {
      if (!member) return creation.submit({ body });
      update.submit({ path: { member_id: member.id }, body: { ...body, version: member.version } });
    },
  });

  function confirmInvitation(): void {
    showToast('success', t('team.invitationSent', { email: form.values.email.trim() }));
    navigation.goBack();
  }

  const losesOverrides = member && member.overrideCount > 0 && member.role !== form.values.role;
  return (
    <FormPage
      form={form}
      isPending={creation.isPending || update.isPending}
      isSaved={creation.isSuccess || update.isSuccess}
      onSaved={member ? undefined : confirmInvitation}
      submitLabel={member ? undefined : t('team.sendInvitation')}
    >
      <Card>
        <Column gap="sm">
          <FormTextField name="displayName" label={t('common.name')} kind="name" />
          <FormTextField
            name="email"
            label={t('common.email')}
            hint={t(`team.emailHint.${isSelf ? 'own' : member ? 'change' : 'invite'}`)}
            kind="email"
            readOnly={isSelf}
          />
        </Column>
      </Card>
      <Section title={t('team.role')}>
        {ROLES.filter((role) => role !== 'owner' || workspace.member.role === 'owner').map(
          (role) => {
            const isChecked = role === form.values.role;
            return (
              <ListRow
                key={role}
                title={t(`shell.roles.${role}`)}
                subtitle={t(`team.roleHints.${role}`)}
                isChecked={isChecked}
                leading={
                  <Icon
                    name={isChecked ? 'check-circle' : 'circle'}
                    color={isChecked ? 'primary' : 'inputBorder'}
                    size={22}
                  />
                }
                trailing={null}
                onPress={() => void form.setFieldValue('role', role)}
              />
            );
          },
        )}
        {losesOverrides && <Notice variant="warning" message={t('team.roleClearsOverrides')} />}
      </Section>
      <Section title={t('team.locations')}>
        <LocationToggles form={form} />
      </Section>
    </FormPage>
  );
}
