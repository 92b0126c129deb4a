import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, TextField } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectMarkerNote, setMarkerNote } from '@/store/pins';
import { TEXT_LIMITS } from '@/store/schema';

/** The player's private note, saved as it is typed. */
export function MarkerNote({ markerId, writing }: { markerId: string; writing: boolean }) {
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => selectMarkerNote(state, markerId));
  const [edited, setEdited] = useState(false);
  if (!writing && !saved && !edited) return null;
  return (
    <TextField
      multiline
      label="My note"
      placeholder="Only you can see this"
      autoFocus={writing}
      maxLength={TEXT_LIMITS.note}
      value={saved}
      onChangeText={(text) => {
        setEdited(true);
        dispatch(setMarkerNote(markerId, text));
      }}
    />
  );
}

export function AddNoteButton({ markerId, onPress }: { markerId: string; onPress: () => void }) {
  const hasNote = useAppSelector((state) => selectMarkerNote(state, markerId) !== '');
  if (hasNote) return null;
  return (
    <Button
      kind="plain"
      tone="muted"
      icon="create-outline"
      label="Add a note"
      onPress={onPress}
      style={styles.add}
    />
  );
}

const styles = StyleSheet.create({
  // Its target reaches into the gaps round its line, which stays as low as a badge.
  add: { marginLeft: 'auto', marginRight: -space.sm, marginVertical: -space.sm },
});
