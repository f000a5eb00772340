import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createDataRequestMutation, listDataRequestsInfiniteOptions } from '@/api';
import {
  Button,
  EmptyState,
  Field,
  Footer,
  FormSection,
  SegmentedControl,
  showToast,
} from '@/components';
import { PagedList, usePagedQuery, useWrite } from '@/features/data';
import { type Period, PeriodFields } from '@/features/period';
import { DetailScreen } from '@/features/shell';
import { useToday } from '@/features/workspace';
import { type LocalDate, shiftDate } from '@/lib/dates';
import { LANGUAGES } from '@/lib/language';
import { useLanguage } from '@/lib/useLanguage';

import { ExportCard } from './components/ExportCard';

function getPreviousMonth(today: LocalDate): Period {
  const lastDay = shiftDate(`${today.slice(0, 7)}-01`, -1);
  return { from: `${lastDay.slice(0, 7)}-01`, to: lastDay };
}

export function ExportsPage(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(getPreviousMonth(useToday()));
  const [language, setLanguage] = useState(useLanguage());
  const query = usePagedQuery(
    listDataRequestsInfiniteOptions({ query: { kind: 'accounting_export' } }),
  );
  const request = useWrite(createDataRequestMutation(), {
    onSuccess: () => showToast('success', t('dataRequests.exports.requested')),
  });
  return (
    <DetailScreen isOrganizationWide title={t('dataRequests.exports.title')}>
      <PagedList
        query={query}
        header={
          <FormSection title={t('dataRequests.exports.new')}>
            <PeriodFields period={period} onChange={setPeriod} />
            <Field
              label={t('dataRequests.exports.format')}
              hint={t(`dataRequests.exports.formatHints.${language}`)}
            >
              <SegmentedControl
                options={LANGUAGES.map((value) => ({
                  value,
                  label: t(`shell.languages.${value}`),
                }))}
                value={language}
                onChange={setLanguage}
              />
            </Field>
          </FormSection>
        }
        renderItem={(dataRequest) => <ExportCard key={dataRequest.id} dataRequest={dataRequest} />}
        emptyState={
          <EmptyState
            icon="download"
            title={t('dataRequests.exports.emptyTitle')}
            message={t('dataRequests.exports.emptyMessage')}
          />
        }
      />
      <Footer>
        <Button
          label={t('dataRequests.exports.request')}
          isBusy={request.isPending}
          requiresConnection
          grow
          onPress={() =>
            request.submit({ body: { kind: 'accounting_export', ...period, language } })
          }
        />
      </Footer>
    </DetailScreen>
  );
}
