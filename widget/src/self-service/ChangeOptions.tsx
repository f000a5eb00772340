import type { VNode } from 'preact';

import type { PublicActivity, SelfServiceAction, SelfServiceOptions } from '../api/types';
import { useResource } from '../api/useResource';
import { ResourcePlaceholder } from '../components/feedback';
import { Icon, type IconName } from '../components/Icon';
import { useFormatter, useLocation, useMessages } from '../context';

type ActionRowProps = { action: SelfServiceAction; icon: IconName; label: string; onClick(): void };

function ActionRow({ action, icon, label, onClick }: ActionRowProps): VNode {
  const messages = useMessages();
  const { formatDateTime } = useFormatter();
  return (
    <button type="button" className="row action" disabled={!action.isOpen} onClick={onClick}>
      <Icon name={icon} />
      <span className="grow">
        <strong>{label}</strong>{' '}
        <span className="muted">
          {action.isOpen
            ? messages.openUntil(formatDateTime(action.deadline))
            : messages.pastCutoff}
        </span>
      </span>
      {action.isOpen && <Icon name="right" />}
    </button>
  );
}

type ChangeOptionsProps = {
  token: string;
  onMove(activity: PublicActivity, options: SelfServiceOptions): void;
  onCancel(): void;
};

export function ChangeOptions({ token, onMove, onCancel }: ChangeOptionsProps): VNode {
  const messages = useMessages();
  const { activities } = useLocation();
  const resource = useResource<SelfServiceOptions>(`bookings/${token}/options`);
  const options = resource.data;
  if (!options) return <ResourcePlaceholder resource={resource} />;
  const { move, cancel } = options;
  const activity = activities.find(({ id }) => id === options.activityId);
  const offersMove = move && activity;
  if (!offersMove && !cancel) return <p className="muted centered">{messages.changeByContact}</p>;
  return (
    <div className="panel actions">
      {offersMove && (
        <ActionRow
          action={move}
          icon="clock"
          label={messages.moveBooking}
          onClick={() => onMove(activity, options)}
        />
      )}
      {cancel && (
        <ActionRow action={cancel} icon="cross" label={messages.cancelBooking} onClick={onCancel} />
      )}
    </div>
  );
}
