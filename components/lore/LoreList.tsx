import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList, GroupHeading } from '@/components/lists/GroupedList';
import { KeepTyping } from '@/components/lists/SearchNotes';
import { Chip, layout, SearchField } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useLingering } from '@/hooks/useLingering';
import { useMissingNotes, useNoteTally } from '@/hooks/useLore';
import { usePreparedSearch } from '@/hooks/usePreparedSearch';
import { useTypedQuery } from '@/hooks/useTypedQuery';
import type { Heading } from '@/lib/groups';
import { collectibleOf, noteLines } from '@/lib/lore';
import type { LoreNote } from '@/lib/schema';

import { NoNotes } from './NoNotes';
import { NoteCard } from './NoteCard';

export function LoreList() {
  const catalog = useCatalog();
  usePreparedSearch();
  const { typed, setTyped, query } = useTypedQuery();
  const [missingOnly, setMissingOnly] = useState(false);
  const view = `${missingOnly} ${typed}`;
  const missing = useMissingNotes(missingOnly ? catalog.notes : []);
  const notes = useLingering(missingOnly ? missing : catalog.notes, view);
  const findable = catalog.notes.some((note) => collectibleOf(catalog, note));
  return (
    <>
      <View style={styles.controls}>
        <View style={layout.row}>
          <SearchField label="Search lore" value={typed} onChange={setTyped} style={layout.fill} />
          {(findable || missingOnly) && (
            <Chip
              label="Not found"
              checked={missingOnly}
              onPress={() => setMissingOnly(!missingOnly)}
            />
          )}
        </View>
        <KeepTyping query={query} />
      </View>
      <GroupedList
        view={view}
        lines={noteLines(catalog, notes, query)}
        renderHeading={(group) => <NoteHeading {...group} />}
        renderRow={(note) => <NoteCard note={note} query={query} />}
        empty={<NoNotes query={query} onShowAll={() => setMissingOnly(false)} />}
      />
    </>
  );
}

function NoteHeading({ heading, members }: Heading<LoreNote>) {
  return <GroupHeading title={heading} tally={useNoteTally(members).words} />;
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
