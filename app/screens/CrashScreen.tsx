import { StyleSheet } from 'react-native';

import { Button, EmptyState, Screen, ScreenScroll, Text } from '@/components/ui';

export function CrashScreen({ cause, onRestart }: { cause: string; onRestart: () => void }) {
  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.centre}>
        <EmptyState
          glyph="compass-off-outline"
          title="Wildmark lost its way"
          detail="Something went wrong, but everything you have ticked and saved is safe."
        >
          <Button label="Start again" icon="refresh" onPress={onRestart} />
          <Text selectable variant="caption" tone="muted" centred>
            {cause}
          </Text>
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
});
