import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityResponse } from '@/api';
import { Icon, ListRow, Row, Section, Text, TextButton } from '@/components';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { formatPercentage } from '@/lib/numbers';
import { joinDetails } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

export function TicketTypesSection({ activity }: { activity: ActivityResponse }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatter();
  const canEdit = useHasPermission('catalog.manage');
  const openEditor = (ticketTypeId?: string): void =>
    navigation.navigate('TicketType', { activityId: activity.id, ticketTypeId });
  const ticketTypes = [...activity.ticketTypes].sort(
    (first, second) => Number(first.archived) - Number(second.archived),
  );
  return (
    <Section
      title={t('activities.steps.prices')}
      action={
        canEdit && (
          <TextButton
            label={t('activities.addItem')}
            accessibilityLabel={t('activities.ticketTypes.add')}
            onPress={openEditor}
          />
        )
      }
    >
      {ticketTypes.length === 0 && <Text>{t('activities.ticketTypes.empty')}</Text>}
      {ticketTypes.map(({ id, label, priceCents, vatRate, staffOnly, archived }) => (
        <ListRow
          key={id}
          icon={archived ? 'archive' : 'tag'}
          title={label}
          subtitle={joinDetails(
            archived && t('activities.ticketTypes.archived'),
            t('activities.ticketTypes.vat', { rate: formatPercentage(vatRate, language) }),
            staffOnly && t('activities.ticketTypes.staffOnly'),
          )}
          trailing={
            <Row gap="xs">
              <Text variant="bodyStrong" color={archived ? 'textSecondary' : 'priceText'} tabular>
                {priceCents === 0 ? t('common.free') : formatMoney(priceCents)}
              </Text>
              {canEdit && <Icon name="chevron-right" color="textSecondary" />}
            </Row>
          }
          onPress={canEdit ? () => openEditor(id) : undefined}
        />
      ))}
    </Section>
  );
}
