import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Field } from '../TextField';
import { showToast } from '../Toast';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? 'success' : 'error', t(isCopied ? 'common.copied' : 'common.copyFailed'));
}

/** Text to paste elsewhere, such as an address or a secret. */
export function CopyField(props: { label: string; text: string; hint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={props.label} hint={props.hint}>
      <Row style={styles.box}>
        <Text variant="metadata" color="textPrimary" selectable grow style={styles.text}>
          {props.text}
        </Text>
        <IconButton
          icon="copy"
          color="primaryText"
          label={t('common.copy', { label: props.label })}
          onPress={() => void copyText(props.text)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primarySurface,
  },
  text: { minWidth: 0, paddingVertical: spacing.md },
});
