.activities {
  display: grid;
  gap: 12px;
}

.activity {
  display: flex;
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: 16px;
  box-shadow: var(--cardShadow);
  text-align: left;
}

.activity:hover,
.choice:enabled:hover {
  border-color: var(--primaryText);
}

.cover {
  position: relative;
  display: grid;
  flex: none;
  align-self: stretch;
  place-items: center;
  width: 96px;
  background: linear-gradient(150deg, var(--accentContainer) 20%, var(--accent) 220%);
  color: var(--accentText);
}

.cover .icon {
  width: 40px;
  height: 40px;
  stroke-width: 1.5;
}

.cover img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.activity-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 3px;
  padding: 12px;
}

.activity strong,
.gift-teaser strong {
  display: block;
  font-size: 17px;
  line-height: 1.25;
}

.activity .row {
  gap: 6px;
}

.activity .row .icon {
  width: 14px;
  height: 14px;
}

.description {
  font-size: 13px;
}

.starting-price {
  margin-top: auto;
}

@container (min-width: 620px) {
  .activities {
    grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
    gap: 16px;
  }

  .activity {
    flex-direction: column;
  }

  .cover {
    width: auto;
    height: 140px;
  }
}

.gift-teaser {
  gap: 14px;
  padding: 14px;
  border-radius: 16px;
  background: var(--accentContainer);
  font-size: 13px;
  text-align: left;
}

.gift-teaser .icon {
  width: 24px;
  height: 24px;
  color: var(--accentText);
}

.gift-card {
  width: 100%;
  max-width: 420px;
  padding: 20px;
  border-radius: 20px;
  background: var(--accent);
  box-shadow: var(--cardShadow);
  color: var(--onAccent);
  text-align: left;
}

.gift-card strong {
  display: block;
  margin-top: 36px;
  color: inherit;
  font-size: 36px;
  font-weight: 800;
}

.calendar table {
  width: 100%;
  margin-top: 8px;
  border-spacing: 0;
  table-layout: fixed;
}

.calendar th {
  padding: 4px 0;
  color: var(--textSecondary);
  font-size: 12px;
  font-weight: 600;
}

.calendar td {
  padding: 1px;
}

.day {
  position: relative;
  width: 100%;
  height: 44px;
  border-radius: 12px;
  color: var(--textSecondary);
}

.day:disabled {
  opacity: 0.45;
}

.day.available {
  color: var(--textHeading);
  font-weight: 700;
}

.day.sold_out,
.legend .sold_out {
  text-decoration: line-through;
}

.day.available::before,
.legend .available::before {
  content: '';
  display: inline-block;
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: var(--success);
}

.day.available::before {
  position: absolute;
  bottom: 4px;
  left: calc(50% - 3px);
}

.day[aria-pressed='true'],
.choice[aria-pressed='true'] {
  background: var(--primaryContainer);
  box-shadow: inset 0 0 0 2px var(--primaryText);
  color: var(--textHeading);
}

.legend {
  display: flex;
  justify-content: center;
  gap: 20px;
  margin-top: 6px;
}

.legend .available::before {
  margin: 0 6px 1px 0;
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(84px, 1fr));
  gap: 8px;
}

.choice {
  display: grid;
  align-content: center;
  min-height: 56px;
  padding: 6px 4px;
  border: 1px solid var(--inputBorder);
  border-radius: 12px;
  color: var(--success);
  font-size: 12px;
  font-weight: 600;
}

.choice strong {
  font-size: 17px;
}

.choice .slot-price {
  color: var(--accentText);
  font-weight: 800;
}

.choice .low {
  color: var(--warning);
}

.choice:disabled,
.choice:disabled strong {
  border-color: var(--track);
  background: var(--track);
  color: var(--textSecondary);
}

.counter output {
  min-width: 24px;
  color: var(--textHeading);
  font-size: 18px;
  font-weight: 700;
  text-align: center;
}

.amount {
  padding: 2px 0;
  font-variant-numeric: tabular-nums;
}

.amount.total,
.amount.due {
  color: var(--textHeading);
  font-weight: 700;
}

.amount.paid strong {
  color: var(--success);
}

.amount.due {
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--accentContainer);
}

.amount.due strong {
  color: var(--accentText);
  font-size: 20px;
  font-weight: 800;
}

details.panel {
  padding: 0 14px;
}

details > .stack {
  padding-bottom: 14px;
}

.promo-applied {
  color: var(--success);
  font-weight: 700;
}

summary {
  min-height: 50px;
  color: var(--primaryText);
  font-weight: 700;
}

summary::-webkit-details-marker {
  display: none;
}

details[open] summary .icon:last-child {
  rotate: 90deg;
}

.ticket {
  padding: 6px;
}

.ticket img {
  flex: none;
  width: 132px;
  height: 132px;
}

.ticket.used img {
  opacity: 0.25;
}

/* Scrolling to the day's heading also reveals the first row of times. */
.times > :first-child {
  scroll-margin-bottom: 96px;
}

.summary .amount + .muted {
  margin-top: 6px;
}
