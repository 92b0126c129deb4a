import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, layout, RoundButton, Row, Tap, Text, useIsNarrow, useTheme } from '@/components/ui';
import { space, stroke, TOUCH_TARGET } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { craftsFor, formatAmount } from '@/lib/crafting/amounts';
import { nameOf } from '@/lib/crafting/recipes';
import type { Step } from '@/lib/crafting/walk';
import type { Recipe } from '@/lib/schema';

import { describeCrafts } from './describeCrafts';
import { EntryWell } from './EntryWell';
import { STOP_NOTES } from './StopNotice';

/** The tree opens as many levels as fit in this many rows. */
const ROWS_AT_FIRST = 24;
/** Deeper rows give up their picture and most of their indent, to leave room for the name. */
const ROOMY_LEVELS = { narrow: 4, wide: 7 };

/** "2 batches of 3 · 1 spare · Furnace". */
function describeBranch(recipe: Recipe, need: number) {
  const crafts = craftsFor(need, recipe);
  const spare = Number.isSafeInteger(need) ? crafts * recipe.outputQty - need : 0;
  return [
    describeCrafts(recipe, crafts),
    spare > 0 && `${formatAmount(spare)} spare`,
    recipe.station,
  ]
    .filter(Boolean)
    .join(' · ');
}

function levelsThatFit(root: Step) {
  let levels = 0;
  for (let level = [root], rows = 0; level.length > 0 && rows <= ROWS_AT_FIRST; levels++) {
    level = level.flatMap(({ parts }) => parts.map(({ step }) => step));
    rows += level.length;
  }
  return Math.max(1, levels - 1);
}

/** How the totals come about, branch by branch. */
export function RecipeTree({ root, quantity }: { root: Step; quantity: number }) {
  const { colours } = useTheme();
  const [shown, setShown] = useState(false);
  return (
    <View style={[styles.tree, { borderColor: colours.border }]}>
      <Tap
        aria-expanded={shown}
        onPress={() => setShown(!shown)}
        style={[layout.row, styles.toggle]}
      >
        <Icon name="git-network-outline" size="sm" tone="muted" />
        <Text variant="control" tone="muted" style={layout.fill}>
          How it adds up
        </Text>
        <Icon name={shown ? 'chevron-up' : 'chevron-down'} size="sm" tone="muted" />
      </Tap>
      {shown && <Branch step={root} need={quantity} depth={0} openLevels={levelsThatFit(root)} />}
    </View>
  );
}

interface BranchProps {
  step: Step;
  need: number;
  depth: number;
  openLevels: number;
}

function Branch({ step, need, depth, openLevels }: BranchProps) {
  const { colours } = useTheme();
  const catalog = useCatalog();
  const open = useOpen();
  const [unfolded, setUnfolded] = useState(depth < openLevels);
  const { entryId, recipe, parts, stop } = step;
  const entry = catalog.entry(entryId);
  const name = nameOf(catalog, entryId);
  const crafts = recipe ? craftsFor(need, recipe) : 0;
  const roomy = depth < ROOMY_LEVELS[useIsNarrow() ? 'narrow' : 'wide'];
  return (
    <>
      <View style={styles.line}>
        <Row
          testID={`branch-${entryId}`}
          leading={roomy && <EntryWell entry={entry} size="sm" />}
          title={`${formatAmount(need)} × ${name}`}
          detail={recipe ? describeBranch(recipe, need) : stop && STOP_NOTES[stop]}
          lines={3}
          chevron={false}
          onPress={
            entry && depth > 0 ? () => open({ name: 'Entry', params: { id: entryId } }) : undefined
          }
          style={layout.fill}
        />
        {recipe && depth > 0 && (
          <RoundButton
            kind="bare"
            tone="muted"
            icon={unfolded ? 'chevron-up-circle-outline' : 'chevron-down-circle'}
            label={`Ingredients of ${name}`}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </View>
      {unfolded && recipe && (
        <View style={[styles.parts, roomy && styles.roomy, { borderColor: colours.border }]}>
          {parts.map((part, index) => (
            <Branch
              key={`${index}:${part.step.entryId}`}
              step={part.step}
              need={crafts * part.qty}
              depth={depth + 1}
              openLevels={openLevels}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tree: { marginTop: space.sm, borderTopWidth: stroke.thin },
  toggle: { minHeight: TOUCH_TARGET },
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  parts: { paddingLeft: space.xs, borderLeftWidth: stroke.thick },
  roomy: { marginLeft: space.xs, paddingLeft: space.sm + space.hair },
});
