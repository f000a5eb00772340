import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Dashboard, KeyFigures } from '@/api';
import { AmountRow, Card, Icon, Row, Sheet, Text } from '@/components';
import { typography } from '@/constants/theme';
import { useFormatter } from '@/features/workspace';
import { formatPercentage } from '@/lib/numbers';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { useLanguage } from '@/lib/useLanguage';

import { computePercentChange } from '../periods';

type Figure = keyof KeyFigures;

const FIGURES: Figure[] = [
  'revenueCents',
  'visitorCount',
  'averageBasketCents',
  'occupancyPercent',
];

const NARROW_WIDTH = 380;

/** Occupancy is already a percentage, so its change is in points. */
function computeChange(figure: Figure, dashboard: Dashboard): number | null {
  const [value, previous] = [dashboard[figure], dashboard.previous[figure]];
  if (figure !== 'occupancyPercent') return computePercentChange(value, previous);
  return value === null || previous === null ? null : Math.round(value) - Math.round(previous);
}

export function KeyFigureTiles({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useFormatter();
  const { isTablet } = useBreakpoint();
  // A longer amount takes a smaller size rather than being cut.
  const maxTitleLength = useWindowDimensions().width < NARROW_WIDTH ? 8 : 10;
  const [explainedFigure, setExplainedFigure] = useState<Figure | null>(null);

  function formatValue(figure: Figure, value: number | null): string {
    if (value === null) return '–';
    if (figure === 'visitorCount') return value.toLocaleString(language);
    return figure === 'occupancyPercent'
      ? formatPercentage(String(Math.round(value)), language)
      : formatMoney(value);
  }

  function renderTile(figure: Figure): ReactElement {
    const text = formatValue(figure, dashboard[figure]);
    const change = computeChange(figure, dashboard);
    const changeKey =
      figure === 'occupancyPercent' ? 'dashboard.pointChange' : 'dashboard.percentChange';
    return (
      <Card
        key={figure}
        onPress={() => setExplainedFigure(figure)}
        style={isTablet ? styles.quarterTile : styles.halfTile}
      >
        <Row gap="xs">
          <Text variant="metadata" numberOfLines={1} grow>
            {t(`dashboard.figures.${figure}`)}
          </Text>
          <Icon name="info" size={14} color="textSecondary" />
        </Row>
        <Text
          variant={text.length > maxTitleLength ? 'cardTitle' : 'title'}
          tabular
          style={styles.value}
        >
          {text}
        </Text>
        {change === null ? (
          <Text variant="caption">{t('dashboard.noComparison')}</Text>
        ) : (
          <Text variant="badge" color={change < 0 ? 'errorText' : 'success'}>
            {t(changeKey, { sign: change < 0 ? '−' : '+', count: Math.abs(change) })}
          </Text>
        )}
      </Card>
    );
  }

  return (
    <Row style={styles.tiles}>
      {FIGURES.map(renderTile)}
      {explainedFigure && (
        <Sheet
          title={t(`dashboard.figures.${explainedFigure}`)}
          onClose={() => setExplainedFigure(null)}
        >
          <Text>{t(`dashboard.definitions.${explainedFigure}`)}</Text>
          <AmountRow
            label={t('dashboard.thisPeriod')}
            value={formatValue(explainedFigure, dashboard[explainedFigure])}
          />
          <AmountRow
            label={t('dashboard.previousPeriod', { count: dashboard.days.length })}
            value={formatValue(explainedFigure, dashboard.previous[explainedFigure])}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap', alignItems: 'stretch' },
  halfTile: { flexGrow: 1, flexBasis: '40%' },
  quarterTile: { flexGrow: 1, flexBasis: '20%' },
  value: { marginVertical: -4, lineHeight: typography.title.lineHeight },
});
