import { useState } from 'react';

import { EntryHero } from '@/components/entry/EntryHero';
import { FavouriteStar } from '@/components/entry/FavouriteStar';
import { FoundAtCard } from '@/components/entry/FoundAtCard';
import { RecipeCard } from '@/components/entry/RecipeCard';
import { RelatedCards } from '@/components/entry/RelatedCards';
import { RollUpCard } from '@/components/entry/RollUpCard';
import { StatsCard } from '@/components/entry/StatsCard';
import { NotInGameData, Screen, ScreenHeader, ScreenScroll } from '@/components/ui';
import { wellSize } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecipes } from '@/hooks/useRecipes';

export function EntryScreen({ id }: { id: string }) {
  const catalog = useCatalog();
  const recipeOf = useRecipes();
  const [nameInView, setNameInView] = useState(true);
  const entry = catalog.entry(id);
  const recipe = recipeOf(id);
  if (!entry) return <NotInGameData what="entry" />;

  const category = catalog.entryCategory(entry.categoryId);
  return (
    <Screen>
      <ScreenHeader back eyebrow={nameInView ? category.name : entry.name}>
        <FavouriteStar entryId={id} />
      </ScreenHeader>
      <ScreenScroll
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setNameInView(nativeEvent.contentOffset.y < wellSize.hero)}
      >
        <EntryHero entry={entry} />
        <StatsCard entry={entry} />
        {recipe && <RecipeCard entry={entry} recipe={recipe} />}
        {recipe && <RollUpCard entry={entry} />}
        <FoundAtCard entryId={id} />
        <RelatedCards entry={entry} />
      </ScreenScroll>
    </Screen>
  );
}
