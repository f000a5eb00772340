import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ListRow, ScrollPage, SegmentedControl, SplitView } from '@/components';
import { CheckoutSheet } from '@/features/checkout';
import { CheckInSheet } from '@/features/reservations';
import { CameraScanner, KeyboardScanner } from '@/features/scanner';
import { SectionScreen } from '@/features/shell';
import { useHasPermission } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { ArrivalsCard } from './components/ArrivalsCard';
import { ManualEntry } from './components/ManualEntry';
import { RecentScans } from './components/RecentScans';
import { ScanVerdict } from './components/ScanVerdict';
import { useTicketScan } from './useTicketScan';

const MODES = ['camera', 'manual'] as const;

type OpenSheet = { name: 'checkout' | 'party'; reservationId: string };

/** Keeps the display on while mounted. The page itself stays mounted under a pushed screen. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function CheckInPage({ navigation }: PageProps<'CheckIn'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isDesktop } = useBreakpoint();
  const isFocused = useIsFocused();
  const isUnderDrawer = useDrawerStatus() === 'open' && !isDesktop;
  const canSearch = useHasPermission('reservation.view');
  const canViewSlots = useHasPermission('slot.view');
  const [mode, setMode] = useState<(typeof MODES)[number]>('camera');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [manualEntryKey, setManualEntryKey] = useState(0);
  const { outcome, recentScans, isPending, handleScannedCode, submitCode, clearOutcome } =
    useTicketScan();
  // A scan uses its ticket, so none is read while the verdict would be covered.
  const isScanning = mode === 'camera' && isFocused && !isUnderDrawer && !sheet;

  function closeVerdict(): void {
    // An unknown code stays in the field, since it may only have a typo.
    if (outcome?.scan?.ticket) setManualEntryKey(manualEntryKey + 1);
    clearOutcome();
  }

  function openSheet(name: OpenSheet['name'], reservationId: string): void {
    clearOutcome();
    setSheet({ name, reservationId });
  }

  function openReservation(reservationId: string): void {
    clearOutcome();
    navigation.navigate('Reservation', { reservationId });
  }

  const overview = (
    <>
      {canViewSlots && <ArrivalsCard />}
      <RecentScans scans={recentScans} onOpenReservation={openReservation} />
      <Card>
        {canSearch && (
          <ListRow
            icon="search"
            title={t('checkIn.noTicketTitle')}
            subtitle={t('checkIn.noTicketHint')}
            onPress={() => navigation.navigate('Reservations')}
          />
        )}
        <ListRow
          icon="bluetooth"
          title={t('checkIn.scannerTitle')}
          subtitle={t('checkIn.scannerHint')}
        />
      </Card>
    </>
  );

  return (
    <Column grow gap="none">
      <Column grow aria-hidden={outcome !== null}>
        <SectionScreen title={t('shell.sections.CheckIn')}>
          <SplitView detail={isTablet && <ScrollPage>{overview}</ScrollPage>}>
            <ScrollPage>
              <SegmentedControl
                options={MODES.map((value) => ({ value, label: t(`checkIn.modes.${value}`) }))}
                value={mode}
                onChange={setMode}
              />
              {mode === 'manual' && (
                <ManualEntry key={manualEntryKey} isPending={isPending} onSubmit={submitCode} />
              )}
              {isScanning && (
                <CameraScanner
                  barcodeTypes={['qr']}
                  hint={t(isPending ? 'checkIn.checking' : 'checkIn.cameraHint')}
                  onScan={handleScannedCode}
                />
              )}
              {!isTablet && overview}
            </ScrollPage>
          </SplitView>
        </SectionScreen>
      </Column>
      {isFocused && <KeepAwake />}
      {isScanning && <KeyboardScanner onScan={handleScannedCode} />}
      {outcome && (
        <ScanVerdict
          outcome={outcome}
          onRetry={() => submitCode(outcome.code)}
          onTakePayment={(reservationId) => openSheet('checkout', reservationId)}
          onCheckInParty={(reservationId) => openSheet('party', reservationId)}
          onOpenReservation={openReservation}
          onClose={closeVerdict}
        />
      )}
      {sheet?.name === 'checkout' && (
        <CheckoutSheet
          target={{ targetType: 'reservation', targetId: sheet.reservationId }}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.name === 'party' && (
        <CheckInSheet reservationId={sheet.reservationId} onClose={() => setSheet(null)} />
      )}
    </Column>
  );
}
