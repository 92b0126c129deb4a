import { RoundButton } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { feelTick } from '@/platform/haptics';
import { selectIsFavourite, toggleFavourite } from '@/store/favourites';

export function FavouriteStar({ entryId }: { entryId: string }) {
  const dispatch = useAppDispatch();
  const favourite = useAppSelector((state) => selectIsFavourite(state, entryId));
  return (
    <RoundButton
      role="checkbox"
      aria-checked={favourite}
      label="Favourite"
      icon={favourite ? 'star' : 'star-outline'}
      tone={favourite ? 'star' : 'text'}
      onPress={() => {
        dispatch(toggleFavourite(entryId));
        feelTick();
      }}
    />
  );
}
