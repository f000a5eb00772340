import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Card, Column, TextField } from '@/components';

export function ManualEntry(props: {
  isPending: boolean;
  onSubmit(code: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  function submitCode(text: string): void {
    Keyboard.dismiss();
    props.onSubmit(text);
  }

  return (
    <Card>
      <Column>
        <TextField
          label={t('checkIn.code')}
          hint={t('checkIn.codeHint')}
          kind="code"
          enterKeyHint="go"
          autoFocus
          selectTextOnFocus
          value={code}
          onChangeText={setCode}
          // `code` can lag behind a keyboard-mode scanner's last keystrokes.
          onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
        />
        <Button
          label={t('checkIn.verify')}
          disabled={!code.trim()}
          isBusy={props.isPending}
          onPress={() => submitCode(code)}
        />
      </Column>
    </Card>
  );
}
