import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components';
import { ConnectionRequired, WelcomeScreen } from '@/features/shell';
import { useIsOnline } from '@/stores/connectionStore';

import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function SignInPage(): ReactElement {
  const isOnline = useIsOnline();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <WelcomeScreen>
      {!isOnline && <ConnectionRequired />}
      {/* Hidden rather than unmounted while offline, so that what was typed is kept. */}
      <Column style={!isOnline && styles.hidden}>
        {isCodeSent ? (
          <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <EmailStep
            initialEmail={email}
            onCodeSent={(address) => {
              setEmail(address);
              setIsCodeSent(true);
            }}
          />
        )}
      </Column>
    </WelcomeScreen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
