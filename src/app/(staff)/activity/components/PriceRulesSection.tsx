import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getPriceListOptions,
  getPriceListQueryKey,
  type PriceListResponse,
  type PriceRule,
  replacePriceListMutation,
} from '@/api';
import {
  Column,
  Divider,
  IconButton,
  ListRow,
  Row,
  Section,
  Skeleton,
  Text,
  TextButton,
} from '@/components';
import { QueryView, useWrite } from '@/features/data';
import { formatDateRange, formatWeekdays, WEEKDAYS } from '@/features/opening-hours';
import { formatPriceRange } from '@/features/pricing';
import { useHasPermission } from '@/features/workspace';
import { formatDate } from '@/lib/dates';
import type { Language } from '@/lib/language';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

function describeSeason(rule: PriceRule, language: Language): string | null {
  const { startDate, endDate } = rule;
  if (startDate && endDate) {
    if (!rule.repeatsYearly) return formatDateRange(startDate, endDate, language);
    const dates = [startDate, endDate].map((date) => formatDate(date, 'short', language));
    return t('pricing.everyYear', { dates: dates.join(' – ') });
  }
  const date = startDate ?? endDate;
  if (!date) return null;
  const values = { date: formatDate(date, 'shortWithYear', language) };
  return t(startDate ? 'openingHours.fromDate' : 'pricing.untilDate', values);
}

function describeRule(rule: PriceRule, language: Language): string {
  const { weekdays = WEEKDAYS, startTime, endTime, prices } = rule;
  const conditions = joinDetails(
    describeSeason(rule, language),
    weekdays.length < WEEKDAYS.length && formatWeekdays(weekdays, language),
    startTime && `${startTime}\u00a0–\u00a0${endTime}`,
  );
  const amounts = prices.map(({ priceCents }) => priceCents);
  const range = formatPriceRange(Math.min(...amounts), Math.max(...amounts), language);
  const hasTiers = prices.some(({ minPartySize = 1 }) => minPartySize > 1);
  const priceText = joinDetails(range, hasTiers && t('pricing.byPartySize'));
  return `${conditions || t('pricing.always')}\n${priceText}`;
}

function RuleList({ priceList }: { priceList: PriceListResponse }): ReactElement {
  const { activityId, rules, version } = priceList;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const canEdit = useHasPermission('catalog.manage');
  const path = { activity_id: activityId };
  const replacement = useWrite(replacePriceListMutation(), {
    updatedQueryKey: getPriceListQueryKey({ path }),
  });
  const openEditor = (ruleIndex?: number): void =>
    navigation.navigate('PriceRule', { activityId, ruleIndex: ruleIndex?.toString() });

  function moveRuleUp(rule: PriceRule, index: number): void {
    const reorderedRules = rules.filter((other) => other !== rule);
    reorderedRules.splice(index - 1, 0, rule);
    replacement.submit({ path, body: { version, rules: reorderedRules } });
  }

  return (
    <Section
      title={t('pricing.title')}
      action={
        canEdit && (
          <TextButton
            label={t('activities.addItem')}
            accessibilityLabel={t('pricing.add')}
            onPress={openEditor}
          />
        )
      }
    >
      {rules.length === 0 && <Text>{t('pricing.empty')}</Text>}
      {rules.length > 1 && <Text variant="metadata">{t('pricing.priority')}</Text>}
      {rules.map((rule, index) => (
        <Row key={index} gap="none">
          <Column grow>
            <ListRow
              icon={rule.startDate ? 'calendar' : rule.startTime ? 'clock' : 'sliders'}
              title={rule.name}
              subtitle={describeRule(rule, language)}
              trailing={index > 0 ? null : undefined}
              onPress={canEdit ? () => openEditor(index) : undefined}
            />
          </Column>
          {canEdit && index > 0 && (
            <IconButton
              icon="arrow-up"
              label={t('pricing.moveUp', { name: rule.name })}
              color="primary"
              disabled={replacement.isPending}
              requiresConnection
              onPress={() => moveRuleUp(rule, index)}
            />
          )}
        </Row>
      ))}
      {rules.length > 0 && (
        <>
          <Divider />
          <ListRow
            icon="eye"
            title={t('pricing.preview.open')}
            onPress={() => navigation.navigate('PricePreview', { activityId })}
          />
        </>
      )}
    </Section>
  );
}

export function PriceRulesSection({ activityId }: { activityId: string }): ReactElement {
  const query = useQuery(getPriceListOptions({ path: { activity_id: activityId } }));
  return (
    <QueryView query={query} skeleton={<Skeleton cardCount={1} />}>
      {(priceList) => <RuleList priceList={priceList} />}
    </QueryView>
  );
}
