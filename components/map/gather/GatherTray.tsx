import sortBy from 'lodash/sortBy';

import { EntryWell } from '@/components/entry/EntryWell';
import { useTheme, Well } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { usePlan } from '@/hooks/usePlan';
import { formatAmount } from '@/lib/crafting/amounts';
import type { Marker } from '@/lib/schema';

import { Tray, TrayCard } from '../controls/Tray';

/** What the craft plan still lacks. A tap goes to a material's nearest source. */
export function GatherTray({ onGo }: { onGo: (sources: readonly Marker[]) => void }) {
  const catalog = useCatalog();
  const open = useOpen();
  const { colours } = useTheme();
  const lines = usePlan().missing.map((line) => ({
    ...line,
    sources: catalog.sourcesOf(line.entryId),
  }));
  return (
    <Tray
      testID="gather-tray"
      items={sortBy(lines, ({ sources }) => sources.length === 0)}
      keyOf={({ entryId }) => entryId}
      empty={
        <TrayCard
          leading={<Well glyph="check-bold" colour={colours.done} />}
          title="Nothing left to gather"
          detail="Open the craft plan"
          onPress={() => open({ name: 'Plan' })}
        />
      }
    >
      {({ entryId, entry, name, short, sources }) => (
        <TrayCard
          testID={`gather-${entryId}`}
          leading={<EntryWell entry={entry} />}
          title={name}
          detail={`${formatAmount(short)} left${sources.length > 0 ? '' : ' · No known source'}`}
          onPress={sources.length > 0 ? () => onGo(sources) : undefined}
        />
      )}
    </Tray>
  );
}
