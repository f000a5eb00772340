import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField, useSheetDiscardGuard } from '@/components';

import type { SheetProps } from '../types';
import { useReservationEdit } from '../useReservationEdit';

function NoteForm(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [note, setNote] = useState(props.reservation.note);
  const { saveChanges, isPending } = useReservationEdit(props, t('reservations.note.done'));
  useSheetDiscardGuard(note !== props.reservation.note);
  return (
    <>
      <TextField
        label={t('booking.note')}
        hint={t('booking.noteHint')}
        kind="multiline"
        value={note}
        onChangeText={setNote}
      />
      <Button
        label={t('common.save')}
        isBusy={isPending}
        requiresConnection
        onPress={() => saveChanges({ note })}
      />
    </>
  );
}

export function NoteSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(props.reservation.note ? 'reservations.note.edit' : 'reservations.note.add')}
      onClose={props.onClose}
    >
      <NoteForm {...props} />
    </Sheet>
  );
}
