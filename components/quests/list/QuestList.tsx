import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList, GroupHeading } from '@/components/lists/GroupedList';
import { KeepTyping } from '@/components/lists/SearchNotes';
import { SearchField, Segments } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useLingering } from '@/hooks/useLingering';
import { useCompletedCount, useQuests } from '@/hooks/useQuests';
import { useTypedQuery } from '@/hooks/useTypedQuery';
import { formatShare } from '@/lib/format';
import type { Heading } from '@/lib/groups';
import { QUEST_FILTERS, questLines, type QuestFilter } from '@/lib/quests';
import type { Quest } from '@/lib/schema';

import { NoQuests } from './NoQuests';
import { QuestCard } from './QuestCard';

const SEGMENTS = QUEST_FILTERS.map((value) => ({ value, label: value }));

export function QuestList() {
  const catalog = useCatalog();
  const [filter, setFilter] = useState<QuestFilter>('All');
  const { typed, setTyped, query } = useTypedQuery();
  const [unfoldedIds, setUnfoldedIds] = useState<string[]>([]);
  const view = `${filter} ${typed}`;
  const quests = useLingering(useQuests(filter), view);
  const toggle = (questId: string) => setUnfoldedIds((ids) => xor(ids, [questId]));
  return (
    <>
      <View style={styles.segments}>
        <Segments label="Show quests" options={SEGMENTS} value={filter} onChange={setFilter} />
      </View>
      <GroupedList
        view={view}
        lines={questLines(catalog, quests, query)}
        renderHeading={(group) => <QuestHeading {...group} />}
        renderRow={(quest) => (
          <QuestCard
            quest={quest}
            query={query}
            unfolded={unfoldedIds.includes(quest.id)}
            onToggle={toggle}
          />
        )}
        top={
          <View style={styles.search}>
            <SearchField label="Search quests" value={typed} onChange={setTyped} />
            <KeepTyping query={query} />
          </View>
        }
        empty={<NoQuests filter={filter} query={query} onFilter={setFilter} />}
      />
    </>
  );
}

function QuestHeading({ heading, members }: Heading<Quest>) {
  const completed = useCompletedCount(members);
  return (
    <GroupHeading title={heading} tally={`${formatShare(completed, members.length)} completed`} />
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  search: { gap: space.sm, paddingBottom: space.md },
});
