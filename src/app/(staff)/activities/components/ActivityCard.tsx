import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import type { ActivityResponse } from '@/api';
import { Badge, Card, Column, Icon, Row, Tag, Text } from '@/components';
import { colors, radii } from '@/constants/theme';
import { describeActivity } from '@/features/activities';
import { useImageUrl } from '@/features/files';
import { useFormatter } from '@/features/workspace';

export function ActivityCard(props: { activity: ActivityResponse; onPress(): void }): ReactElement {
  const { activity } = props;
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatter();
  const uri = useImageUrl(activity.photoFileId);
  const prices = activity.ticketTypes
    .filter(({ archived }) => !archived)
    .map(({ priceCents }) => priceCents);
  const priceRange = [...new Set([Math.min(...prices), Math.max(...prices)])];
  return (
    <Card onPress={props.onPress}>
      <Row gap="md">
        <View style={styles.thumbnail} aria-hidden>
          {uri ? (
            <Image source={{ uri }} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="flag" size={26} color="priceText" />
          )}
        </View>
        <Column gap="none" grow>
          <Text variant="cardTitle">{activity.name}</Text>
          <Text variant="metadata">{describeActivity(activity)}</Text>
          <Row style={styles.details}>
            {activity.archived ? (
              <Badge label={t('activities.archived')} tone="neutral" />
            ) : (
              <>
                {prices.length > 0 ? (
                  <Text variant="bodyStrong" color="priceText" tabular>
                    {priceRange.map(formatShortMoney).join(' – ')}
                  </Text>
                ) : (
                  <Badge label={t('activities.noPrice')} tone="warning" />
                )}
                {activity.onlineSellable && <Tag label={t('activities.online')} />}
              </>
            )}
          </Row>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.brandContainer,
  },
  details: { flexWrap: 'wrap', paddingTop: 4 },
});
