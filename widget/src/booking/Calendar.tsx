import type { VNode } from 'preact';
import { useRef } from 'preact/hooks';

import type { PublicDay } from '../api/types';
import { Icon } from '../components/Icon';
import { useFormatter, useLocation, useMessages } from '../context';
import { addDays, getMonthStart, listWeeks } from '../lib/dates';

const DAY_OFFSETS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7,
};

type CalendarProps = {
  monthStart: string;
  /** Undefined while the month loads. A day that is not listed is closed. */
  days?: PublicDay[];
  selectedDate: string | null;
  onMonthChange(monthStart: string): void;
  onSelect(date: string): void;
};

/** One tab stop; the arrow keys move between days. */
export function Calendar(props: CalendarProps): VNode {
  const { monthStart, days, selectedDate } = props;
  const messages = useMessages();
  const { today } = useLocation();
  const { formatDate } = useFormatter();
  const tableRef = useRef<HTMLTableElement>(null);
  const weeks = listWeeks(monthStart);
  const tabStopDate = selectedDate ?? (today > monthStart ? today : monthStart);

  function moveFocus(event: KeyboardEvent, date: string): void {
    const offset = DAY_OFFSETS[event.key];
    if (!offset) return;
    event.preventDefault();
    tableRef.current?.querySelector<HTMLElement>(`[value="${addDays(date, offset)}"]`)?.focus();
  }

  function renderDay(date: string): VNode {
    const status = days && (days.find((day) => day.businessDate === date)?.status ?? 'closed');
    const statusText = status ? `, ${messages.availability[status]}` : '';
    return (
      <button
        type="button"
        className={`day ${status ?? ''}`}
        value={date}
        disabled={date < today}
        tabIndex={date === tabStopDate ? 0 : -1}
        aria-label={formatDate(date, 'long') + statusText}
        aria-pressed={date === selectedDate}
        aria-current={date === today ? 'date' : undefined}
        onClick={() => props.onSelect(date)}
        onKeyDown={(event) => moveFocus(event, date)}
      >
        {Number(date.slice(8))}
      </button>
    );
  }

  return (
    <div className="calendar">
      <div className="row">
        <button
          type="button"
          className="square"
          aria-label={messages.previousMonth}
          disabled={monthStart <= today}
          onClick={() => props.onMonthChange(getMonthStart(monthStart, -1))}
        >
          <Icon name="left" />
        </button>
        <h3 id="month" className="grow centered" aria-live="polite">
          {formatDate(monthStart, 'month')}
        </h3>
        <button
          type="button"
          className="square"
          aria-label={messages.nextMonth}
          onClick={() => props.onMonthChange(getMonthStart(monthStart, 1))}
        >
          <Icon name="right" />
        </button>
      </div>
      <table ref={tableRef} aria-labelledby="month">
        <thead>
          <tr>
            {weeks[0]?.map((date) => (
              <th key={date} scope="col">
                {formatDate(date, 'weekday')}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {weeks.map((week) => (
            <tr key={week[0]}>
              {week.map((date) => (
                <td key={date}>{getMonthStart(date) === monthStart && renderDay(date)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      <p className="legend muted" aria-hidden="true">
        <span className="available">{messages.availability.available}</span>
        <span className="sold_out">{messages.availability.sold_out}</span>
      </p>
    </div>
  );
}
