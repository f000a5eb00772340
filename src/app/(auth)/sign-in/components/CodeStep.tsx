import { type ReactElement, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type OrganizationSummary,
  requestSignInCodeMutation,
  verifySignInCodeMutation,
} from '@/api';
import { describeError, getProblem } from '@/api/errors';
import { Button, ListRow, Notice, Row, showToast, Text, TextButton } from '@/components';
import { useWrite } from '@/features/data';
import { useBackHandler } from '@/lib/useBackHandler';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useLanguage } from '@/lib/useLanguage';
import { useAuthStore } from '@/stores/authStore';

import { CODE_LENGTH, CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(now);
  const request = useWrite(requestSignInCodeMutation(), {
    onSuccess: () => {
      setSentAt(now);
      showToast('success', t('signIn.codeResent'));
    },
  });
  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.round((now.getTime() - sentAt.getTime()) / 1000);
  if (remainingSeconds > 0) {
    return (
      <Text variant="metadata" tabular>
        {t('signIn.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
      </Text>
    );
  }
  return (
    <TextButton
      label={t('signIn.resend')}
      onPress={() => request.submit({ body: { email, language } })}
    />
  );
}

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [organizations, setOrganizations] = useState<OrganizationSummary[] | null>(null);
  useBackHandler(onChangeEmail);
  const verification = useWrite(verifySignInCodeMutation(), {
    onSuccess: ({ token }) => useAuthStore.setState({ token, hasExpired: false }),
    onError: (error) => {
      const problem = getProblem(error);
      if (problem?.code === 'organization_required') {
        setOrganizations(problem.values.organizations as OrganizationSummary[]);
        return true;
      }
      if (problem?.code !== 'sign_in_code_invalid') return false;
      setOrganizations(null);
      setCode('');
      setErrorMessage(describeError(error));
      return true;
    },
  });

  function changeCode(value: string): void {
    setCode(value);
    setErrorMessage(null);
    if (value.length === CODE_LENGTH) verification.submit({ body: { email, code: value } });
  }

  if (organizations) {
    return (
      <>
        <Text variant="title" role="heading">
          {t('signIn.chooseOrganization')}
        </Text>
        {organizations.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="briefcase"
            title={name}
            onPress={() => verification.submit({ body: { email, code, organizationId: id } })}
          />
        ))}
      </>
    );
  }
  return (
    <>
      <Text variant="title" role="heading">
        {t('signIn.checkEmail')}
      </Text>
      <Text>
        <Trans
          i18nKey="signIn.codeSent"
          components={{ email: <Text variant="bodyStrong">{email}</Text> }}
        />
      </Text>
      <CodeInput value={code} hasError={errorMessage !== null} onChange={changeCode} />
      {errorMessage && <Notice variant="error" message={errorMessage} />}
      <Button
        label={t('signIn.title')}
        variant="brand"
        disabled={code.length < CODE_LENGTH}
        isBusy={verification.isPending}
        onPress={() => changeCode(code)}
      />
      <Row style={styles.links}>
        <TextButton label={t('signIn.changeEmail')} onPress={onChangeEmail} />
        <ResendButton email={email} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', flexWrap: 'wrap', marginVertical: -8 },
});
