import { CommonActions, useNavigationState } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Divider, ListRow, Row, ScrollPage, Section } from '@/components';
import { LanguageField, SectionScreen } from '@/features/shell';
import { useStackNavigation } from '@/lib/navigation';
import { useBreakpoint } from '@/lib/useBreakpoint';

import { SETTINGS_ENTRIES, SETTINGS_GROUPS, type SettingsEntry } from './entries';

type Group = { name: SettingsEntry['group']; entries: SettingsEntry[] };

function GroupSection({ name, entries }: Group): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Section title={t(`settings.groups.${name}`)}>
      {name === 'account' && <LanguageField />}
      <Column gap="xs">
        {entries.map(({ icon, title, hint, route }, index) => (
          <Fragment key={route}>
            {index > 0 && <Divider />}
            <ListRow
              icon={icon}
              title={t(title)}
              subtitle={t(hint)}
              onPress={() => navigation.dispatch(CommonActions.navigate(route))}
            />
          </Fragment>
        ))}
      </Column>
    </Section>
  );
}

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  // The navigator holds only the screens that the member may open.
  const routeNames = useNavigationState((state) => state.routeNames);
  const { isTablet } = useBreakpoint();
  const permittedEntries = SETTINGS_ENTRIES.filter(({ route }) => routeNames.includes(route));
  const sections = SETTINGS_GROUPS.flatMap((name) => {
    const entries = permittedEntries.filter(({ group }) => group === name);
    return entries.length > 0 ? <GroupSection key={name} name={name} entries={entries} /> : [];
  });
  const splitIndex = Math.floor(sections.length / 2);
  return (
    <SectionScreen title={t('shell.sections.Settings')}>
      <ScrollPage isWide>
        {isTablet ? (
          <Row gap="md" style={styles.columns}>
            <Column grow>{sections.slice(0, splitIndex)}</Column>
            <Column grow>{sections.slice(splitIndex)}</Column>
          </Row>
        ) : (
          sections
        )}
      </ScrollPage>
    </SectionScreen>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
