import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';

import { Calendar } from './Calendar';
import type { PublicActivity, PublicDay, PublicSlot } from '../api/types';
import { useResource } from '../api/useResource';
import { Notice, ResourcePlaceholder } from '../components/feedback';
import { useFormatter, useLocation, useMessages } from '../context';
import { getMonthStart } from '../lib/dates';

const AVAILABILITY_POLL_INTERVAL_MS = 30_000;
const LOW_AVAILABILITY_COUNT = 10;

type SlotButtonProps = {
  activity: PublicActivity;
  slot: PublicSlot;
  blockedLabel?: string;
  onClick(): void;
};

function SlotButton({ activity, slot, blockedLabel, onClick }: SlotButtonProps): VNode {
  const messages = useMessages();
  const { formatMoney, formatTime, formatTimeRange } = useFormatter();
  const isSelectable = slot.status === 'available' && !blockedLabel;
  const isLow =
    isSelectable && !activity.isPrivate && slot.availableCount <= LOW_AVAILABILITY_COUNT;
  return (
    <button
      type="button"
      className={`choice ${slot.status}`}
      disabled={!isSelectable}
      onClick={onClick}
    >
      <strong>
        {activity.admission === 'open' ? formatTimeRange(slot) : formatTime(slot.startsAt)}
      </strong>{' '}
      {isLow ? (
        <span className="low">{messages.placesLeft(slot.availableCount)}</span>
      ) : (
        <span>{blockedLabel ?? messages.availability[slot.status]}</span>
      )}
      {isSelectable && slot.fromPriceCents !== null && (
        <span className="slot-price">
          {' '}
          {slot.fromPriceCents > 0
            ? `${messages.priceFrom} ${formatMoney(slot.fromPriceCents)}`
            : messages.free}
        </span>
      )}
    </button>
  );
}

type SlotListProps = {
  activity: PublicActivity;
  path: string;
  /** Returns the reason why this visitor cannot choose a slot that is otherwise on sale. */
  getBlockedLabel?(slot: PublicSlot): string | undefined;
  onSelect(slot: PublicSlot): void;
};

function SlotList({ activity, path, getBlockedLabel, onSelect }: SlotListProps): VNode {
  const messages = useMessages();
  const { timezone } = useLocation();
  const slots = useResource<{ items: PublicSlot[] }>(path, {
    getPollIntervalMs: () => AVAILABILITY_POLL_INTERVAL_MS,
  });
  if (!slots.data) return <ResourcePlaceholder resource={slots} />;
  return (
    <>
      <div className={activity.admission === 'open' ? 'stack' : 'choices'}>
        {slots.data.items.map((slot) => (
          <SlotButton
            key={slot.id}
            activity={activity}
            slot={slot}
            blockedLabel={getBlockedLabel?.(slot)}
            onClick={() => onSelect(slot)}
          />
        ))}
      </div>
      {Intl.DateTimeFormat().resolvedOptions().timeZone !== timezone && (
        <p className="muted">{messages.localTimes}</p>
      )}
    </>
  );
}

type DatePickerProps = Omit<SlotListProps, 'path'> & {
  initialDate: string | null;
  /** The parent path of `days` and `slots`. Defaults to the activity's. */
  calendarPath?: string;
};

export function DatePicker(props: DatePickerProps): VNode {
  const { activity, initialDate, getBlockedLabel, onSelect } = props;
  const messages = useMessages();
  const location = useLocation();
  const { formatDate } = useFormatter();
  const [date, setDate] = useState(initialDate);
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate ?? location.today));
  const activityPath = props.calendarPath ?? `locations/${location.id}/activities/${activity.id}`;
  const days = useResource<{ items: PublicDay[] }>(`${activityPath}/days?month=${monthStart}`, {
    getPollIntervalMs: () => AVAILABILITY_POLL_INTERVAL_MS,
  });

  const timesRef = useRef<HTMLDivElement>(null);

  /** On a small phone, the times are below the viewport when a day is chosen. */
  function selectDate(selectedDate: string): void {
    setDate(selectedDate);
    timesRef.current?.firstElementChild?.scrollIntoView({ block: 'nearest' });
  }

  function renderTimes(): VNode {
    if (!days.data) return <ResourcePlaceholder resource={days} />;
    const { items } = days.data;
    if (!date) {
      const hasRoom = items.some(({ status }) => status === 'available');
      return <Notice text={hasRoom ? messages.chooseDay : messages.unavailableMonth} />;
    }
    const day = items.find(({ businessDate }) => businessDate === date);
    const status = day?.status ?? 'closed';
    return (
      <>
        <h3>{formatDate(date, 'long')}</h3>
        {status !== 'available' && <Notice text={messages.unavailableDay[status]} />}
        {day && (
          <SlotList
            activity={activity}
            path={`${activityPath}/slots?date=${date}`}
            getBlockedLabel={getBlockedLabel}
            onSelect={onSelect}
          />
        )}
      </>
    );
  }

  return (
    <div className="columns">
      <Calendar
        monthStart={monthStart}
        days={days.data?.items}
        selectedDate={date}
        onSelect={selectDate}
        onMonthChange={(nextMonthStart) => {
          setMonthStart(nextMonthStart);
          setDate(null);
        }}
      />
      <div ref={timesRef} className="stack times" aria-live="polite">
        {renderTimes()}
      </div>
    </div>
  );
}
