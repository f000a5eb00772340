import { Button, IconButton, QrCode, Text, ToggleRow } from '@/components';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { type ReactElement, useState } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  View,
} from 'react-native';

import type { DecodedLine } from './decodeEscPos';
import { DevicePanel } from './DevicePanel';
import { useFakePrinterStore } from './fakePrinter';

function PaperLine({ line }: { line: DecodedLine }): ReactElement {
  // 48 columns must fit the panel on a small phone.
  const fontSize = useWindowDimensions().width < 380 ? 8 : 11;
  if (line.isQrCode) {
    return (
      <View style={styles.qrCode}>
        <QrCode value={line.text} size={120} />
      </View>
    );
  }
  return (
    <NativeText
      allowFontScaling={false}
      style={[styles.line, { fontSize }, line.isBold && styles.bold, line.isTall && styles.tall]}
    >
      {line.text || ' '}
    </NativeText>
  );
}

/** A tab at the screen's edge, from the first print on, that opens the printed paper. */
export function FakePrinterPanel(): ReactElement | null {
  const { hasBeenUsed, isOffline, pages, drawerKickCount } = useFakePrinterStore();
  const [isOpen, setIsOpen] = useState(false);
  if (!hasBeenUsed) return null;
  if (!isOpen) {
    return (
      <IconButton
        icon="printer"
        label="Fake printer"
        color={isOffline ? 'brand' : 'onColor'}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      />
    );
  }

  function closePanel(): void {
    useFakePrinterStore.setState({ pages: [] });
    setIsOpen(false);
  }

  return (
    <DevicePanel title="Fake printer" onClose={closePanel}>
      <ToggleRow
        label="Offline"
        hint={`Cash drawer openings: ${drawerKickCount}`}
        value={isOffline}
        onChange={(value) => useFakePrinterStore.setState({ isOffline: value })}
      />
      <ScrollView contentContainerStyle={styles.roll} tabIndex={0}>
        {pages.length === 0 && <Text centered>No paper has come out.</Text>}
        {pages.map((lines, pageIndex) => (
          <View key={pageIndex} style={styles.page}>
            {lines.map((line, lineIndex) => (
              <PaperLine key={lineIndex} line={line} />
            ))}
          </View>
        ))}
      </ScrollView>
      <Button label="Tear off and close" variant="secondary" onPress={closePanel} />
    </DevicePanel>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: 110,
    left: 0,
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.darkSurface,
  },
  roll: { alignItems: 'center', gap: spacing.md },
  page: { padding: spacing.sm, backgroundColor: colors.surface, boxShadow: shadows.card },
  line: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
  qrCode: { marginVertical: spacing.sm },
  bold: { fontWeight: 'bold' },
  tall: { marginVertical: 6, transform: [{ scaleY: 2 }] },
});
