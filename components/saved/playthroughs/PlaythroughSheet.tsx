import { useState } from 'react';
import { View } from 'react-native';

import { Button, layout, RoundButton, Row, Sheet, Text, Tick } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectHoldings, switchPlaythrough } from '@/store/playthroughs';
import { type Playthrough, selectActivePlaythrough, selectPlaythroughs } from '@/store/select';

import { describeHoldings } from '../holdings';
import { NameSheet } from './NameSheet';

/** The list of playthroughs. It gives way to the form while one is being named. */
export function PlaythroughSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const playthroughs = useAppSelector(selectPlaythroughs);
  const [form, setForm] = useState<{ turn: number; open: boolean; editing?: Playthrough }>({
    turn: 0,
    open: false,
  });
  const openForm = (editing?: Playthrough) => setForm({ turn: form.turn + 1, open: true, editing });
  return (
    <>
      <Sheet
        open={open && !form.open}
        title="Playthroughs"
        onClose={onClose}
        footer={
          <Button kind="tinted" icon="add" label="New playthrough" onPress={() => openForm()} />
        }
      >
        <Text variant="caption" tone="muted">
          Each has its own found marks, quests, pins and plan. Favourites and settings are shared.
        </Text>
        <View role="radiogroup" aria-label="Playthrough">
          {playthroughs.map((playthrough) => (
            <View key={playthrough.id} style={layout.row}>
              <Choice playthrough={playthrough} onChosen={onClose} />
              <RoundButton
                kind="raised"
                icon="create-outline"
                label={`Edit ${playthrough.name}`}
                onPress={() => openForm(playthrough)}
              />
            </View>
          ))}
        </View>
      </Sheet>
      <NameSheet
        key={form.turn}
        open={form.open}
        editing={form.editing}
        onClose={() => setForm({ ...form, open: false })}
        onFinished={onClose}
      />
    </>
  );
}

function Choice({
  playthrough: { id, name },
  onChosen,
}: {
  playthrough: Playthrough;
  onChosen: () => void;
}) {
  const dispatch = useAppDispatch();
  const active = useAppSelector((state) => selectActivePlaythrough(state).id === id);
  const holdings = useAppSelector((state) => describeHoldings(selectHoldings(state, id)));
  return (
    <Row
      role="radio"
      aria-checked={active}
      leading={<Tick checked={active} tone="accent" />}
      title={name}
      detail={holdings}
      lines={3}
      onPress={() => {
        dispatch(switchPlaythrough(id));
        onChosen();
      }}
      style={layout.fill}
    />
  );
}
