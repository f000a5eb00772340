import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';

import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

import { TextButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

type ToastAction = { label: string; onPress(): void };

/** Keeps Back and the menu uncovered, up to a font scale of 130%. */
const TOP_BAR_CLEARANCE = 68;
const VISIBLE_MS = { success: 2500, error: 5000, withAction: 15_000 };

let visibleToast: ToastShowParams | null = null;

function clearVisibleToast(): void {
  visibleToast = null;
}

export function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = VISIBLE_MS[action ? 'withAction' : type];
  visibleToast = {
    type,
    text1: message,
    visibilityTime,
    props: { action },
    onHide: clearVisibleToast,
  };
  Toast.show(visibleToast);
}

export function hideToast(): void {
  Toast.hide();
}

function renderToast(toast: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  if (!toast.isVisible) return null;
  const { action } = toast.props;
  const isError = toast.type === 'error';
  return (
    <Row
      role="alert"
      gap="md"
      style={[styles.toast, isError && styles.error, !isError && !action && styles.passive]}
    >
      <Icon name={isError ? 'alert-triangle' : 'check-circle'} color="onColor" />
      <Text variant="label" color="onColor" grow>
        {toast.text1}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="brand"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={top + TOP_BAR_CLEARANCE}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}

/** A modal covers the app's own host. Its toast moves to the host underneath when it closes. */
export function ModalToastHost(): ReactElement {
  useEffect(
    () => () => {
      if (visibleToast) Toast.show(visibleToast);
    },
    [],
  );
  return <ToastHost />;
}

const styles = StyleSheet.create({
  toast: {
    width: '94%',
    maxWidth: 520,
    minHeight: sizes.control + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.success,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.darkSurface },
  // A confirmation must not delay the next tap on the controls beneath it.
  passive: { pointerEvents: 'none' },
});
