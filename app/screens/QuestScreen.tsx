import { Screen, ScreenHeader } from '@/components/ui';

export function QuestScreen({ id }: { id: string }) {
  return (
    <Screen>
      <ScreenHeader back title={id} />
    </Screen>
  );
}
