import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PaymentTargetResponse, Tender } from '@/api';
import { ChoiceTile, OfflineBanner, TextButton, TextField, useSheetStep } from '@/components';
import { spacing } from '@/constants/theme';
import { useUnpaidLink } from '@/features/payment-link';
import { useFormatter } from '@/features/workspace';
import { parseMoney } from '@/lib/money';

import { METHOD_ICONS } from './methodIcons';
import { useTenders } from './tenders';
import type { TenderMethod } from './types';

type TenderFormProps = {
  target: PaymentTargetResponse;
  initialMethod: TenderMethod;
  isBusy: boolean;
  leaveButton: ReactNode;
  onSubmit(tender: Tender): void;
};

/** Below this width, in units of the font scale, a label no longer fits a quarter of the row. */
const FOUR_COLUMN_MIN_WIDTH = 350;

/** Takes one payment: the whole balance, or a share of it. */
export function TenderForm(props: TenderFormProps): ReactElement {
  const { target, isBusy, leaveButton, onSubmit } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const tenders = useTenders(target);
  const hasFourColumns = tenders.length % 3 !== 0 && width / fontScale >= FOUR_COLUMN_MIN_WIDTH;
  const cellWidth = hasFourColumns ? '25%' : '33.33%';
  const isLinkPending = useUnpaidLink(target.targetId)?.status === 'pending';
  const [chosenMethod, setMethod] = useState<TenderMethod | null>(null);
  const method = chosenMethod ?? (isLinkPending ? 'link' : props.initialMethod);
  const [shareText, setShareText] = useState<string | null>(null);
  const tender = tenders.find((candidate) => candidate.method === method);
  const { payableCents } = target;
  const shareCents = shareText === null ? payableCents : (parseMoney(shareText) ?? 0);
  const amountCents = shareCents <= payableCents ? shareCents : 0;
  // The QR code replaces the tiles, so that it fits a small phone without scrolling.
  const showsLink = method === 'link' && isLinkPending;
  const takesShare = !tender?.asksForAmount && !showsLink;
  useSheetStep(showsLink);

  return (
    <>
      {!showsLink && (
        <View role="radiogroup" aria-label={t('checkout.method')} style={styles.grid}>
          {tenders.map((candidate) => (
            <View key={candidate.method} style={[styles.cell, { width: cellWidth }]}>
              <ChoiceTile
                label={t(`checkout.methods.${candidate.method}`)}
                icon={METHOD_ICONS[candidate.method]}
                isSelected={candidate === tender}
                onPress={() => setMethod(candidate.method)}
              />
            </View>
          ))}
        </View>
      )}
      {takesShare && shareText !== null && (
        <TextField
          label={t('checkout.share')}
          kind="decimal"
          unit="€"
          autoFocus={!shareText}
          value={shareText}
          error={
            shareText && amountCents === 0
              ? t('validation.amountUpTo', { amount: formatMoney(payableCents) })
              : undefined
          }
          onChangeText={setShareText}
        />
      )}
      <OfflineBanner />
      {tender && (
        <tender.Form
          key={method}
          target={target}
          method={method}
          amountCents={amountCents}
          isBusy={isBusy}
          onSubmit={(details) => onSubmit({ method, amountCents, ...details })}
        />
      )}
      {(takesShare || showsLink || leaveButton) && (
        <View style={styles.links}>
          {showsLink && (
            <TextButton
              label={t('checkout.otherMethod')}
              onPress={() => setMethod(props.initialMethod)}
            />
          )}
          {takesShare && (
            <TextButton
              label={t(shareText === null ? 'checkout.payPart' : 'checkout.payAll')}
              onPress={() => setShareText(shareText === null ? '' : null)}
            />
          )}
          {leaveButton}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
  cell: { flexDirection: 'row', padding: spacing.xs },
});
