import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpeningRuleResponse } from '@/api';
import { ListRow, Section, Skeleton, Text, TextButton } from '@/components';
import { QueryView } from '@/features/data';
import { formatDateRange, formatWeekdays, useOpeningRulesQuery } from '@/features/opening-hours';
import { useHasPermission, useToday } from '@/features/workspace';
import { formatDate } from '@/lib/dates';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

function RuleRow({ rule, onPress }: { rule: OpeningRuleResponse; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { startDate, endDate, intervalMin } = rule;
  const times = joinDetails(
    rule.startTimes.join(', ') || `${rule.openingTime} – ${rule.closingTime}`,
    intervalMin !== null && t('openingHours.everyMinutes', { intervalMin }),
  );
  const dates = endDate
    ? formatDateRange(startDate, endDate, language)
    : startDate > today &&
      t('openingHours.fromDate', { date: formatDate(startDate, 'shortWithYear', language) });
  return (
    <ListRow
      icon={rule.isSeason ? 'calendar' : 'repeat'}
      title={joinDetails(rule.name, formatWeekdays(rule.weekdays, language))}
      subtitle={dates ? `${times}\n${dates}` : times}
      onPress={onPress}
    />
  );
}

export function OpeningRulesSection({ activityId }: { activityId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canEdit = useHasPermission('slot.manage');
  const openEditor = (ruleId?: string): void =>
    navigation.navigate('OpeningRule', { activityId, ruleId });
  return (
    <QueryView query={useOpeningRulesQuery(activityId)} skeleton={<Skeleton cardCount={1} />}>
      {(rules) => (
        <Section
          title={t('openingHours.title')}
          action={
            canEdit && (
              <TextButton
                label={t('activities.addItem')}
                accessibilityLabel={t('openingHours.add')}
                onPress={openEditor}
              />
            )
          }
        >
          {rules.length === 0 && <Text>{t('openingHours.empty')}</Text>}
          {rules.map((rule) => (
            <RuleRow
              key={rule.id}
              rule={rule}
              onPress={canEdit ? () => openEditor(rule.id) : undefined}
            />
          ))}
        </Section>
      )}
    </QueryView>
  );
}
