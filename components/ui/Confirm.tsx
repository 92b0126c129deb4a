import { NavigationContainerRefContext } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { NARROW_WIDTH, space } from '@/constants/metrics';

import { Appear } from './Appear';
import { Button } from './Button';
import { Card } from './Card';
import { layout } from './layout';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Well } from './Well';

interface Question {
  title: string;
  message: string;
  /** The verb on the button that goes ahead, such as "Reset". */
  action: string;
  /** A MaterialCommunityIcons name. */
  glyph?: string;
}

type Asked = Question & { answer: (yes: boolean) => void };

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Asks before something is destroyed. Resolves to whether the player agreed. */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [asked, setAsked] = useState<Asked>();
  const ask = (question: Question) =>
    new Promise<boolean>((resolve) => {
      const answer = (yes: boolean) => {
        setAsked(undefined);
        resolve(yes);
      };
      Keyboard.dismiss();
      setAsked({ ...question, answer });
    });

  // A link or the browser's back button can take away the screen that asked.
  const navigation = use(NavigationContainerRefContext);
  useEffect(
    () => navigation?.addListener('state', () => asked?.answer(false)),
    [navigation, asked],
  );

  return (
    <ConfirmContext value={ask}>
      {children}
      {asked && <ConfirmDialog {...asked} />}
    </ConfirmContext>
  );
}

// The platform's own modal: it holds the focus, lies over any sheet, and takes the back button.
function ConfirmDialog({ title, message, action, glyph = 'alert-circle-outline', answer }: Asked) {
  const { colours } = useTheme();
  const cancel = () => answer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <View style={[styles.scrim, { backgroundColor: colours.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={cancel} style={StyleSheet.absoluteFill} />
        <Appear style={styles.dialog}>
          <Card collapsable={false} style={styles.card} onAccessibilityEscape={cancel}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
              <Well glyph={glyph} colour={colours.danger} size="lg" />
              <Text role="heading" variant="heading" centred>
                {title}
              </Text>
              <Text tone="muted" centred>
                {message}
              </Text>
            </ScrollView>
            <View style={layout.wrap}>
              <Button kind="outlined" label="Cancel" onPress={cancel} style={styles.choice} />
              <Button
                kind="tinted"
                tone="danger"
                label={action}
                onPress={() => answer(true)}
                style={styles.choice}
              />
            </View>
          </Card>
        </Appear>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: NARROW_WIDTH, maxHeight: '90%' },
  card: { flexShrink: 1, gap: space.xl, padding: space.xl },
  words: { alignItems: 'center', gap: space.sm },
  choice: { flexGrow: 1 },
});
