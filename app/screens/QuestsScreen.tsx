import { Screen, ScreenHeader } from '@/components/ui';

export function QuestsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Quests" />
    </Screen>
  );
}
