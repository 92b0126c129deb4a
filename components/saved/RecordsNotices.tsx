import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear, Button, Card, Icon, layout, Text, useTheme } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  dismissDamage,
  dismissTrouble,
  flushRecords,
  selectHealth,
  type Trouble,
} from '@/store/health';

import { NOTICES } from './notices';

/** Lies over every screen, and says when records could not be read or saved. */
export function RecordsNotices() {
  const dispatch = useAppDispatch();
  const { trouble, troubleDismissed, damaged } = useAppSelector(selectHealth);
  // It covers the back button, so it can be put away. The trouble then stays on show in Saved.
  if (trouble && !troubleDismissed) {
    return (
      <Notice
        {...NOTICES[trouble]}
        onRetry={() => void dispatch(flushRecords())}
        onDismiss={() => dispatch(dismissTrouble())}
      />
    );
  }
  return damaged && <Notice {...NOTICES.damaged} onDismiss={() => dispatch(dismissDamage())} />;
}

type NoticeProps = (typeof NOTICES)[Trouble] & { onRetry?: () => void; onDismiss: () => void };

function Notice({ message, detail, canRetry, onRetry, onDismiss }: NoticeProps) {
  const { shadows } = useTheme();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Appear style={[styles.place, layout.column, layout.seeThrough, { top }]}>
      <Card role="alert" style={[styles.card, { boxShadow: shadows.high }]}>
        <View style={styles.news}>
          <Icon name="warning" tone="danger" />
          <View style={layout.fill}>
            <Text variant="strong">{message}</Text>
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </View>
        </View>
        <View style={[layout.wrap, styles.choices]}>
          <Button kind="plain" tone="muted" label="Dismiss" onPress={onDismiss} />
          {canRetry && <Button kind="plain" label="Try again" onPress={onRetry} />}
        </View>
      </Card>
    </Appear>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', padding: space.sm },
  card: { paddingBottom: space.xs },
  news: { flexDirection: 'row', gap: space.md },
  choices: { justifyContent: 'flex-end' },
});
