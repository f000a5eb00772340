import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ListRow, ScrollPage, SegmentedControl } from '@/components';
import { CheckoutSheet } from '@/features/checkout';
import { CameraScanner, KeyboardScanner } from '@/features/scanner';
import { SectionScreen } from '@/features/shell';
import { useHasPermission } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { ManualEntry } from './components/ManualEntry';
import { ScanVerdict } from './components/ScanVerdict';
import { useTicketScan } from './useTicketScan';

const MODES = ['camera', 'manual'] as const;

export function CheckInPage({ navigation }: PageProps<'CheckIn'>): ReactElement {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const canSearch = useHasPermission('reservation.view');
  const [mode, setMode] = useState<(typeof MODES)[number]>('camera');
  const [checkoutId, setCheckoutId] = useState<string | null>(null);
  const { outcome, isPending, handleScannedCode, submitCode, clearOutcome } = useTicketScan();
  const [manualEntryKey, setManualEntryKey] = useState(0);
  const isScanning = useIsFocused() && !checkoutId;

  return (
    <Column grow gap="none">
      <Column grow aria-hidden={outcome !== null}>
        <SectionScreen title={t('shell.sections.CheckIn')}>
          <ScrollPage>
            <SegmentedControl
              options={MODES.map((value) => ({ value, label: t(`checkIn.modes.${value}`) }))}
              value={mode}
              onChange={setMode}
            />
            {mode === 'manual' && (
              <ManualEntry key={manualEntryKey} isPending={isPending} onSubmit={submitCode} />
            )}
            {mode === 'camera' && isScanning && (
              <CameraScanner
                barcodeTypes={['qr']}
                hint={t(isPending ? 'checkIn.checking' : 'checkIn.cameraHint')}
                onScan={handleScannedCode}
              />
            )}
            <Card>
              <ListRow
                icon="bluetooth"
                title={t('checkIn.scannerTitle')}
                subtitle={t('checkIn.scannerHint')}
              />
              {canSearch && (
                <ListRow
                  icon="search"
                  title={t('checkIn.noTicketTitle')}
                  subtitle={t('checkIn.noTicketHint')}
                  onPress={() => navigation.navigate('Reservations')}
                />
              )}
            </Card>
          </ScrollPage>
        </SectionScreen>
      </Column>
      {mode === 'camera' && isScanning && <KeyboardScanner onScan={handleScannedCode} />}
      {outcome && (
        <ScanVerdict
          outcome={outcome}
          onRetry={() => submitCode(outcome.code)}
          onTakePayment={(reservationId) => {
            clearOutcome();
            setCheckoutId(reservationId);
          }}
          onOpenReservation={(reservationId) => {
            clearOutcome();
            navigation.navigate('Reservation', { reservationId });
          }}
          onClose={() => {
            // An unknown code stays in the field, since it may only have a typo.
            if (outcome.scan?.ticket) setManualEntryKey(manualEntryKey + 1);
            clearOutcome();
          }}
        />
      )}
      {checkoutId && (
        <CheckoutSheet
          target={{ targetType: 'reservation', targetId: checkoutId }}
          onClose={() => setCheckoutId(null)}
        />
      )}
    </Column>
  );
}
