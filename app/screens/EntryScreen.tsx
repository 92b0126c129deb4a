import { Screen, ScreenHeader } from '@/components/ui';

export function EntryScreen({ id }: { id: string }) {
  return (
    <Screen>
      <ScreenHeader back title={id} />
    </Screen>
  );
}
