import { FoundSummary } from '@/components/saved/found/FoundSummary';
import { LatestFinds } from '@/components/saved/found/LatestFinds';
import { Regions } from '@/components/saved/found/Regions';
import {
  Badge,
  Button,
  NotInGameData,
  Screen,
  ScreenHeader,
  ScreenScroll,
  Well,
} from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useCategoryFoundCount } from '@/hooks/useFound';
import { useOpen } from '@/hooks/useOpen';
import { formatCount } from '@/lib/format';

export function FoundScreen({ id }: { id: string }) {
  const open = useOpen();
  const category = useCatalog().markerCategory(id);
  const { found, total } = useCategoryFoundCount(id);
  if (total === 0) return <NotInGameData what="collection" />;
  const missing = total - found;
  return (
    <Screen>
      <ScreenHeader back eyebrow="Found on the map" title={category.name}>
        <Well glyph={category.icon} colour={category.colour} />
      </ScreenHeader>
      <ScreenScroll>
        <FoundSummary arcs={[{ amount: found, colour: category.colour }]} total={total}>
          {missing > 0 ? (
            <Badge icon="search" label={`${formatCount(missing)} to go`} />
          ) : (
            <Badge icon="checkmark-circle" tone="done" label="All found" />
          )}
        </FoundSummary>
        {missing > 0 && (
          <Button
            icon="map-outline"
            label="Show missing on map"
            onPress={() => open({ name: 'Map', params: { missing: id } })}
          />
        )}
        <Regions category={category} />
        <LatestFinds categoryId={id} />
      </ScreenScroll>
    </Screen>
  );
}
