import { RoundButton } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import type { Objective } from '@/lib/schema';

interface Props {
  objective: Objective;
  /** Its place is the one pointed out on the mini-map. */
  active?: boolean;
  onPress: () => void;
}

/** Nothing, for an objective that is nowhere on the map. */
export function LocateButton({ objective, active, onPress }: Props) {
  const catalog = useCatalog();
  if (!objective.markerIds.some((id) => catalog.marker(id))) return null;
  return (
    <RoundButton
      kind="bare"
      icon={active ? 'location' : 'location-outline'}
      tone={active ? 'accent' : 'muted'}
      label={`Locate: ${objective.text}`}
      onPress={onPress}
    />
  );
}
