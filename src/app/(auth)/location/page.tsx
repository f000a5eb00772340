import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrentMember, LocationResponse } from '@/api';
import { Column, ListRow, Message, Text, TextButton } from '@/components';
import { WelcomeScreen } from '@/features/shell';
import { selectLocation, useSignOut } from '@/features/workspace';

import { FirstLocationForm } from './components/FirstLocationForm';

type LocationPickerPageProps = { member: CurrentMember; locations: LocationResponse[] };

export function LocationPickerPage({ member, locations }: LocationPickerPageProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  if (locations.length === 0 && member.role === 'owner') {
    return <FirstLocationForm organizationName={member.organization.name} />;
  }
  return (
    <WelcomeScreen>
      {locations.length === 0 ? (
        <Message
          icon="map-pin"
          title={t('signIn.noLocationTitle')}
          message={t('signIn.noLocationMessage', { organization: member.organization.name })}
        />
      ) : (
        <Column gap="xs">
          <Text variant="title" role="heading">
            {t('signIn.chooseLocation')}
          </Text>
          {locations.map(({ id, name, address }) => (
            <ListRow
              key={id}
              icon="map-pin"
              title={name}
              subtitle={address.replaceAll('\n', ', ')}
              onPress={() => selectLocation(id)}
            />
          ))}
        </Column>
      )}
      <TextButton label={t('shell.signOut')} onPress={signOut} />
    </WelcomeScreen>
  );
}
