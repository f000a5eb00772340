import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import {
  cancelPaymentLinkMutation,
  createPaymentLinkMutation,
  emailPaymentLinkMutation,
  type PaymentLinkResponse,
  type PaymentTargetResponse,
} from '@/api';
import {
  Button,
  Column,
  copyText,
  Notice,
  QrCode,
  Row,
  SheetFooter,
  Text,
  TextButton,
} from '@/components';
import { spacing } from '@/constants/theme';
import { useWrite } from '@/features/data';
import { EmailSheet } from '@/features/email-sheet';
import { useFormatter } from '@/features/workspace';

import { useUnpaidLink } from './queries';

const QR_CODE_SIZE = 168;

function PendingLink(props: { link: PaymentLinkResponse; customerEmail: string }): ReactElement {
  const { link } = props;
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatter();
  const [isEmailing, setIsEmailing] = useState(false);
  const cancellation = useWrite(cancelPaymentLinkMutation());

  async function shareLink(): Promise<void> {
    try {
      await Share.share({ message: link.url });
    } catch (error) {
      // A browser rejects both when it has no share sheet and when the user dismisses it.
      if ((error as Error).name !== 'AbortError') await copyText(link.url);
    }
  }

  const actionProps = { variant: 'secondary', grow: true, style: styles.action } as const;
  return (
    <>
      <Column gap="xs" style={styles.code}>
        <QrCode value={link.url} size={QR_CODE_SIZE} />
        <Text variant="bodyStrong" centered aria-live="polite" style={styles.status}>
          {t('paymentLink.waiting', { amount: formatMoney(link.amountCents) })}
        </Text>
        <Text variant="metadata" centered>
          {t('paymentLink.instructions', { time: formatTime(link.expiresAt) })}
        </Text>
      </Column>
      {link.hasFailed && <Notice variant="error" message={t('paymentLink.failed')} />}
      <SheetFooter>
        <Row>
          <Button {...actionProps} label={t('paymentLink.share')} onPress={shareLink} />
          <Button
            {...actionProps}
            label={t('paymentLink.copy')}
            onPress={() => copyText(link.url)}
          />
          <Button {...actionProps} label={t('common.email')} onPress={() => setIsEmailing(true)} />
        </Row>
      </SheetFooter>
      <TextButton
        label={t('paymentLink.cancel')}
        color="errorText"
        requiresConnection
        onPress={() => cancellation.submit({ path: { link_id: link.id } })}
      />
      {isEmailing && (
        <EmailSheet
          title={t('paymentLink.emailTitle')}
          label={t('printing.address')}
          submitLabel={t('paymentLink.send')}
          initialEmail={props.customerEmail}
          mutationOptions={emailPaymentLinkMutation()}
          buildRequest={(email) => ({ path: { link_id: link.id }, body: { email } })}
          describeSuccess={({ email }) => t('paymentLink.emailed', { email })}
          onClose={() => setIsEmailing(false)}
        />
      )}
    </>
  );
}

type PaymentLinkPanelProps = { target: PaymentTargetResponse; amountCents: number };

/** Creates the target's link, then shows it until it is paid, cancelled or expired. */
export function PaymentLinkPanel({ target, amountCents }: PaymentLinkPanelProps): ReactElement {
  const { targetType, targetId } = target;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const link = useUnpaidLink(targetId);
  const creation = useWrite(createPaymentLinkMutation());
  const isStale = link !== undefined && link.amountCents > target.payableCents;

  if (link?.status === 'pending' && !isStale) {
    return <PendingLink link={link} customerEmail={target.customer?.email ?? ''} />;
  }
  return (
    <>
      {link ? (
        <Notice
          variant="warning"
          message={t(isStale ? 'paymentLink.stale' : 'paymentLink.expired')}
        />
      ) : (
        <Text>{t('paymentLink.introduction')}</Text>
      )}
      <SheetFooter>
        <Button
          label={t(link ? 'paymentLink.recreate' : 'checkout.confirm.link', {
            amount: formatMoney(amountCents),
          })}
          disabled={amountCents <= 0}
          isBusy={creation.isPending}
          requiresConnection
          onPress={() => creation.submit({ body: { targetType, targetId, amountCents } })}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  code: { paddingTop: spacing.sm },
  status: { marginTop: spacing.md },
  action: { paddingHorizontal: spacing.xs },
});
