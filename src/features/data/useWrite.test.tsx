import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { createQueryClient } from '@/api/queryClient';
import { ServicesContext } from '@/services/context';
import { useConnectionStore } from '@/stores/connectionStore';

import { useWrite } from './useWrite';

function renderWrite(mutationFn) {
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={{ generateId: () => 'key' }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  return renderHook(() => useWrite({ mutationFn }), { wrapper }).result.current;
}

beforeEach(() => useConnectionStore.setState(useConnectionStore.getInitialState()));

test.each([
  ['the device has no network', { hasNetwork: false }],
  ['the server is unreachable', { isServerReachable: false }],
])('the offline block sends no write while %s', async (_, connectionState) => {
  const sendRequest = jest.fn();
  const write = renderWrite(sendRequest);
  useConnectionStore.setState(connectionState);

  await act(async () => write.submit({}));

  expect(sendRequest).not.toHaveBeenCalled();
});

test('a double tap sends one write', async () => {
  const sendRequest = jest.fn();
  const write = renderWrite(sendRequest);

  await act(async () => {
    write.submit({});
    write.submit({});
  });

  expect(sendRequest).toHaveBeenCalledTimes(1);
});
