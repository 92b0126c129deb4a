import { Screen, ScreenHeader } from '@/components/ui';

export function LoreScreen() {
  return (
    <Screen>
      <ScreenHeader title="Lore" />
    </Screen>
  );
}
