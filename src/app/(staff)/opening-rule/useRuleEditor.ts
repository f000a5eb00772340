import { type FormikProps, useFormik } from 'formik';
import { t } from 'i18next';
import { useState } from 'react';

import {
  type ActivityResponse,
  createOpeningRuleMutation,
  deleteOpeningRuleMutation,
  type OpeningRuleFields,
  type OpeningRulePreview,
  type OpeningRuleResponse,
  previewOpeningRuleMutation,
  replaceOpeningRuleMutation,
} from '@/api';
import { getProblem } from '@/api/errors';
import { showFieldErrors, useWrite } from '@/features/data';
import { useToday } from '@/features/workspace';

import { createRuleValues, RULE_SCHEMA, type RuleValues, toRuleFields } from './values';

/** A previewed change that awaits confirmation. Without `fields`, it is a deletion. */
type Draft = { preview: OpeningRulePreview; fields?: OpeningRuleFields | null };

type RuleEditor = {
  form: FormikProps<RuleValues>;
  draft: Draft | null;
  isPreviewing: boolean;
  isSaving: boolean;
  isSaved: boolean;
  previewDeletion(): void;
  confirmDraft(): void;
  discardDraft(): void;
};

/** Submitting the form asks for a preview; nothing is saved until `confirmDraft`. */
export function useRuleEditor(
  activity: ActivityResponse,
  rule: OpeningRuleResponse | undefined,
  onReload: () => void,
): RuleEditor {
  const [draft, setDraft] = useState<Draft | null>(null);
  const discardDraft = (): void => setDraft(null);
  const target = { activityId: activity.id, ruleId: rule?.id };
  const form = useFormik({
    initialValues: createRuleValues(activity, rule, useToday()),
    validationSchema: RULE_SCHEMA,
    onSubmit: async (values) => preview.submit({ body: { ...target, rule: toRuleFields(values) } }),
  });
  const preview = useWrite(previewOpeningRuleMutation(), {
    onSuccess: (data, { body }) => setDraft({ preview: data, fields: body.rule }),
    onError: (error): boolean => {
      if (getProblem(error)?.errors[0]?.field !== 'closingTime')
        return showFieldErrors(form, error);
      const { durationMin } = activity;
      form.setFieldError('closingTime', t('openingHours.tooShort', { durationMin }));
      return true;
    },
  });
  const options = { onSuccess: discardDraft, onReload };
  const creation = useWrite(createOpeningRuleMutation(), options);
  const replacement = useWrite(replaceOpeningRuleMutation(), options);
  const deletion = useWrite(deleteOpeningRuleMutation(), options);
  const writes = [creation, replacement, deletion];

  function confirmDraft(): void {
    const fields = draft?.fields;
    if (rule) {
      const { version } = rule;
      const path = { rule_id: rule.id };
      if (fields) replacement.submit({ path, body: { ...fields, version } });
      else deletion.submit({ path, query: { version } });
    } else if (fields) {
      creation.submit({ body: { ...fields, activityId: activity.id } });
    }
  }

  return {
    form,
    draft,
    isPreviewing: preview.isPending,
    isSaving: writes.some((write) => write.isPending),
    isSaved: writes.some((write) => write.isSuccess),
    previewDeletion: () => preview.submit({ body: target }),
    confirmDraft,
    discardDraft,
  };
}
