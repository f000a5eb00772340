import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import type { ActivityResponse } from '@/api';
import {
  Button,
  type ButtonProps,
  Card,
  Column,
  Footer,
  IconButton,
  Notice,
  Row,
  ScrollPage,
  Text,
  DetailSkeleton,
} from '@/components';
import { radii } from '@/constants/theme';
import { type SetupStep, SetupSteps } from '@/features/activities';
import { describeActivity } from '@/features/activities';
import { useRefresh } from '@/features/data';
import { useImageUrl } from '@/features/files';
import { ActivityQueryPage, useOpeningRulesQuery } from '@/features/opening-hours';
import { DetailScreen } from '@/features/shell';
import { useHasPermission } from '@/features/workspace';
import { type PageProps, useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

import { ArchiveCard } from './components/ArchiveCard';
import { OnlineBookingCard } from './components/OnlineBookingCard';
import { OpeningRulesSection } from './components/OpeningRulesSection';
import { PriceRulesSection } from './components/PriceRulesSection';
import { ResourcesSection } from './components/ResourcesSection';
import { TicketTypesSection } from './components/TicketTypesSection';

function SummaryCard(props: { activity: ActivityResponse; onEdit?(): void }): ReactElement {
  const { activity, onEdit } = props;
  const { t } = useTranslation();
  const uri = useImageUrl(activity.photoFileId);
  const channel = t(activity.onlineSellable ? 'activities.online' : 'activities.onSiteOnly');
  return (
    <Card>
      {uri ? (
        <Image source={{ uri }} accessibilityLabel={t('activities.photo')} style={styles.photo} />
      ) : null}
      <Row>
        <Column gap="none" grow>
          <Text variant="title" role="heading">
            {activity.name}
          </Text>
          <Text variant="metadata">
            {joinDetails(describeActivity(activity), !activity.archived && channel)}
          </Text>
        </Column>
        {onEdit && (
          <IconButton icon="edit-2" label={t('activities.edit')} color="primary" onPress={onEdit} />
        )}
      </Row>
      {activity.description ? <Text>{activity.description}</Text> : null}
      {activity.archived && <Notice variant="warning" message={t('errors.activity_archived')} />}
    </Card>
  );
}

/** The next step towards a bookable activity. "done" only follows steps taken on this visit. */
function useSetupStep(activity: ActivityResponse): Exclude<SetupStep, 'activity'> | null {
  const rules = useOpeningRulesQuery(activity.id).data;
  const [hadMissingStep, setHadMissingStep] = useState(false);
  const hasPrices = activity.ticketTypes.some(({ archived }) => !archived);
  const isComplete = hasPrices && rules?.length !== 0;
  if (!isComplete && !hadMissingStep) setHadMissingStep(true);
  if (activity.archived) return null;
  if (!isComplete) return hasPrices ? 'hours' : 'prices';
  return hadMissingStep && rules ? 'done' : null;
}

function ActivityDetail({ activity }: { activity: ActivityResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canEdit = useHasPermission('catalog.manage');
  const canPlan = useHasPermission('slot.manage');
  const canPublish = useHasPermission('online_booking.manage');
  const step = useSetupStep(activity);
  const isBookable = !activity.archived && (step === null || step === 'done');
  const params = { activityId: activity.id };
  const actionsByStep: Record<NonNullable<typeof step>, ButtonProps | false> = {
    prices: canEdit && {
      label: t('activities.ticketTypes.addFirst'),
      onPress: () => navigation.navigate('TicketType', params),
    },
    hours: canPlan && {
      label: t('openingHours.set'),
      onPress: () => navigation.navigate('OpeningRule', params),
    },
    done: {
      label: t('activities.seeSlots'),
      onPress: () => navigation.reset({ routes: [{ name: 'Today' }] }),
    },
  };
  const action = step && actionsByStep[step];
  return (
    <>
      <ScrollPage onRefresh={useRefresh()}>
        {step === 'done' && <Notice variant="success" message={t('activities.ready')} />}
        {step && step !== 'done' && <SetupSteps step={step} />}
        <SummaryCard
          activity={activity}
          onEdit={canEdit ? () => navigation.navigate('ActivityEditor', params) : undefined}
        />
        {canPublish && isBookable && activity.onlineSellable && (
          <OnlineBookingCard locationId={activity.locationId} />
        )}
        <TicketTypesSection activity={activity} />
        {activity.ticketTypes.length > 0 && <PriceRulesSection activityId={activity.id} />}
        <OpeningRulesSection activityId={activity.id} />
        {activity.admission === 'timed' && step !== 'prices' && (
          <ResourcesSection activity={activity} />
        )}
        {canEdit && <ArchiveCard activity={activity} />}
      </ScrollPage>
      {action && (
        <Footer>
          <Button {...action} grow />
        </Footer>
      )}
    </>
  );
}

export function ActivityPage({ route }: PageProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('activities.steps.activity')}>
      <ActivityQueryPage activityId={route.params.activityId} skeleton={<DetailSkeleton />}>
        {(activity) => <ActivityDetail activity={activity} />}
      </ActivityQueryPage>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  photo: { height: 150, marginBottom: 4, borderRadius: radii.control },
});
