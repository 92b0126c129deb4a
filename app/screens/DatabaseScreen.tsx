import { Screen, ScreenHeader } from '@/components/ui';

export function DatabaseScreen() {
  return (
    <Screen>
      <ScreenHeader title="Database" />
    </Screen>
  );
}
