import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CancellationReason } from '@/api';
import { ChoiceTile, Row, Section, TextField } from '@/components';

import { REASON_ICONS } from '../appearance';

const REASONS = Object.keys(REASON_ICONS) as CancellationReason[];

export type Explanation = { reason: CancellationReason; message: string };

type ReasonSectionProps = {
  explanation: Explanation;
  /** False when the message would reach nobody. */
  hasRecipients: boolean;
  onChange(explanation: Explanation): void;
};

export function ReasonSection(props: ReasonSectionProps): ReactElement {
  const { explanation, onChange } = props;
  const { t } = useTranslation();
  return (
    <Section title={t('slotCancellation.reason')}>
      <Row
        gap="xs"
        role="radiogroup"
        aria-label={t('slotCancellation.reason')}
        style={styles.tiles}
      >
        {REASONS.map((reason) => (
          <ChoiceTile
            key={reason}
            label={t(`slotCancellation.reasons.${reason}`)}
            icon={REASON_ICONS[reason]}
            isSelected={reason === explanation.reason}
            onPress={() => onChange({ ...explanation, reason })}
          />
        ))}
      </Row>
      {props.hasRecipients && (
        <TextField
          label={t('slotCancellation.message')}
          hint={t('slotCancellation.messageHint')}
          kind="multiline"
          value={explanation.message}
          onChangeText={(message) => onChange({ ...explanation, message })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
