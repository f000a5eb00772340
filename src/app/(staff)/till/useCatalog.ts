import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTillCatalogOptions, type PricePeriod, type SlotResponse } from '@/api';
import { useRefresh } from '@/features/data';
import { useDayPricesQuery } from '@/features/pricing';
import {
  describePartyRange,
  hasStarted,
  useActivitiesQuery,
  useSlotsQuery,
} from '@/features/slots';
import { useFormatter, useToday, useWorkspace } from '@/features/workspace';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { updateBasketPrices } from '@/stores/basketStore';

import {
  buildGiftCardItem,
  buildProductItem,
  buildTicketItems,
  type CatalogItem,
  findNextSlot,
} from './catalog';

export type Catalog = {
  items: CatalogItem[];
  itemsById: Map<string, CatalogItem>;
  favoriteIds: string[];
  /** Today's slots. */
  slots: SlotResponse[];
};

type CatalogQuery = { data: Catalog | undefined; error: unknown; refetch(): Promise<unknown> };

/** Everything that the location sells. The basket's prices follow it. */
export function useCatalogQuery(): CatalogQuery {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useCurrentTime();
  const locationId = useWorkspace().location.id;
  const productsQuery = useQuery(getTillCatalogOptions({ query: { locationId } }));
  const activitiesQuery = useActivitiesQuery();
  const today = useToday();
  const slotsQuery = useSlotsQuery(today);
  const { data: dayPrices, error: pricesError } = useDayPricesQuery(today);
  const [tillCatalog, activities, slots] = [
    productsQuery.data,
    activitiesQuery.data,
    slotsQuery.data,
  ];

  const data = useMemo(() => {
    if (!tillCatalog || !activities || !slots || !dayPrices) return undefined;
    const findPricePeriod = (activityId: string): PricePeriod | undefined => {
      const time = formatTime(findNextSlot(slots, activityId, now)?.startsAt ?? now);
      return dayPrices.get(activityId)?.find(({ endTime }) => !endTime || time < endTime);
    };
    const describeNextSlot = (activityId: string): string => {
      const slot = findNextSlot(slots, activityId, now);
      if (!slot) return t('selling.noSlotToday');
      const values = { time: formatTime(slot.startsAt), count: slot.availableCount };
      if (slot.isPrivate) {
        const range = describePartyRange(slot.minPartySize, slot.availableCount);
        return t('selling.nextPrivateSlot', { time: values.time, range });
      }
      return t(hasStarted(slot, now) ? 'selling.currentSlot' : 'selling.nextSlot', values);
    };
    const items = [
      ...(['open', 'timed'] as const)
        .flatMap((admission) => activities.filter((activity) => activity.admission === admission))
        .filter((activity) => !activity.archived)
        .flatMap((activity) =>
          buildTicketItems(activity, describeNextSlot(activity.id), findPricePeriod(activity.id)),
        ),
      ...tillCatalog.products.map(buildProductItem),
      buildGiftCardItem(),
    ];
    const itemsById = new Map(items.map((item) => [item.id, item]));
    return { items, itemsById, favoriteIds: tillCatalog.favoriteIds, slots };
  }, [tillCatalog, activities, slots, dayPrices, now, t, formatTime]);

  useEffect(() => {
    updateBasketPrices((itemId) => {
      const item = data?.itemsById.get(itemId);
      return item?.hasPriceRules ? undefined : item?.priceCents;
    });
  }, [data]);

  return {
    data,
    error: productsQuery.error ?? activitiesQuery.error ?? slotsQuery.error ?? pricesError,
    refetch: useRefresh(),
  };
}
