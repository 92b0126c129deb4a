import { StyleSheet } from 'react-native';

import { Appear, Banner, useBackButton } from '@/components/ui';
import { space } from '@/constants/metrics';

export function MovePrompt({ onCancel }: { onCancel: () => void }) {
  useBackButton(true, onCancel);
  return (
    <Appear style={styles.prompt}>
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
  prompt: { marginHorizontal: space.lg },
});
