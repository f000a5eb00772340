import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ActivityResponse,
  type FreeLine,
  listActivitiesOptions,
  listProductsOptions,
  type PricePeriod,
} from '@/api';
import {
  Column,
  ListRow,
  SearchField,
  SegmentedControl,
  Sheet,
  Skeleton,
  Text,
} from '@/components';
import { QueryPlaceholder, QueryView } from '@/features/data';
import { formatPartySizes, useDayPricesQuery } from '@/features/pricing';
import { useFormatter, useHasPermission, useToday, useWorkspace } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const PRODUCT_LIMIT = 20;
const MAX_LABEL_LENGTH = 200;

type PickerProps = { onSelect(line: FreeLine): void };

type TicketPickerProps = PickerProps & { serviceDate: LocalDate | null };

type CatalogEntry = { line: FreeLine; subtitle?: string };

function getEntryKey({ line, subtitle }: CatalogEntry): string {
  return [line.ticketTypeId ?? line.productId, line.unitCents, subtitle].join();
}

function CatalogRows({
  entries,
  onSelect,
}: PickerProps & { entries: CatalogEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (entries.length === 0) return <Text variant="metadata">{t('common.nothingMatches')}</Text>;
  return (
    <Column gap="none">
      {entries.map(({ line, subtitle }) => (
        <ListRow
          key={getEntryKey({ line, subtitle })}
          icon={line.ticketTypeId ? 'tag' : 'shopping-bag'}
          title={line.label}
          subtitle={subtitle}
          trailing={
            <Text variant="bodyStrong" color="priceText" tabular>
              {formatMoney(line.unitCents)}
            </Text>
          }
          onPress={() => onSelect(line)}
        />
      ))}
    </Column>
  );
}

/** One entry for each price that a ticket type has on the day. */
function listTicketEntries(activity: ActivityResponse, periods?: PricePeriod[]): CatalogEntry[] {
  const ticketTypes = activity.ticketTypes.filter(({ archived }) => !archived);
  return ticketTypes.flatMap(({ id, label, priceCents, vatRate }) => {
    const line = {
      ticketTypeId: id,
      label: `${activity.name} – ${label}`.slice(0, MAX_LABEL_LENGTH),
      qty: 1,
      unitCents: priceCents,
      vatRate,
    };
    if (!periods) return [{ line }];
    const entries = periods
      .flatMap(({ prices }) => prices.filter(({ ticketTypeId }) => ticketTypeId === id))
      .flatMap(({ tiers }) =>
        tiers.map(({ unitCents, minPartySize, ruleName }, index) => ({
          line: { ...line, unitCents, qty: minPartySize },
          subtitle: joinDetails(ruleName, formatPartySizes(tiers, index)),
        })),
      );
    return [...new Map(entries.map((entry) => [getEntryKey(entry), entry])).values()];
  });
}

function TicketTypePicker({ serviceDate, onSelect }: TicketPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const date = serviceDate ?? today;
  const locationId = useWorkspace().location.id;
  const activitiesQuery = useQuery(listActivitiesOptions({ query: { locationId } }));
  const pricesQuery = useDayPricesQuery(date);
  const dayPrices = pricesQuery.data;
  const skeleton = <Skeleton cardCount={2} lineCount={1} />;
  if (!dayPrices) return <QueryPlaceholder query={pricesQuery} skeleton={skeleton} />;
  return (
    <>
      <Text variant="metadata">
        {dayPrices.size > 0 && `${t('pricing.catalogDate', { date: formatDate(date, 'full') })} `}
        {t('documentEditor.catalog.ticketsHint')}
      </Text>
      <QueryView query={activitiesQuery} skeleton={skeleton}>
        {({ items }) => (
          <CatalogRows
            entries={items
              .filter(({ archived }) => !archived)
              .flatMap((activity) => listTicketEntries(activity, dayPrices.get(activity.id)))}
            onSelect={onSelect}
          />
        )}
      </QueryView>
    </>
  );
}

function ProductPicker({ onSelect }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const query = useQuery({
    ...listProductsOptions({ query: { locationId, search, limit: PRODUCT_LIMIT } }),
    placeholderData: keepPreviousData,
    select: ({ items }) =>
      items.map(({ id, name, priceCents, vatRate }) => ({
        productId: id,
        label: name,
        qty: 1,
        unitCents: priceCents,
        vatRate,
      })),
  });
  return (
    <>
      <SearchField
        placeholder={t('documentEditor.catalog.search')}
        value={text}
        onChangeText={setText}
      />
      <QueryView query={query} skeleton={<Skeleton cardCount={2} lineCount={1} />}>
        {(lines) => <CatalogRows entries={lines.map((line) => ({ line }))} onSelect={onSelect} />}
      </QueryView>
    </>
  );
}

/** Picks a ticket type or a product, at its price including VAT. */
export function CatalogSheet({
  onSelect,
  serviceDate,
  onClose,
}: TicketPickerProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const canViewProducts = useHasPermission('inventory.view');
  const [tab, setTab] = useState<'tickets' | 'products'>('tickets');
  const Picker = tab === 'tickets' ? TicketTypePicker : ProductPicker;
  return (
    <Sheet title={t('documentEditor.catalog.title')} onClose={onClose}>
      {canViewProducts && (
        <SegmentedControl
          options={[
            { value: 'tickets', label: t('documentEditor.catalog.tickets') },
            { value: 'products', label: t('documentEditor.catalog.products') },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
      <Picker serviceDate={serviceDate} onSelect={onSelect} />
    </Sheet>
  );
}
