import { useEffect, useState } from 'react';

import { type ScanResponse, scanTicketMutation } from '@/api';
import { isOutcomeUnknown } from '@/api/errors';
import { useWrite } from '@/features/data';
import { useWorkspace } from '@/features/workspace';
import { createScanFilter } from '@/lib/scanFilter';
import { playHapticFeedback } from '@/services/haptics';
import { useIsOnline } from '@/stores/connectionStore';

const VALID_DISPLAY_MS = 4000;
const RECENT_SCAN_COUNT = 5;

/** `scan` is null when the server could not be asked. */
export type ScanOutcome = { code: string; scan: ScanResponse | null };

export type RecentScan = ScanResponse & { sequenceNumber: number; scannedAt: Date };

type TicketScan = {
  outcome: ScanOutcome | null;
  /** The server's latest answers to this screen, newest first. */
  recentScans: RecentScan[];
  isPending: boolean;
  /** For scanners, which repeat a code; it ignores the repeats. */
  handleScannedCode(code: string): void;
  submitCode(code: string): void;
  clearOutcome(): void;
};

export function useTicketScan(): TicketScan {
  const locationId = useWorkspace().location.id;
  const isOnline = useIsOnline();
  const [isNewScan] = useState(createScanFilter);
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);
  const [recentScans, setRecentScans] = useState<RecentScan[]>([]);

  function addRecentScan(scan: ScanResponse): void {
    const scannedAt = new Date();
    setRecentScans((scans) => {
      const sequenceNumber = (scans[0]?.sequenceNumber ?? 0) + 1;
      return [{ ...scan, sequenceNumber, scannedAt }, ...scans].slice(0, RECENT_SCAN_COUNT);
    });
  }

  function showOutcome(code: string, scan: ScanResponse | null): void {
    const result = scan?.result;
    playHapticFeedback(
      result === 'valid' ? 'success' : result === 'already_used' ? 'warning' : 'error',
    );
    setOutcome({ code, scan });
  }

  const write = useWrite(scanTicketMutation(), {
    allowsConcurrency: true,
    onSuccess: (scan, { body }) => {
      showOutcome(body.code, scan);
      addRecentScan(scan);
    },
    onError: (error, { body }) => {
      if (isOutcomeUnknown(error)) showOutcome(body.code, null);
      return isOutcomeUnknown(error);
    },
  });

  function submitCode(text: string): void {
    // Any QR code can be shown to the camera; the API takes one line of up to 200 characters.
    const code = text
      .replace(/\p{Cc}/gu, ' ')
      .trim()
      .slice(0, 200);
    if (!code) return;
    // The previous verdict must not be mistaken for this ticket's.
    setOutcome(null);
    if (isOnline) write.submit({ body: { code, locationId } });
    else showOutcome(code, null);
  }

  useEffect(() => {
    const scan = outcome?.scan;
    if (scan?.result !== 'valid' || scan.ticket?.reservation?.hasBalanceDue) return;
    const timer = setTimeout(() => setOutcome(null), VALID_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  return {
    outcome,
    recentScans,
    isPending: write.isPending,
    submitCode,
    handleScannedCode: (code) => isNewScan(code, Date.now()) && submitCode(code),
    clearOutcome: () => setOutcome(null),
  };
}
