import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PinHolder } from '@/api';
import { Text, Touchable } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { getInitials } from '@/lib/text';

type StaffPickerProps = {
  members: PinHolder[];
  selectedId: string | undefined;
  onSelect(memberId: string): void;
  isDark?: boolean;
};

function getFirstName({ displayName }: PinHolder): string | undefined {
  return displayName.split(' ')[0];
}

/** A row of avatars, labelled with first names unless two members share one. */
export function StaffPicker(props: StaffPickerProps): ReactElement {
  const { members, selectedId, isDark } = props;
  const hasDuplicateFirstName = new Set(members.map(getFirstName)).size < members.length;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {members.map((member) => {
        const isSelected = member.id === selectedId;
        return (
          <Touchable
            key={member.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={member.displayName}
            onPress={() => props.onSelect(member.id)}
            style={styles.member}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.avatar, isSelected && styles.selectedAvatar]}>
                <Text
                  variant="cardTitle"
                  color={isSelected ? 'onBrand' : 'onColor'}
                  allowFontScaling={false}
                >
                  {getInitials(member.displayName)}
                </Text>
              </View>
            </View>
            <Text
              variant="metadataStrong"
              color={isDark ? 'onColor' : 'textHeading'}
              centered
              numberOfLines={hasDuplicateFirstName ? 2 : 1}
            >
              {hasDuplicateFirstName ? member.displayName : getFirstName(member)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  row: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  member: { width: 70, alignItems: 'center', gap: 2 },
  ring: { padding: 3, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.pill },
  selectedRing: { borderColor: colors.brand },
  avatar: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.headerForeground,
  },
  selectedAvatar: { backgroundColor: colors.brand },
});
