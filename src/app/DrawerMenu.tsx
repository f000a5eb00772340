import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Avatar,
  Column,
  Divider,
  Icon,
  IconButton,
  ListRow,
  Logo,
  Row,
  Text,
  Touchable,
} from '@/components';
import type { SectionParams } from '@/constants/routes';
import { colors, radii, spacing } from '@/constants/theme';
import { SignOutSheet } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { DETAILS } from './details';
import { listPermittedScreens } from './screenDefinition';
import { DRAWER_GROUPS, SECTIONS } from './sections';

type SectionName = keyof SectionParams;

function getSectionName(routeName: string | undefined): string | undefined {
  return Object.entries(DETAILS).find(([name]) => name === routeName)?.[1].section ?? routeName;
}

function MenuItem(props: { name: SectionName; isActive: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const color = props.isActive ? 'onBrand' : 'textPrimary';
  const SectionBadge = SECTIONS[props.name].badge;
  return (
    <Touchable
      role="link"
      aria-current={props.isActive ? 'page' : undefined}
      onPress={props.onPress}
      style={[styles.item, props.isActive && styles.activeItem]}
    >
      <Icon name={SECTIONS[props.name].icon} size={22} color={color} />
      <Text variant={props.isActive ? 'bodyStrong' : 'label'} color={color} grow>
        {t(`shell.sections.${props.name}`)}
      </Text>
      {SectionBadge && <SectionBadge />}
    </Touchable>
  );
}

export function DrawerMenu({ navigation, state }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const container = useContext(NavigationContainerRefContext);
  const { member } = useWorkspace();
  const { top, bottom, left } = useSafeAreaInsets();
  const { isDesktop } = useBreakpoint();
  const isVisible = useDrawerStatus() === 'open' || isDesktop;
  const [isSigningOut, setIsSigningOut] = useState(false);
  const names = listPermittedScreens(SECTIONS, member.permissions);
  const [homeName] = names;
  const activeName = getSectionName(state.routes[0]?.state?.routes.at(-1)?.name) ?? homeName;

  function openSection(name: SectionName): void {
    navigation.closeDrawer();
    // The drawer's own state omits the stack until the first navigation; the container has it.
    const currentRoutes = container?.getRootState()?.routes[0]?.state?.routes;
    // The first section stays underneath, so that Android's back button returns to it.
    const routes = [...new Set([homeName ?? name, name])].map((routeName) => ({
      name: routeName,
      key: currentRoutes?.find((route) => route.name === routeName)?.key,
    }));
    container?.dispatch(CommonActions.reset({ routes }));
  }

  return (
    <Column
      grow
      aria-hidden={!isVisible}
      style={[
        styles.menu,
        { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.sm, marginLeft: left },
      ]}
    >
      <Row gap="md" style={styles.inset}>
        <Logo size={40} />
        <Column gap="none" grow>
          <Text variant="cardTitle" role="heading">
            Gatehouse
          </Text>
          <Text variant="metadata" numberOfLines={1}>
            {member.organization.name}
          </Text>
        </Column>
      </Row>
      <ScrollView role="navigation" keyboardShouldPersistTaps="handled">
        {DRAWER_GROUPS.map((group) => {
          const groupNames = names.filter((name) => SECTIONS[name].group === group);
          return (
            groupNames.length > 0 && (
              <Column key={group} gap="none">
                <Text variant="overline" style={styles.groupTitle}>
                  {t(`shell.groups.${group}`)}
                </Text>
                {groupNames.map((name) => (
                  <MenuItem
                    key={name}
                    name={name}
                    isActive={name === activeName}
                    onPress={() => openSection(name)}
                  />
                ))}
              </Column>
            )
          );
        })}
      </ScrollView>
      <Column gap="xs" style={styles.inset}>
        <Divider />
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={t(`shell.roles.${member.role}`)}
          trailing={
            <IconButton
              icon="log-out"
              label={t('shell.signOut')}
              onPress={() => setIsSigningOut(true)}
            />
          }
        />
      </Column>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: spacing.md },
  inset: { paddingLeft: spacing.sm },
  groupTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 6 },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  activeItem: { backgroundColor: colors.brand },
});
