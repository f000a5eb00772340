import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { WidgetSettingsResponse } from '@/api';
import { Button, Card, Column, CopyField, Footer, Message, ScrollPage } from '@/components';
import { useStackNavigation } from '@/lib/navigation';

type PublishingProps = Pick<WidgetSettingsResponse, 'pageUrl' | 'snippet'>;

/** The two ways in which visitors reach the widget. */
export function PublishingFields({ pageUrl, snippet }: PublishingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CopyField
        label={t('onlineBooking.snippet')}
        hint={t('onlineBooking.snippetHint')}
        text={snippet}
      />
      <CopyField
        label={t('onlineBooking.page')}
        hint={t('onlineBooking.pageHint')}
        text={pageUrl}
      />
      <Button
        label={t('onlineBooking.preview')}
        icon="external-link"
        variant="secondary"
        onPress={() => void Linking.openURL(pageUrl)}
      />
    </>
  );
}

/** Follows the save that turns online booking on. */
export function PublishingPage(props: PublishingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <ScrollPage>
        <Card>
          <Message
            icon="check-circle"
            variant="success"
            title={t('onlineBooking.openedTitle')}
            message={t('onlineBooking.openedMessage')}
          />
          <Column>
            <PublishingFields {...props} />
          </Column>
        </Card>
      </ScrollPage>
      <Footer>
        <Button label={t('common.done')} grow onPress={navigation.goBack} />
      </Footer>
    </>
  );
}
