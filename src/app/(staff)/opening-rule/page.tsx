import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityResponse, OpeningRuleResponse } from '@/api';
import {
  Card,
  FieldRow,
  FormDateField,
  FormSection,
  FormSkeleton,
  FormTextField,
  FormToggle,
  ListRow,
} from '@/components';
import { QueryPage, useReload } from '@/features/data';
import { ActivityQueryPage, useOpeningRulesQuery, WeekdayField } from '@/features/opening-hours';
import { DetailScreen, FormPage } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

import { PreviewSheet } from './components/PreviewSheet';
import { TimeFields } from './components/TimeFields';
import { useRuleEditor } from './useRuleEditor';

type RuleFormProps = { activity: ActivityResponse; rule?: OpeningRuleResponse; onReload(): void };

function RuleForm(props: RuleFormProps): ReactElement {
  const { t } = useTranslation();
  const [rule] = useState(props.rule);
  const editor = useRuleEditor(props.activity, rule, props.onReload);
  const { isSeason, hasEndDate } = editor.form.values;
  return (
    <FormPage
      form={editor.form}
      isPending={editor.isPreviewing}
      isSaved={editor.isSaved}
      submitLabel={t('openingHours.preview.open')}
    >
      <FormSection title={props.activity.name}>
        <WeekdayField />
        <TimeFields />
      </FormSection>
      <FormSection title={t('openingHours.period')}>
        <FormToggle
          name="isSeason"
          label={t('openingHours.season')}
          hint={t('openingHours.seasonHint')}
        />
        {isSeason ? (
          <FormTextField name="name" label={t('openingHours.seasonName')} />
        ) : (
          <FormToggle name="hasEndDate" label={t('openingHours.hasEndDate')} />
        )}
        <FieldRow>
          <FormDateField name="startDate" label={t('openingHours.startDate')} />
          {(isSeason || hasEndDate) && (
            <FormDateField name="endDate" label={t('openingHours.endDate')} />
          )}
        </FieldRow>
      </FormSection>
      {rule && (
        <Card>
          <ListRow
            icon="trash-2"
            title={t('openingHours.delete')}
            isDestructive
            trailing={null}
            onPress={editor.previewDeletion}
          />
        </Card>
      )}
      {editor.draft && (
        <PreviewSheet
          preview={editor.draft.preview}
          isDeletion={!editor.draft.fields}
          isBusy={editor.isSaving}
          onConfirm={editor.confirmDraft}
          onClose={editor.discardDraft}
        />
      )}
    </FormPage>
  );
}

export function OpeningRulePage({ route }: PageProps<'OpeningRule'>): ReactElement {
  const { activityId, ruleId } = route.params;
  const { t } = useTranslation();
  const { key, reload } = useReload();
  const rulesQuery = useOpeningRulesQuery(activityId);
  return (
    <DetailScreen title={t('openingHours.title')}>
      <ActivityQueryPage activityId={activityId}>
        {(activity) => (
          <QueryPage query={rulesQuery} skeleton={<FormSkeleton />}>
            {(rules) => (
              <RuleForm
                key={key}
                activity={activity}
                rule={rules.find(({ id }) => id === ruleId)}
                onReload={reload}
              />
            )}
          </QueryPage>
        )}
      </ActivityQueryPage>
    </DetailScreen>
  );
}
