import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Decorative for screen readers: show `value` as text beside it. */
export const QrCode = memo(function QrCode(props: { value: string; size: number }): ReactElement {
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <QRCode {...props} />
    </View>
  );
});
