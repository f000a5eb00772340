import type { ComponentChildren, VNode } from 'preact';

import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import type { RequestError } from '../api/client';
import type { Resource } from '../api/useResource';
import { useMessages } from '../context';
import { describeError } from '../locales';

export function Notice({ text, icon = 'info' }: { text: string; icon?: IconName }): VNode {
  return (
    <p className="notice">
      <Icon name={icon} />
      {text}
    </p>
  );
}

export function Alert({ text }: { text: string }): VNode {
  return (
    <p className="notice error" role="alert">
      <Icon name="alert" />
      {text}
    </p>
  );
}

export function ErrorAlert({ error }: { error?: RequestError }): VNode | null {
  const messages = useMessages();
  return error ? <Alert text={describeError(error, messages)} /> : null;
}

type MessageProps = {
  icon: IconName;
  title: string;
  text: string;
  tone?: 'success' | 'error';
  children?: ComponentChildren;
};

/** An icon, a title, one sentence and the next action. */
export function Message({ icon, title, text, tone, children }: MessageProps): VNode {
  return (
    <div className="message">
      <span className={`emblem ${tone ?? ''}`}>
        <Icon name={icon} />
      </span>
      <Heading text={title} />
      <p>{text}</p>
      {children}
    </div>
  );
}

/** What stands in for a resource that has no data: its error with a retry, or a skeleton. */
export function ResourcePlaceholder({ resource }: { resource: Resource<unknown> }): VNode {
  const messages = useMessages();
  if (!resource.error) {
    return (
      <div className="stack" role="progressbar" aria-label={messages.loading}>
        <div className="skeleton" />
        <div className="skeleton" />
      </div>
    );
  }
  const text = describeError(resource.error, messages);
  return (
    <Message icon="alert" tone="error" title={messages.loadFailed} text={text}>
      <button type="button" className="button" onClick={resource.reload}>
        {messages.retry}
      </button>
    </Message>
  );
}
