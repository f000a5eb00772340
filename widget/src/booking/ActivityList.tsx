import type { VNode } from 'preact';

import type { PublicActivity } from '../api/types';
import { Message } from '../components/feedback';
import { Icon } from '../components/Icon';
import { useFormatter, useLocation, useMessages } from '../context';
import { formatDuration } from '../lib/formatter';

function ActivityCard(props: { activity: PublicActivity; onSelect(): void }): VNode {
  const { activity } = props;
  const messages = useMessages();
  const { formatDate, formatMoney } = useFormatter();
  const { fromPriceCents } = activity;
  return (
    <button type="button" className="activity" onClick={props.onSelect}>
      <span className="cover">
        {activity.photoUrl ? (
          <img src={activity.photoUrl} alt="" loading="lazy" />
        ) : (
          <Icon name="ticket" />
        )}
      </span>
      <span className="activity-text">
        <strong>{activity.name}</strong>
        {activity.description && <span className="description">{activity.description}</span>}
        <span className="muted row">
          <Icon name="clock" />
          {activity.admission === 'open'
            ? messages.openAdmission
            : formatDuration(activity.durationMin)}
        </span>
        {activity.isPrivate && (
          <span className="muted row">
            <Icon name="lock" />
            {messages.privateActivity}
          </span>
        )}
        <span className="muted row">
          <Icon name="calendar" />
          {activity.nextAvailableDate
            ? messages.nextDate(formatDate(activity.nextAvailableDate, 'short'))
            : messages.noDates}
        </span>
        <span className="muted starting-price">
          {fromPriceCents > 0 && `${messages.priceFrom} `}
          <span className="price">
            {fromPriceCents > 0 ? formatMoney(fromPriceCents) : messages.free}
          </span>
        </span>
      </span>
    </button>
  );
}

type ActivityListProps = { onSelect(activity: PublicActivity): void; onBuyGiftCard(): void };

export function ActivityList({ onSelect, onBuyGiftCard }: ActivityListProps): VNode {
  const messages = useMessages();
  const { activities, giftCardLimits } = useLocation();
  return (
    <>
      {activities.length === 0 && (
        <Message
          icon="calendar"
          title={messages.noActivitiesTitle}
          text={messages.noActivitiesText}
        />
      )}
      <div className="activities">
        {activities.map((activity) => (
          <ActivityCard key={activity.id} activity={activity} onSelect={() => onSelect(activity)} />
        ))}
      </div>
      {giftCardLimits && (
        <button type="button" className="gift-teaser row" onClick={onBuyGiftCard}>
          <Icon name="gift" />
          <span className="grow">
            <strong>{messages.giftCardTitle}</strong>
            {messages.giftCardTeaser}
          </span>
          <Icon name="right" />
        </button>
      )}
    </>
  );
}
