import { type BarcodeType, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform, StyleSheet, View } from 'react-native';

import { EmptyState, IconButton, Skeleton, Text } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { prepareBarcodeDecoder } from '@/services/barcodeDecoder';

prepareBarcodeDecoder();

type CameraScannerProps = {
  barcodeTypes: BarcodeType[];
  hint: string;
  /** Called for every frame in which a code is visible. */
  onScan(code: string): void;
};

/** The camera runs while this is mounted, so unmount it when its screen loses focus. */
export function CameraScanner({ barcodeTypes, hint, onScan }: CameraScannerProps): ReactElement {
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  // The permission may have been granted in the system's settings meanwhile.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return <Skeleton cardCount={1} lineCount={6} />;
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off"
        title={t('scanner.unavailableTitle')}
        message={t('scanner.unavailableMessage')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  if (!permission.granted) {
    const isBlocked =
      permission.status === 'denied' && (!permission.canAskAgain || Platform.OS === 'web');
    return isBlocked ? (
      <EmptyState
        icon="camera-off"
        title={t('scanner.deniedTitle')}
        message={t('scanner.deniedMessage')}
        action={
          Platform.OS !== 'web' && {
            label: t('scanner.openSettings'),
            onPress: Linking.openSettings,
          }
        }
      />
    ) : (
      <EmptyState
        icon="camera"
        title={t('scanner.permissionTitle')}
        message={t('scanner.permissionMessage')}
        action={{ label: t('scanner.allow'), onPress: requestPermission }}
      />
    );
  }
  return (
    <View style={styles.viewport}>
      <CameraView
        style={StyleSheet.absoluteFill}
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes }}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setHasFailed(true)}
      />
      <View style={styles.target} />
      <Text variant="metadataStrong" color="onColor" centered style={styles.hint}>
        {hint}
      </Text>
      <IconButton
        icon={isTorchOn ? 'zap' : 'zap-off'}
        label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
        color={isTorchOn ? 'brand' : 'onColor'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

const overlay = {
  position: 'absolute',
  borderRadius: radii.pill,
  backgroundColor: colors.darkSurface,
} as const;

const styles = StyleSheet.create({
  viewport: {
    height: 400,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.darkSurface,
  },
  target: {
    width: 220,
    height: 220,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.brand,
  },
  hint: {
    ...overlay,
    bottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  torch: { ...overlay, top: spacing.md, right: spacing.md },
});
