import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/metrics';

import { RoundButton } from '../RoundButton';
import { Titles } from '../Titles';

interface Props {
  title?: string;
  /** Small capitals above the title. */
  eyebrow?: string;
  /** A detail screen's header has a back button and a smaller title. */
  back?: boolean;
  /** Buttons or a badge at the right. */
  children?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, back, children }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {back && <RoundButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
      <Titles title={title} eyebrow={eyebrow} large={!back} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});
