import { Screen, ScreenHeader } from '@/components/ui';

export function PlanScreen() {
  return (
    <Screen>
      <ScreenHeader title="Plan" />
    </Screen>
  );
}
