import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { Appear } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import type { QuestStanding } from '@/lib/quests';
import type { Objective } from '@/lib/schema';

import { LocateButton } from '../LocateButton';
import { ObjectiveCheck } from '../ObjectiveCheck';
import { MOVE_ON_MS } from '../useTicking';

interface StepProps {
  objective: Objective;
  next: boolean;
  fixed?: boolean;
  onToggle?: () => void;
}

export function CardStep({ objective, ...rest }: StepProps) {
  const open = useOpen();
  const { questId, markerIds, text } = objective;
  const number = useCatalog().objectivesOf(questId).indexOf(objective) + 1;
  return (
    <View style={styles.step}>
      <ObjectiveCheck objective={objective} number={number} style={styles.check} {...rest} />
      <LocateButton
        objective={objective}
        onPress={() => open({ name: 'Map', params: { focus: markerIds, label: text } })}
      />
    </View>
  );
}

interface NextProps {
  progress: QuestStanding;
  style: StyleProp<ViewStyle>;
}

/**
 * The next objective of a quest in progress. Once tapped it is held for a moment, so that a double
 * tap never reaches the one after it. The last one stays, so that the card keeps its height.
 */
export function NextStep({ progress: { state, done, next }, style }: NextProps) {
  const [tapped, setTapped] = useState<{ held?: Objective }>();
  const held = tapped?.held;

  useEffect(() => {
    if (!held || state === 'Completed') return;
    const timer = setTimeout(() => setTapped({}), MOVE_ON_MS);
    return () => clearTimeout(timer);
  }, [held, state, done]);

  const shown = held ?? (state === 'In progress' ? next : undefined);
  if (!shown) return null;
  return (
    <Arrival key={shown.id} animated={tapped !== undefined} style={style}>
      <CardStep objective={shown} next fixed onToggle={() => setTapped({ held: shown })} />
    </Arrival>
  );
}

/** A step slides in when it follows a tick, and is simply there when its card scrolls into view. */
function Arrival({ animated, ...rest }: ViewProps & { animated: boolean }) {
  const [slides] = useState(animated);
  return slides ? <Appear {...rest} /> : <View {...rest} />;
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  check: { flex: 1, paddingLeft: space.lg },
});
