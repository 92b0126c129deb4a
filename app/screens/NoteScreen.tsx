import { Screen, ScreenHeader } from '@/components/ui';

export function NoteScreen({ id }: { id: string }) {
  return (
    <Screen>
      <ScreenHeader back title={id} />
    </Screen>
  );
}
