import { Appear, Banner } from '@/components/ui';
import { useMapCategories } from '@/hooks/useMapCategories';

export function AllHiddenBanner() {
  const { categories, shownCount, showAll } = useMapCategories();
  if (shownCount > 0 || categories.length === 0) return null;
  return (
    <Appear>
      <Banner
        floating
        icon="eye-off"
        message="All categories hidden"
        action={{ label: 'Show all', onPress: showAll }}
      />
    </Appear>
  );
}
