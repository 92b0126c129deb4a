import { LoreHeader } from '@/components/lore/LoreHeader';
import { LoreList } from '@/components/lore/LoreList';
import { Screen } from '@/components/ui';

export function LoreScreen() {
  return (
    <Screen>
      <LoreHeader />
      <LoreList />
    </Screen>
  );
}
