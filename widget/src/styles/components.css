.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px 28px;
}

@container (min-width: 620px) {
  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.centered {
  text-align: center;
}

.muted {
  color: var(--textSecondary);
  font-size: 13px;
}

.price {
  color: var(--accentText);
  font-size: 18px;
  font-weight: 800;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.panel {
  padding: 14px;
  border: 1px solid var(--divider);
  border-radius: 16px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 8px 20px;
  border-radius: 12px;
  background: var(--primary);
  box-shadow: inset 0 0 0 1px rgb(0 0 0 / 10%);
  color: var(--onPrimary);
  font-size: 16px;
  font-weight: 700;
  text-decoration: none;
}

.button.secondary,
.button.plain {
  background: none;
  box-shadow: none;
  color: var(--primaryText);
}

.button.secondary {
  border: 1px solid var(--inputBorder);
}

.button:disabled,
.square:disabled {
  opacity: 0.45;
}

.button[aria-busy='true']::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotation 0.8s linear infinite;
}

@keyframes rotation {
  to {
    rotate: 360deg;
  }
}

.square {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  color: var(--textHeading);
}

.square.filled {
  border-color: rgb(0 0 0 / 10%);
  background: var(--primary);
  color: var(--onPrimary);
}

.square.filled[aria-disabled='true'] {
  border: 0;
  background: var(--track);
  color: var(--inputBorder);
}

.field {
  display: grid;
  gap: 4px;
}

.field label {
  font-size: 13px;
  font-weight: 700;
}

.field input {
  width: 100%;
  height: 50px;
  padding: 0 12px;
  border: 1px solid var(--inputBorder);
  border-radius: 12px;
  background: var(--inputFill);
  color: var(--textHeading);
  /* Below 16px, iOS zooms in on focus. */
  font-size: 16px;
}

input {
  /* Keeps a focused field clear of the floating total. */
  scroll-margin: 120px;
}

.field input[aria-invalid='true'] {
  border: 2px solid var(--errorText);
}

.field-error {
  color: var(--errorText);
  font-size: 13px;
}

.checkbox {
  min-height: 44px;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primaryText);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px;
  border-radius: 12px;
  background: var(--warningContainer);
  color: var(--warning);
  font-weight: 600;
}

.message {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 16px 0;
  text-align: center;
}

.message > p {
  max-width: 460px;
}

.message > p + * {
  margin-top: 8px;
}

.emblem {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--accentContainer);
  color: var(--accentText);
}

.emblem .icon {
  width: 34px;
  height: 34px;
}

.emblem.success {
  background: var(--successContainer);
  color: var(--success);
}

.emblem.error,
.notice.error {
  background: var(--errorContainer);
  color: var(--errorText);
}

.skeleton {
  height: 72px;
  border-radius: 16px;
  background: var(--track);
}

.steps {
  display: flex;
  margin-bottom: 4px;
}

.steps li {
  position: relative;
  display: grid;
  flex: 1;
  justify-items: center;
  gap: 4px;
  color: var(--textSecondary);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.steps span {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--track);
  color: var(--textPrimary);
  font-weight: 700;
}

.steps .icon {
  width: 16px;
  stroke-width: 3;
}

.steps li + li::before {
  content: '';
  position: absolute;
  top: 13px;
  right: calc(50% + 18px);
  left: calc(-50% + 18px);
  height: 2px;
  background: var(--divider);
}

.steps .reached span,
.steps li.reached::before {
  background: var(--primary);
  color: var(--onPrimary);
}

.steps [aria-current] {
  color: var(--primaryText);
}

.pinned,
.total-bar {
  position: sticky;
  bottom: 12px;
}

.total-bar {
  margin-top: 6px;
  padding: 10px 10px 10px 14px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--floatingShadow);
}

.total-bar strong {
  font-size: 22px;
  font-weight: 800;
  line-height: 1.1;
  white-space: nowrap;
}

.total-bar .button {
  flex: 0 1 56%;
  max-width: 280px;
  margin-left: auto;
  padding-inline: 10px;
}

.button.danger {
  background: var(--errorText);
  color: var(--surface);
}

.panel.actions {
  padding-block: 0;
}

.action {
  width: 100%;
  min-height: 64px;
  padding-block: 8px;
  color: var(--primaryText);
  text-align: left;
}

.action + .action {
  border-top: 1px solid var(--divider);
}

.action strong {
  display: block;
  color: inherit;
}

.action:disabled {
  color: var(--textSecondary);
}

.contact {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 20px;
  margin-top: 20px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
  font-style: normal;
}

.contact p {
  width: 100%;
  text-align: center;
}

.contact a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  font-weight: 600;
  text-decoration: none;
}
