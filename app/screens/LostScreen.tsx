import { NotInGameData } from '@/components/ui';

export function LostScreen() {
  return <NotInGameData what="page" />;
}
