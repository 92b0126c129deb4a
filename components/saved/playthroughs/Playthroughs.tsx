import { useState } from 'react';
import { View } from 'react-native';

import { Chip, layout, Row, Well } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { NAMED_HUES } from '@/lib/palette';
import { selectActivePlaythrough, selectPlaythroughs } from '@/store/select';

import { PlaythroughSheet } from './PlaythroughSheet';

/** The active playthrough's name, once there is another to tell it from. */
function useActiveName() {
  return useAppSelector((state) =>
    selectPlaythroughs(state).length > 1 ? selectActivePlaythrough(state).name : undefined,
  );
}

export function PlaythroughChip() {
  const [open, setOpen] = useState(false);
  const name = useActiveName();
  return (
    <>
      {name !== undefined && (
        <View style={layout.row}>
          <Chip
            icon="albums"
            trailingIcon="chevron-down"
            label={name}
            aria-label={`Playthrough: ${name}`}
            onPress={() => setOpen(true)}
          />
        </View>
      )}
      <PlaythroughSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

export function PlaythroughsRow() {
  const [open, setOpen] = useState(false);
  const name = useActiveName();
  return (
    <>
      <Row
        leading={<Well glyph="cards" colour={NAMED_HUES.Violet} />}
        title="Playthroughs"
        detail={name ?? 'Start afresh, keep this one.'}
        onPress={() => setOpen(true)}
      />
      <PlaythroughSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}
