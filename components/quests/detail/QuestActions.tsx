import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useQuestProgress } from '@/hooks/useQuests';

import { Confetti } from '../Confetti';
import { useTicking } from '../useTicking';

/** Both buttons stay in every state, so that neither slides under a finger meant for the other. */
export function QuestActions({ questId }: { questId: string }) {
  const { state, total } = useQuestProgress(questId);
  const { complete, reset } = useTicking(questId);
  const [bursts, setBursts] = useState(0);
  if (total === 0) return null;
  const celebrate = () => {
    complete();
    setBursts(bursts + 1);
  };
  return (
    <View style={styles.actions}>
      <View>
        <Button
          kind="outlined"
          tone="done"
          icon="checkmark-done"
          label="Complete quest"
          disabled={state === 'Completed'}
          onPress={celebrate}
        />
        {bursts > 0 && <Confetti key={bursts} />}
      </View>
      <Button
        kind="plain"
        tone="muted"
        icon="refresh"
        label="Reset quest"
        disabled={state === 'Not started'}
        onPress={reset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // With room below for the celebration, which would otherwise lie over them.
  actions: { gap: space.xs, paddingBottom: space.wider },
});
