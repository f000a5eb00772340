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
  const { formatMoney, formatTime, formatTimeRange } = useFormatter();
  const slots = useResource<{ items: PublicSlot[] }>(path, {
    getPollIntervalMs: () => AVAILABILITY_POLL_INTERVAL_MS,
  });
  if (!slots.data) return <ResourcePlaceholder resource={slots} />;
  const isOpenAdmission = activity.admission === 'open';
  return (
    <>
      <div className={isOpenAdmission ? 'stack' : 'choices'}>
        {slots.data.items.map((slot) => (
          <button
            key={slot.id}
            type="button"
            className={`choice ${slot.status}`}
            disabled={slot.status !== 'available' || Boolean(getBlockedLabel?.(slot))}
            onClick={() => onSelect(slot)}
          >
            <strong>{isOpenAdmission ? formatTimeRange(slot) : formatTime(slot.startsAt)}</strong>{' '}
            {getBlockedLabel?.(slot) ? (
              <span>{getBlockedLabel(slot)}</span>
            ) : slot.status === 'available' &&
              !activity.isPrivate &&
              slot.availableCount <= LOW_AVAILABILITY_COUNT ? (
              <span className="low">{messages.placesLeft(slot.availableCount)}</span>
            ) : (
              <span>{messages.availability[slot.status]}</span>
            )}
            {slot.status === 'available' && slot.fromPriceCents !== null && (
              <span className="slot-price">
                {' '}
                {slot.fromPriceCents > 0
                  ? `${messages.priceFrom} ${formatMoney(slot.fromPriceCents)}`
                  : messages.free}
              </span>
            )}
          </button>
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
