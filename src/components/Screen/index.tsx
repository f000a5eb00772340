import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, pageGradient, sizes, spacing } from '@/constants/theme';

import { Column } from '../Layout';
import { OfflineBanner } from '../OfflineBanner';
import { TopBar, type TopBarProps } from './TopBar';

/** The gradient page with its top bar and offline banner. */
export function Screen({
  children,
  ...topBar
}: TopBarProps & { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      {...pageGradient}
      style={[styles.fill, { paddingLeft: left, paddingRight: right }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Column gap="sm" style={[styles.header, { paddingTop: top + spacing.sm }]}>
          <TopBar {...topBar} />
          <OfflineBanner />
        </Column>
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** The spinner shows only for the user's own pull, and not for background refetches. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.headerForeground}
      colors={[colors.primary]}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

/** In a browser, the keyboard can only scroll content that takes the focus or holds a control. */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

type ScrollPageProps = {
  children: ReactNode;
  /** Takes the full width, for content that has several columns. */
  isWide?: boolean;
  onRefresh?(): Promise<unknown>;
};

/** A screen's scrolling column of cards. Use `CardList` when their number is unbounded. */
export function ScrollPage({ children, isWide, onRefresh }: ScrollPageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={SCROLL_TAB_INDEX}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.page,
        isWide && styles.wide,
        { paddingBottom: bottom + spacing.md },
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** Controls that stay above a screen's scrolling content, such as search and filters. */
export function PageHeader({ children }: { children: ReactNode }): ReactElement {
  return <Column style={styles.page}>{children}</Column>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { maxWidth: '100%' },
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  page: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
});
