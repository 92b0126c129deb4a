import { Screen, ScreenHeader } from '@/components/ui';

export function MapScreen() {
  return (
    <Screen>
      <ScreenHeader title="Map" />
    </Screen>
  );
}
