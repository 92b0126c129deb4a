import { useState } from 'react';

import { Button, Sheet, TextField, useConfirm, useToast } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  addPlaythrough,
  deletePlaythrough,
  nameProblem,
  renamePlaythrough,
} from '@/store/playthroughs';
import { TEXT_LIMITS } from '@/store/schema';
import { type Playthrough, selectPlaythroughs } from '@/store/select';

interface Props {
  open: boolean;
  /** Without one, the sheet adds a playthrough. */
  editing?: Playthrough;
  onClose: () => void;
  /** A playthrough was added or deleted, so the list need not come back. */
  onFinished: () => void;
}

export function NameSheet({ open, editing, onClose, onFinished }: Props) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const others = useAppSelector(selectPlaythroughs).filter(({ id }) => id !== editing?.id);
  const [typed, setTyped] = useState(editing?.name ?? '');
  const [error, setError] = useState<string>();
  const name = typed.trim();

  function finish(message: string, undo?: () => void) {
    toast({ message, undo });
    onClose();
    onFinished();
  }

  function save() {
    const problem = nameProblem(name, others);
    if (problem) return setError(problem);
    if (editing) {
      dispatch(renamePlaythrough(editing, name));
      onClose();
    } else {
      dispatch(addPlaythrough(name));
      finish(`Now playing “${name}”`);
    }
  }

  async function remove(playthrough: Playthrough) {
    const agreed = await confirm({
      title: `Delete “${playthrough.name}”?`,
      message: 'Its found marks, quest progress, pins, notes and plan go with it. Favourites stay.',
      action: 'Delete',
      glyph: 'trash-can-outline',
    });
    if (agreed) finish('Playthrough deleted', dispatch(deletePlaythrough(playthrough.id)));
  }

  const unsaved = name !== '' && name !== editing?.name;
  async function leave() {
    const question = {
      title: 'Discard this name?',
      message: 'It has not been saved.',
      action: 'Discard',
    };
    if (!unsaved || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      open={open}
      title={editing ? 'Edit playthrough' : 'New playthrough'}
      draggable={!unsaved}
      onClose={leave}
    >
      <TextField
        label="Name"
        placeholder="Such as Hard mode"
        value={typed}
        error={error}
        autoFocus={!editing}
        maxLength={TEXT_LIMITS.name}
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
      <Button label={editing ? 'Save' : 'Start playthrough'} onPress={save} />
      {editing && others.length > 0 && (
        <Button
          kind="plain"
          tone="danger"
          icon="trash-outline"
          label="Delete playthrough"
          onPress={() => remove(editing)}
        />
      )}
    </Sheet>
  );
}
