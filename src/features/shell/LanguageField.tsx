import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentMemberQueryKey, setMemberLanguageMutation } from '@/api';
import { Field, SegmentedControl } from '@/components';
import { useWrite } from '@/features/data';
import { useWorkspace } from '@/features/workspace';
import { LANGUAGES } from '@/lib/language';
import { useLanguage } from '@/lib/useLanguage';

/** The member's language, which follows them to every device. */
export function LanguageField(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { member } = useWorkspace();
  const write = useWrite(setMemberLanguageMutation(), {
    onSuccess: (_data, { body }) =>
      queryClient.setQueryData(getCurrentMemberQueryKey(), { ...member, ...body }),
  });
  return (
    <Field label={t('shell.language')}>
      <SegmentedControl
        options={LANGUAGES.map((value) => ({ value, label: t(`shell.languages.${value}`) }))}
        value={useLanguage()}
        onChange={(language) => write.submit({ body: { language } })}
      />
    </Field>
  );
}
