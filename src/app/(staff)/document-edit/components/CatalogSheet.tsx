import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FreeLine, listActivitiesOptions, listProductsOptions } from '@/api';
import {
  Column,
  ListRow,
  SearchField,
  SegmentedControl,
  Sheet,
  Skeleton,
  Text,
} from '@/components';
import { QueryView } from '@/features/data';
import { useFormatter, useHasPermission, useWorkspace } from '@/features/workspace';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const PRODUCT_LIMIT = 20;
const MAX_LABEL_LENGTH = 200;

type PickerProps = { onSelect(line: FreeLine): void };

function CatalogRows({ lines, onSelect }: PickerProps & { lines: FreeLine[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (lines.length === 0) return <Text variant="metadata">{t('common.nothingMatches')}</Text>;
  return (
    <Column gap="none">
      {lines.map((line) => (
        <ListRow
          key={line.ticketTypeId ?? line.productId}
          icon={line.ticketTypeId ? 'tag' : 'shopping-bag'}
          title={line.label}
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

function TicketTypePicker({ onSelect }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const query = useQuery({
    ...listActivitiesOptions({ query: { locationId } }),
    select: ({ items }) =>
      items.flatMap((activity) =>
        activity.ticketTypes
          .filter(({ archived }) => !archived && !activity.archived)
          .map(({ id, label, priceCents, vatRate }) => ({
            ticketTypeId: id,
            label: `${activity.name} – ${label}`.slice(0, MAX_LABEL_LENGTH),
            qty: 1,
            unitCents: priceCents,
            vatRate,
          })),
      ),
  });
  return (
    <>
      <Text variant="metadata">{t('documentEditor.catalog.ticketsHint')}</Text>
      <QueryView query={query} skeleton={<Skeleton cardCount={2} lineCount={1} />}>
        {(lines) => <CatalogRows lines={lines} onSelect={onSelect} />}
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
        {(lines) => <CatalogRows lines={lines} onSelect={onSelect} />}
      </QueryView>
    </>
  );
}

/** Picks a ticket type or a product, at its price including VAT. */
export function CatalogSheet({
  onSelect,
  onClose,
}: PickerProps & { onClose(): void }): ReactElement {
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
      <Picker onSelect={onSelect} />
    </Sheet>
  );
}
