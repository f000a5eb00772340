import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketTypeResponse } from '@/api';
import { Button, Column, FieldRow, FormTextField, Section, Text, TextButton } from '@/components';
import { useFormatter } from '@/features/workspace';

import type { TierValues } from '../values';

/** A price for each ticket type, first for any party and then for each larger party size. */
export function PriceFields({ ticketTypes }: { ticketTypes: TicketTypeResponse[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [{ value: tiers }, , { setValue }] = useField<TierValues[]>('tiers');

  function addTier(): void {
    const largestSize = Math.max(...tiers.map(({ minPartySize }) => Number(minPartySize) || 1));
    const tier = { minPartySize: String(largestSize + 1), prices: ticketTypes.map(() => '') };
    void setValue([...tiers, tier]);
  }

  return (
    <>
      {tiers.map((tier, tierIndex) => (
        <Section
          key={tierIndex}
          title={t(tierIndex === 0 ? 'pricing.editor.prices' : 'pricing.editor.tier')}
          action={
            tierIndex > 0 && (
              <TextButton
                label={t('pricing.editor.removeTier')}
                onPress={() => void setValue(tiers.filter((other) => other !== tier))}
              />
            )
          }
        >
          <Column>
            {tierIndex === 0 ? (
              <Text variant="metadata">{t('pricing.editor.pricesHint')}</Text>
            ) : (
              <FormTextField
                name={`tiers[${tierIndex}].minPartySize`}
                kind="integer"
                label={t('pricing.editor.minPartySize')}
              />
            )}
            <FieldRow>
              {ticketTypes.map(({ id, label, priceCents }, index) => (
                <FormTextField
                  key={id}
                  name={`tiers[${tierIndex}].prices[${index}]`}
                  kind="decimal"
                  unit="€"
                  label={label}
                  hint={
                    tierIndex === 0
                      ? t('pricing.editor.standardHint', { price: formatMoney(priceCents) })
                      : undefined
                  }
                />
              ))}
            </FieldRow>
          </Column>
        </Section>
      ))}
      <Button
        label={t('pricing.editor.addTier')}
        icon="users"
        variant="secondary"
        onPress={addTier}
      />
    </>
  );
}
