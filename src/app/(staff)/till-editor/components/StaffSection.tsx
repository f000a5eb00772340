import { useQuery } from '@tanstack/react-query';
import { useField } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listLocationStaffOptions, type PinHolder } from '@/api';
import { Column, IconButton, Notice, Row, Section, Skeleton, Text, ToggleRow } from '@/components';
import { QueryView } from '@/features/data';
import { SetPinSheet } from '@/features/till';
import { useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

/** Edits the enclosing form's `memberIds`, and sets the PINs that the member may set. */
export function StaffSection(): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const [{ value: memberIds }, { error }, { setValue }] = useField<string[]>('memberIds');
  const [pinHolder, setPinHolder] = useState<PinHolder | null>(null);
  const query = useQuery(listLocationStaffOptions({ path: { location_id: location.id } }));
  return (
    <Section title={t('tills.editor.staff')}>
      <Text variant="metadata">{t('tills.editor.staffHint')}</Text>
      <QueryView query={query} skeleton={<Skeleton cardCount={1} />}>
        {({ items }) =>
          items.map((member) => (
            <Row key={member.id} gap="xs">
              <IconButton
                icon="key"
                label={t('pin.titleFor', { name: member.displayName })}
                color={member.canSetPin ? 'primaryText' : 'textSecondary'}
                disabled={!member.canSetPin}
                requiresConnection
                onPress={() => setPinHolder(member)}
              />
              <Column grow>
                <ToggleRow
                  label={member.displayName}
                  hint={joinDetails(
                    t(`shell.roles.${member.role}`),
                    t(member.hasPin ? 'pin.isSet' : 'pin.isNotSet'),
                  )}
                  value={memberIds.includes(member.id)}
                  onChange={(isOnStaff) =>
                    void setValue(
                      isOnStaff
                        ? [...memberIds, member.id]
                        : memberIds.filter((id) => id !== member.id),
                    )
                  }
                />
              </Column>
            </Row>
          ))
        }
      </QueryView>
      {error && <Notice variant="error" message={error} />}
      {pinHolder && (
        <SetPinSheet
          memberId={pinHolder.id}
          displayName={pinHolder.displayName}
          onClose={() => setPinHolder(null)}
        />
      )}
    </Section>
  );
}
