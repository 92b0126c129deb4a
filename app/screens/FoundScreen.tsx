import { Screen, ScreenHeader } from '@/components/ui';

export function FoundScreen({ id }: { id: string }) {
  return (
    <Screen>
      <ScreenHeader back title={id} />
    </Screen>
  );
}
