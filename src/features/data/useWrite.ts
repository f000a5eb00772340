import {
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  useQueryClient,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { describeError, getProblem, isOutcomeUnknown } from '@/api/errors';
import { hideToast, showToast } from '@/components';
import { useServices } from '@/services/context';
import { selectIsOnline, useConnectionStore } from '@/stores/connectionStore';

type WriteOptions<Data, Variables> = {
  onSuccess?(data: Data, variables: Variables): void;
  /** Return true when the screen shows the error itself, in place of the toast. */
  onError?(error: unknown, variables: Variables): boolean;
  /** Runs when the user chooses Reload after a version conflict. */
  onReload?(): void;
  /** The query that the response replaces, so that its new `version` is known at once. */
  updatedQueryKey?: QueryKey;
  /** Lets writes with different variables overlap, as consecutive scans do. */
  allowsConcurrency?: boolean;
};

type Write<Variables> = {
  submit(variables: Variables): void;
  isPending: boolean;
  isSuccess: boolean;
};

/**
 * Sends a generated mutation with everything that a write needs: the offline block, protection
 * from double taps, one idempotency key per intent, error toasts, and a refetch afterwards.
 */
export function useWrite<Data, Error, Variables extends { headers?: object }>(
  mutationOptions: UseMutationOptions<Data, Error, Variables>,
  options: WriteOptions<Data, Variables> = {},
): Write<Variables> {
  const { generateId } = useServices();
  const queryClient = useQueryClient();
  const mutation = useMutation(mutationOptions);
  // An intent is the serialized variables. Its key is kept until the server's answer is known.
  const [keysByIntent] = useState(() => new Map<string, string>());
  const [pendingIntents] = useState(() => new Set<string>());
  const [unansweredIntents] = useState(() => new Set<string>());

  function showError(error: unknown, retry: () => void): void {
    const message = describeError(error);
    if (isOutcomeUnknown(error)) {
      showToast('error', message, { label: t('common.retry'), onPress: retry });
    } else if (getProblem(error)?.code === 'version_conflict') {
      showToast('error', message, {
        label: t('common.reload'),
        // The form must restart from the current record, so the refetch finishes first.
        onPress: () => void queryClient.invalidateQueries().then(options.onReload),
      });
    } else {
      showToast('error', message);
    }
  }

  async function sendRequest(variables: Variables, intent: string, key: string): Promise<void> {
    const retry = (): void => void sendRequest(variables, intent, key);
    if (options.allowsConcurrency ? pendingIntents.has(intent) : pendingIntents.size > 0) return;
    if (!selectIsOnline(useConnectionStore.getState())) {
      showToast('error', t('network.offlineTitle'), { label: t('common.retry'), onPress: retry });
      return;
    }
    if (unansweredIntents.delete(intent)) hideToast();
    keysByIntent.set(intent, key);
    pendingIntents.add(intent);
    try {
      const data = await mutation.mutateAsync({
        ...variables,
        headers: { ...variables.headers, 'Idempotency-Key': key },
      });
      keysByIntent.delete(intent);
      if (options.updatedQueryKey) queryClient.setQueryData(options.updatedQueryKey, data);
      options.onSuccess?.(data, variables);
    } catch (error) {
      if (isOutcomeUnknown(error)) unansweredIntents.add(intent);
      else keysByIntent.delete(intent);
      if (!options.onError?.(error, variables)) showError(error, retry);
    } finally {
      pendingIntents.delete(intent);
      void queryClient.invalidateQueries();
    }
  }

  return {
    isPending: mutation.isPending,
    isSuccess: mutation.isSuccess,
    submit: (variables) => {
      const intent = JSON.stringify(variables);
      void sendRequest(variables, intent, keysByIntent.get(intent) ?? generateId());
    },
  };
}
