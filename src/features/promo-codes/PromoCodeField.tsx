import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPromoCodeAvailabilityOptions } from '@/api';
import { Icon, IconButton, Row, Text, TextButton } from '@/components';
import { useFormatter, useWorkspace } from '@/features/workspace';

type PromoCodeFieldProps = {
  code: string | null;
  discountCents?: number;
  onAdd(): void;
  onRemove(): void;
};

/** The code that was entered, or a button to enter one if the location has a live code. */
export function PromoCodeField(props: PromoCodeFieldProps): ReactElement | null {
  const { code, discountCents } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const locationId = useWorkspace().location.id;
  const { data } = useQuery(getPromoCodeAvailabilityOptions({ query: { locationId } }));
  if (!code) {
    if (!data?.hasLiveCode) return null;
    return (
      <Row>
        <Icon name="tag" size={18} color="primaryText" />
        <TextButton label={t('promoCodes.enter')} requiresConnection onPress={props.onAdd} />
      </Row>
    );
  }
  return (
    <Row>
      <Icon name="tag" size={18} color="textSecondary" />
      <Text variant="label" grow>
        {code}
      </Text>
      {discountCents ? (
        <Text variant="bodyStrong" color="success" tabular>
          {formatMoney(-discountCents)}
        </Text>
      ) : null}
      <IconButton
        icon="x"
        label={t('promoCodes.remove', { code })}
        color="textSecondary"
        onPress={props.onRemove}
      />
    </Row>
  );
}
