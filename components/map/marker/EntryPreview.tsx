import { StyleSheet } from 'react-native';

import { EntryWell } from '@/components/entry/EntryWell';
import { Row, useSurface } from '@/components/ui';
import { corner, space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { countOf } from '@/lib/format';
import type { Entry } from '@/lib/schema';
import { tierName } from '@/lib/tiers';

export function EntryPreview({ entry }: { entry: Entry }) {
  const catalog = useCatalog();
  const open = useOpen();
  const uses = catalog.recipesUsing(entry.id).length;
  const drops = entry.drops?.flatMap(({ entryId }) => catalog.entry(entryId)?.name ?? []) ?? [];
  const facts = [
    tierName(catalog.tier(entry.tier)),
    uses > 0 && `used in ${countOf(uses, 'recipe')}`,
    drops.length > 0 && `drops ${drops.join(', ')}`,
  ];
  return (
    <Row
      leading={<EntryWell entry={entry} />}
      title={entry.name}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => open({ name: 'Entry', params: { id: entry.id } })}
      style={[styles.preview, useSurface('raised')]}
    />
  );
}

const styles = StyleSheet.create({
  preview: { padding: space.sm, paddingVertical: space.sm, borderRadius: corner.lg },
});
