import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button, Field, Icon, IconButton, Row } from '@/components';
import { colors, radii } from '@/constants/theme';

import { useFileUpload } from './useFileUpload';
import { useImageUrl } from './useImageUrl';

type FormImageFieldProps = {
  name: string;
  label: string;
  hint: string;
  resizeMode: 'contain' | 'cover';
};

/** Holds the id of an uploaded image, or null, in the enclosing Formik form. */
export function FormImageField(props: FormImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const [field, , helpers] = useField<string | null>(props.name);
  const uri = useImageUrl(field.value);
  const upload = useFileUpload('image', ({ id }) => void helpers.setValue(id));
  return (
    <Field label={props.label} hint={props.hint} error={upload.error}>
      <Row>
        <View style={styles.preview}>
          {uri ? (
            <Image
              source={{ uri }}
              accessibilityLabel={props.label}
              resizeMode={props.resizeMode}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="image" size={26} color="textSecondary" />
          )}
        </View>
        <Button
          label={t(uri ? 'files.replaceImage' : 'files.chooseImage')}
          variant="secondary"
          isBusy={upload.isPending}
          requiresConnection
          grow
          onPress={upload.uploadFile}
        />
        {uri ? (
          <IconButton
            icon="trash-2"
            label={t('files.removeImage')}
            color="errorText"
            onPress={() => void helpers.setValue(null)}
          />
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.inputFill,
  },
});
