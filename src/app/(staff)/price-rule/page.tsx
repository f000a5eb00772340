import { useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ActivityResponse,
  getPriceListOptions,
  getPriceListQueryKey,
  type PriceListResponse,
  type PriceRule,
  replacePriceListMutation,
} from '@/api';
import {
  Card,
  ConfirmSheet,
  FormSection,
  FormSkeleton,
  FormTextField,
  ListRow,
  Notice,
} from '@/components';
import { QueryPage, useWrite } from '@/features/data';
import { ActivityQueryPage } from '@/features/opening-hours';
import { DetailScreen, FormPage } from '@/features/shell';
import { type PageProps, useStackNavigation } from '@/lib/navigation';
import { useLanguage } from '@/lib/useLanguage';

import { ConditionFields } from './components/ConditionFields';
import { PriceFields } from './components/PriceFields';
import { createRuleValues, insertRule, RULE_SCHEMA, toPriceRule } from './values';

type RuleFormProps = {
  activity: ActivityResponse;
  priceList: PriceListResponse;
  ruleIndex?: string;
};

function RuleForm({ activity, priceList, ruleIndex }: RuleFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [{ rules, version }] = useState(priceList);
  const rule = ruleIndex ? rules[Number(ruleIndex)] : undefined;
  const [ticketTypes] = useState(() =>
    activity.ticketTypes.filter(
      ({ id, archived }) => !archived || rule?.prices.some((price) => price.ticketTypeId === id),
    ),
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const path = { activity_id: activity.id };
  const replacement = useWrite(replacePriceListMutation(), {
    updatedQueryKey: getPriceListQueryKey({ path }),
    onSuccess: () => setIsDeleting(false),
    // After someone else's change, `ruleIndex` may name another rule.
    onReload: () => navigation.goBack(),
  });
  const saveRules = (newRules: PriceRule[]): void =>
    replacement.submit({ path, body: { version, rules: newRules } });
  const form = useFormik({
    initialValues: createRuleValues(rule, ticketTypes, useLanguage()),
    validationSchema: RULE_SCHEMA,
    onSubmit: async (values) => {
      const editedRule = toPriceRule(values, ticketTypes);
      if (rule) saveRules(rules.map((other) => (other === rule ? editedRule : other)));
      else saveRules(insertRule(rules, editedRule));
    },
  });
  return (
    <FormPage form={form} isPending={replacement.isPending} isSaved={replacement.isSuccess}>
      <FormSection title={activity.name}>
        <FormTextField name="name" label={t('common.name')} hint={t('pricing.editor.nameHint')} />
        {rule && <Notice message={t('pricing.editor.soldNotice')} />}
      </FormSection>
      <ConditionFields allowsHours={activity.admission === 'timed'} />
      <PriceFields ticketTypes={ticketTypes} />
      {rule && (
        <Card>
          <ListRow
            icon="trash-2"
            title={t('pricing.editor.delete')}
            isDestructive
            trailing={null}
            onPress={() => setIsDeleting(true)}
          />
        </Card>
      )}
      {rule && isDeleting && (
        <ConfirmSheet
          title={t('pricing.editor.deleteTitle', { name: rule.name })}
          message={t('pricing.editor.deleteMessage')}
          confirmLabel={t('pricing.editor.delete')}
          isDestructive
          isBusy={replacement.isPending}
          onConfirm={() => saveRules(rules.filter((other) => other !== rule))}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormPage>
  );
}

export function PriceRulePage({ route }: PageProps<'PriceRule'>): ReactElement {
  const { activityId, ruleIndex } = route.params;
  const { t } = useTranslation();
  const query = useQuery(getPriceListOptions({ path: { activity_id: activityId } }));
  return (
    <DetailScreen title={t(ruleIndex ? 'pricing.editor.edit' : 'pricing.editor.new')}>
      <ActivityQueryPage activityId={activityId}>
        {(activity) => (
          <QueryPage query={query} skeleton={<FormSkeleton />}>
            {(priceList) => (
              <RuleForm activity={activity} priceList={priceList} ruleIndex={ruleIndex} />
            )}
          </QueryPage>
        )}
      </ActivityQueryPage>
    </DetailScreen>
  );
}
