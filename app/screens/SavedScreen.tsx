import { Screen, ScreenHeader } from '@/components/ui';

export function SavedScreen() {
  return (
    <Screen>
      <ScreenHeader title="Saved" />
    </Screen>
  );
}
