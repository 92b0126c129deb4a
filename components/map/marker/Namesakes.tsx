import { View } from 'react-native';

import { Badge, Button, layout } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useFoundCount } from '@/hooks/useFound';
import { useAppSelector } from '@/hooks/useStore';
import { formatShare } from '@/lib/format';
import { nextStop } from '@/lib/places/nearest';
import type { Marker } from '@/lib/schema';
import { selectFoundAt } from '@/store/found';

interface Props {
  name: string;
  /** The stops so far, ending with the marker that is shown. */
  walk: readonly Marker[];
  onNext: (marker: Marker) => void;
}

/** How many markers of this name are found, and the way to the next one. */
export function Namesakes({ name, walk, onNext }: Props) {
  const namesakes = useCatalog().markersNamed(name);
  const { found, total } = useFoundCount(namesakes);
  const next = useAppSelector((state) =>
    nextStop(namesakes, walk, (id) => selectFoundAt(state, id) !== undefined),
  );
  if (namesakes.length < 2) return null;
  return (
    <View style={layout.wrap}>
      <Button
        compact
        kind="tinted"
        icon="navigate"
        label="Next nearest"
        disabled={!next}
        onPress={() => next && onNext(next)}
      />
      {total > 0 && (
        <Badge
          tone={found === total ? 'done' : 'muted'}
          label={`${formatShare(found, total)} found`}
        />
      )}
    </View>
  );
}
