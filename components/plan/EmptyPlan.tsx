import { StackActions, useNavigation } from '@react-navigation/native';

import { Button, Card, EmptyState, Row, ScreenScroll, Well } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';

const STEPS = [
  ['playlist-plus', 'Pick what to make', 'Tap “Add to plan” on anything craftable.'],
  ['bag-personal', 'Enter what you have', 'Raw or half-made, it all counts.'],
  ['map-marker-path', 'Gather the rest', 'The map shows where to find it.'],
] as const;

export function EmptyPlan() {
  const open = useOpen();
  const navigation = useNavigation();
  const browse = () => {
    const underneath = navigation.getState()?.routes[0]?.name === 'Database';
    if (underneath) navigation.dispatch(StackActions.popToTop());
    else open({ name: 'Database' });
  };
  return (
    <ScreenScroll>
      <EmptyState
        glyph="anvil"
        title="What will you make next?"
        detail="One list of all that you are missing, from a single axe to a whole armour set."
      >
        <Button icon="search" label="Browse the Database" onPress={browse} />
      </EmptyState>
      <Card>
        {STEPS.map(([glyph, title, detail]) => (
          <Row key={glyph} leading={<Well glyph={glyph} />} title={title} detail={detail} />
        ))}
      </Card>
    </ScreenScroll>
  );
}
