import { StyleSheet } from 'react-native';

import { Appear, Banner, layout, useBackButton } from '@/components/ui';
import { space } from '@/constants/metrics';

export function MovePrompt({ onCancel }: { onCancel: () => void }) {
  useBackButton(true, onCancel);
  return (
    <Appear style={[styles.prompt, layout.column, layout.seeThrough]}>
      <Banner
        floating
        icon="move"
        message="Tap where the pin should go"
        action={{ label: 'Cancel', onPress: onCancel }}
      />
    </Appear>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: space.lg },
});
