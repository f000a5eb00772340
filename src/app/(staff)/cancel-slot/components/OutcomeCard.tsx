import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingOutcome } from '@/api';
import { Button, Card, DetailLine, Row, Text } from '@/components';
import { openDialer } from '@/features/contact-links';
import { getCustomerName } from '@/features/reservations';
import { useFormatter } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { formatCode, joinDetails } from '@/lib/text';

import { ACTION_ICONS } from '../appearance';

/** What is left for staff to do about a booking. It has one card for each. */
export type Task = 'contact' | 'refund' | 'none';

type OutcomeCardProps = { outcome: BookingOutcome; task: Task; onRefund(): void };

function OutcomeLines({ outcome }: { outcome: BookingOutcome }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const { giftCard, recreditedCents, manualRefunds, mailStatus } = outcome;
  const owedCents = outcome.outstandingRefunds.reduce((sum, row) => sum + row.amountCents, 0);
  return (
    <>
      {outcome.action === 'move' ? (
        <DetailLine
          icon={ACTION_ICONS.move}
          text={t('slotCancellation.result.moved', { time: formatDateTime(outcome.startsAt) })}
        />
      ) : (
        <DetailLine
          icon="x-circle"
          text={joinDetails(
            t('reservations.status.cancelled'),
            owedCents > 0 && t('slotCancellation.result.owed', { amount: formatMoney(owedCents) }),
            owedCents === 0 && manualRefunds.length > 0 && t('slotCancellation.result.refunded'),
          )}
        />
      )}
      {giftCard && (
        <DetailLine
          icon={ACTION_ICONS.gift_card}
          text={t('slotCancellation.result.giftCard', {
            amount: formatMoney(giftCard.initialCents),
            code: formatCode(giftCard.code).replaceAll(' ', '\u00a0'),
          })}
        />
      )}
      {recreditedCents > 0 && (
        <DetailLine
          icon={ACTION_ICONS.gift_card}
          text={t('slotCancellation.result.recredited', { amount: formatMoney(recreditedCents) })}
        />
      )}
      <DetailLine
        icon="mail"
        text={t(
          mailStatus === 'no_address' && !outcome.phone
            ? 'slotCancellation.result.noContact'
            : `slotCancellation.result.mail.${mailStatus}`,
        )}
      />
    </>
  );
}

function RefundLines({ outcome }: { outcome: BookingOutcome }): ReactElement[] {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return outcome.outstandingRefunds.map(({ method, amountCents }) => (
    <DetailLine
      key={method}
      icon={ACTION_ICONS.refund}
      text={t(
        method === 'link' ? 'slotCancellation.result.atProvider' : `checkout.methods.${method}`,
      )}
      trailing={
        <Text variant="bodyStrong" color="priceText" tabular>
          {formatMoney(amountCents)}
        </Text>
      }
    />
  ));
}

export function OutcomeCard({ outcome, task, onRefund }: OutcomeCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { reservationId, phone } = outcome;
  const isPaidOnline = outcome.outstandingRefunds.every(({ method }) => method === 'link');

  function renderButton(): ReactElement | null {
    if (task === 'refund') {
      return (
        <Button
          label={t(isPaidOnline ? 'slotCancellation.result.openOnlineRefunds' : 'refunds.action')}
          variant="secondary"
          requiresConnection
          onPress={isPaidOnline ? () => navigation.navigate('LinkRefunds') : onRefund}
        />
      );
    }
    if (task !== 'contact' || !phone) return null;
    return (
      <Button
        label={t('slotCancellation.result.call', { phone })}
        icon="phone"
        variant="secondary"
        onPress={() => openDialer(phone)}
      />
    );
  }

  return (
    <Card
      tone={task === 'none' ? 'success' : 'warning'}
      onPress={() => navigation.navigate('Reservation', { reservationId })}
      footer={renderButton()}
    >
      <Row>
        <Text variant="cardTitle" numberOfLines={2} grow>
          {getCustomerName(outcome)}
        </Text>
        <Text variant="metadata">{outcome.ref}</Text>
      </Row>
      {task === 'refund' ? <RefundLines outcome={outcome} /> : <OutcomeLines outcome={outcome} />}
    </Card>
  );
}
