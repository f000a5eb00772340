import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

const EMBLEM_PALETTES = {
  brand: { background: 'brandContainer', foreground: 'priceText' },
  error: { background: 'errorContainer', foreground: 'errorText' },
  success: { background: 'successContainer', foreground: 'success' },
} as const;

type MessageProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps | false;
  variant?: keyof typeof EMBLEM_PALETTES;
};

/** An icon, a title, one sentence and the next action, for use inside a card or a sheet. */
export function Message({
  icon,
  title,
  message,
  action,
  variant = 'brand',
}: MessageProps): ReactElement {
  const { background, foreground } = EMBLEM_PALETTES[variant];
  return (
    <Column gap="sm" style={styles.message}>
      <View style={[styles.emblem, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={36} color={foreground} />
      </View>
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      {message ? <Text centered>{message}</Text> : null}
      {action ? <Button {...action} style={styles.action} /> : null}
    </Column>
  );
}

export function EmptyState(props: MessageProps): ReactElement {
  return (
    <Card>
      <Message {...props} />
    </Card>
  );
}

type NoMatchProps = { message?: string; isSearchOnly?: boolean; onClear(): void };

/** The empty result of a search or of filters. */
export function NoMatchState({ message, isSearchOnly, onClear }: NoMatchProps): ReactElement {
  const { t } = useTranslation();
  const label = t(isSearchOnly ? 'common.clearSearch' : 'common.clearFilters');
  return (
    <EmptyState
      icon="search"
      title={t('common.nothingMatches')}
      message={message}
      action={{ label, variant: 'secondary', onPress: onClear }}
    />
  );
}

export function ErrorState(props: { message: string; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      variant="error"
      title={t('network.loadFailed')}
      message={props.message}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: props.onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  emblem: {
    alignSelf: 'center',
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  action: { marginTop: spacing.sm },
});
