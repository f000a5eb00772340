import { DrawerActions } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type Option, OptionSheet, Screen } from '@/components';
import { selectLocation, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { AccountButton } from './AccountButton';

type StaffScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

type SectionScreenProps = StaffScreenProps & {
  /** Adds "All locations" to the switcher, for a screen that can cover several. */
  scope?: { isNetwork: boolean; onChange(isNetwork: boolean): void };
};

/** A screen of the drawer: a menu button and the location switcher. */
export function SectionScreen({
  title,
  actions,
  children,
  scope,
}: SectionScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isDesktop } = useBreakpoint();
  const { location, locations } = useWorkspace();
  const [isSwitching, setIsSwitching] = useState(false);
  const networkOption = { value: null, label: t('dashboard.allLocations'), icon: 'globe' } as const;
  const locationOptions = locations.map(({ id, name, address }): Option<string | null> => ({
    value: id,
    label: name,
    hint: address.replaceAll('\n', ', '),
    icon: 'map-pin',
  }));
  const switchAction = { label: t('shell.switchLocation'), onPress: () => setIsSwitching(true) };
  return (
    <Screen
      title={title}
      subtitle={scope?.isNetwork ? t('dashboard.allLocations') : location.name}
      subtitleAction={scope || locations.length > 1 ? switchAction : undefined}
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
          options={scope ? [networkOption, ...locationOptions] : locationOptions}
          value={scope?.isNetwork ? null : location.id}
          onSelect={(locationId) => {
            scope?.onChange(locationId === null);
            if (locationId) selectLocation(locationId);
          }}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </Screen>
  );
}

type DetailScreenProps = StaffScreenProps & {
  /** Names the organization under the title, for a screen that covers every location. */
  isOrganizationWide?: boolean;
  onBack?(): void;
};

/** A screen pushed above a section: a back button. */
export function DetailScreen(props: DetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { member, location } = useWorkspace();
  return (
    <Screen
      title={props.title}
      subtitle={props.isOrganizationWide ? member.organization.name : location.name}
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
