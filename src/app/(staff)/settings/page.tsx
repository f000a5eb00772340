import { CommonActions } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, ListRow, ScrollPage, Section } from '@/components';
import { LanguageField, SectionScreen } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { SETTINGS_ENTRIES, SETTINGS_GROUPS } from './entries';

export function SettingsPage({ navigation }: PageProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const permittedEntries = SETTINGS_ENTRIES.filter(
    ({ permissions }) => permissions?.some((name) => member.permissions.includes(name)) ?? true,
  );
  return (
    <SectionScreen title={t('shell.sections.Settings')}>
      <ScrollPage>
        {SETTINGS_GROUPS.map((group) => {
          const entries = permittedEntries.filter((entry) => entry.group === group);
          if (entries.length === 0 && group !== 'account') return null;
          return (
            <Section key={group} title={t(`settings.groups.${group}`)}>
              {group === 'account' && <LanguageField />}
              {entries.length > 0 && (
                <Column gap="xs">
                  {entries.map(({ icon, title, hint, route }, index) => (
                    <Fragment key={route}>
                      {index > 0 && <Divider />}
                      <ListRow
                        icon={icon}
                        title={t(title)}
                        subtitle={hint && t(hint)}
                        onPress={() => navigation.dispatch(CommonActions.navigate(route))}
                      />
                    </Fragment>
                  ))}
                </Column>
              )}
            </Section>
          );
        })}
      </ScrollPage>
    </SectionScreen>
  );
}
