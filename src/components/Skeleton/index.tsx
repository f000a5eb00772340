import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Card } from '../Card';
import { Column, Row } from '../Layout';

const LINE_WIDTHS = ['85%', '70%', '55%'] as const;

const animations = css.create({
  pulse: {
    animationName: { to: { opacity: 0.6 } },
    animationDuration: 900,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

function repeatElement(count: number, render: (index: number) => ReactElement): ReactElement[] {
  return Array.from({ length: count }, (_, index) => render(index));
}

/** Announces loading, and pulses the placeholder shapes in `children`. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, !isMotionReduced && animations.pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBar(props: { width: DimensionValue; height?: number }): ReactElement {
  return <View style={[styles.bar, { width: props.width, height: props.height ?? 12 }]} />;
}

function renderLine(index: number): ReactElement {
  return <SkeletonBar key={index} width={LINE_WIDTHS[index % LINE_WIDTHS.length] ?? '100%'} />;
}

type SkeletonProps = { cardCount?: number; lineCount?: number };

/** A list of cards. */
export function Skeleton({ cardCount = 4, lineCount = 2 }: SkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {repeatElement(cardCount, (cardIndex) => (
        <Card key={cardIndex}>
          <SkeletonBar width="55%" height={16} />
          {repeatElement(lineCount, renderLine)}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** A record's summary above its sections of labelled values. */
export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Row style={styles.spread}>
          <SkeletonBar width="55%" height={24} />
          <SkeletonBar width={76} height={20} />
        </Row>
        {repeatElement(2, renderLine)}
      </Card>
      {repeatElement(3, (sectionIndex) => (
        <Card key={sectionIndex}>
          <SkeletonBar width="25%" height={10} />
          {repeatElement(sectionIndex + 1, (rowIndex) => (
            <Row key={rowIndex} style={styles.spread}>
              <SkeletonBar width="45%" height={14} />
              <SkeletonBar width={56} height={14} />
            </Row>
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** A card of labelled fields. */
export function FormSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Column>
          {repeatElement(4, (index) => (
            <Column key={index} gap="none">
              <SkeletonBar width={index % 2 ? '40%' : '28%'} />
              <SkeletonBar width="100%" height={sizes.control} />
            </Column>
          ))}
        </Column>
      </Card>
    </SkeletonGroup>
  );
}

function renderListRow(index: number): ReactElement {
  return (
    <Row key={index} gap="md" style={styles.listRow}>
      <SkeletonBar width={36} height={36} />
      <Column gap="none" grow>
        <SkeletonBar width={index % 2 ? '40%' : '55%'} height={14} />
        <SkeletonBar width="70%" height={10} />
      </Column>
    </Row>
  );
}

/** A list of cards that start with an avatar, an icon or a picture. */
export function AvatarCardsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {repeatElement(6, (index) => (
        <Card key={index}>{renderListRow(index)}</Card>
      ))}
    </SkeletonGroup>
  );
}

/** A card of `ListRow`s. */
export function RowsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>{repeatElement(6, renderListRow)}</Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  bar: { marginVertical: 3, borderRadius: radii.small, backgroundColor: colors.track },
  spread: { justifyContent: 'space-between' },
  listRow: { paddingVertical: spacing.xs },
});
