import { type FormikProps, FormikProvider } from 'formik';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Footer, ScrollPage, showToast } from '@/components';
import { useStackNavigation } from '@/lib/navigation';

import { DiscardGuard } from './DiscardGuard';

type FormPageProps<Values> = {
  form: FormikProps<Values>;
  isPending: boolean;
  /** Lifts the discard guard, then calls `onSaved`. */
  isSaved: boolean;
  /** Defaults to going back with a confirmation. */
  onSaved?(): void;
  submitLabel?: string;
  children: ReactNode;
};

/** An editor's content inside a `DetailScreen`: its fields, a pinned Save, and the discard guard. */
export function FormPage<Values>(props: FormPageProps<Values>): ReactElement {
  const { form, isSaved, onSaved } = props;
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  const leaveScreen = useEffectEvent(() => {
    if (onSaved) return onSaved();
    showToast('success', t('common.saved'));
    navigation.goBack();
  });
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  async function submitForm(): Promise<void> {
    // The invalid field may be scrolled out of view.
    const errors = await form.validateForm();
    if (Object.keys(errors).length > 0) showToast('error', t('validation.checkFields'));
    await form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <ScrollPage>{props.children}</ScrollPage>
      <Footer>
        <Button
          label={props.submitLabel ?? t('common.save')}
          isBusy={props.isPending}
          requiresConnection
          grow
          onPress={submitForm}
        />
      </Footer>
      <DiscardGuard hasUnsavedChanges={form.dirty && !isSaved} />
    </FormikProvider>
  );
}
