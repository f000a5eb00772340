import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerResponse } from '@/api';
import { AmountRow, Avatar, Card, Column, ListRow, Row, Section, Text } from '@/components';
import { openDialer, openMailComposer } from '@/features/contact-links';

export function ContactCard({ customer }: { customer: CustomerResponse }): ReactElement {
  const { t } = useTranslation();
  const { name, company, phone, email } = customer;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={52} />
        <Column gap="none" grow>
          <Text variant="title" role="heading">
            {name}
          </Text>
          {company && company !== name ? <Text>{company}</Text> : null}
          {!phone && !email && <Text variant="metadata">{t('customers.noContact')}</Text>}
        </Column>
      </Row>
      <Column gap="none">
        {phone ? <ListRow icon="phone" title={phone} onPress={() => openDialer(phone)} /> : null}
        {email ? (
          <ListRow icon="mail" title={email} onPress={() => openMailComposer(email)} />
        ) : null}
      </Column>
    </Card>
  );
}

export function BillingSection({ customer }: { customer: CustomerResponse }): ReactElement | null {
  const { t } = useTranslation();
  const { billingAddress, siren, vatNumber } = customer;
  if (!billingAddress && !siren && !vatNumber) return null;
  return (
    <Section title={t('customers.billing')}>
      {billingAddress ? <Text selectable>{billingAddress}</Text> : null}
      {siren ? <AmountRow label={t('customers.siren')} value={siren} /> : null}
      {vatNumber ? <AmountRow label={t('customers.vatNumber')} value={vatNumber} /> : null}
    </Section>
  );
}
