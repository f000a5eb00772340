import { Button, Text } from '@/components';
import { formatMoney } from '@/lib/money';
import type { ReactElement } from 'react';

import { DevicePanel } from './DevicePanel';
import { useFakeTerminalStore } from './fakeTerminal';

export function FakeTerminalPanel(): ReactElement | null {
  const charge = useFakeTerminalStore((state) => state.charge);
  if (!charge) return null;
  return (
    <DevicePanel title="Fake terminal" onClose={() => charge.finish('timeout')}>
      <Text variant="hero" centered tabular>
        {formatMoney(charge.amountCents, 'en')}
      </Text>
      <Button label="Approve" onPress={() => charge.finish('approved')} />
      <Button label="Decline" variant="danger" onPress={() => charge.finish('declined')} />
      <Button label="Time out" variant="secondary" onPress={() => charge.finish('timeout')} />
    </DevicePanel>
  );
}
