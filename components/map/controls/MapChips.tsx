import { Chip, ChipRow, Glyph, useTheme } from '@/components/ui';
import { iconSize } from '@/constants/metrics';
import { useMapCategories } from '@/hooks/useMapCategories';
import { useNextSteps } from '@/hooks/useQuests';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ColouredCategory } from '@/lib/catalog';
import { changeSettings, selectSettings, toggleCategory } from '@/store/settings';

interface Props {
  showingSteps: boolean;
  onSteps: () => void;
  onCategories: () => void;
}

/** As wide as a digit. */
const FIGURE_SPACE = '\u2007';

export function MapChips({ showingSteps, onSteps, onCategories }: Props) {
  const dispatch = useAppDispatch();
  const hideFound = useAppSelector((state) => selectSettings(state).hideFound);
  const { categories, isShown, shownCount } = useMapCategories();
  const hasSteps = useNextSteps().length > 0;
  const share = `${shownCount} of ${categories.length}`;
  // Its chip keeps one width, or the chip under the finger would move as it is pressed.
  const widest = `${categories.length} of ${categories.length}`.length;
  return (
    <ChipRow>
      <Chip
        filled
        surface="floating"
        icon="options"
        label={share.padStart(widest, FIGURE_SPACE)}
        aria-label={`Filter categories, ${share} shown`}
        onPress={onCategories}
      />
      {(hasSteps || showingSteps) && (
        <Chip
          surface="floating"
          icon="footsteps"
          label="Next steps"
          checked={showingSteps}
          onPress={onSteps}
        />
      )}
      <Chip
        surface="floating"
        icon="eye-off-outline"
        label="Hide found"
        checked={hideFound}
        onPress={() => dispatch(changeSettings({ hideFound: !hideFound }))}
      />
      {categories.map((category) => (
        <CategoryChip key={category.id} category={category} shown={isShown(category.id)} />
      ))}
    </ChipRow>
  );
}

function CategoryChip({ category, shown }: { category: ColouredCategory; shown: boolean }) {
  const dispatch = useAppDispatch();
  const { colours, graphicOf } = useTheme();
  const hue = shown ? graphicOf(category.colour) : colours.muted;
  return (
    <Chip
      surface="floating"
      label={category.name}
      leading={<Glyph name={category.icon} size={iconSize.sm} colour={hue} />}
      checked={shown}
      filled={false}
      struck={!shown}
      onPress={() => dispatch(toggleCategory(category.id))}
    />
  );
}
