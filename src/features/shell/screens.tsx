import { DrawerActions } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet, Screen } from '@/components';
import { selectLocation, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { AccountButton } from './AccountButton';

type StaffScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

/** A screen of the drawer: a menu button and the location switcher. */
export function SectionScreen({ title, actions, children }: StaffScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isDesktop } = useBreakpoint();
  const { location, locations } = useWorkspace();
  const [isSwitching, setIsSwitching] = useState(false);
  const switchAction = { label: t('shell.switchLocation'), onPress: () => setIsSwitching(true) };
  return (
    <Screen
      title={title}
      subtitle={location.name}
      subtitleAction={locations.length > 1 ? switchAction : undefined}
      leading={
        !isDesktop && (
          <IconButton
            icon="menu"
            label={t('shell.openMenu')}
            color="headerForeground"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )
      }
      actions={
        <>
          {actions}
          <AccountButton />
        </>
      }
    >
      {children}
      {isSwitching && (
        <OptionSheet
          title={t('shell.switchLocation')}
          options={locations.map(({ id, name, address }) => ({
            value: id,
            label: name,
            hint: address.replaceAll('\n', ', '),
            icon: 'map-pin',
          }))}
          value={location.id}
          onSelect={selectLocation}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </Screen>
  );
}

/** A screen pushed above a section: a back button. */
export function DetailScreen(props: StaffScreenProps & { onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Screen
      title={props.title}
      subtitle={useWorkspace().location.name}
      leading={
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color="headerForeground"
          onPress={props.onBack ?? navigation.goBack}
        />
      }
      actions={
        <>
          {props.actions}
          <AccountButton />
        </>
      }
    >
      {props.children}
    </Screen>
  );
}
