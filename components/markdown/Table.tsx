import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import unzip from 'lodash/unzip';
import { createContext, use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { useTheme } from '@/components/ui';
import { withAlpha } from '@/constants/colour';
import { corner, space, stroke } from '@/constants/metrics';
import { lettering } from '@/constants/type';

import { Amended } from './Blocks';
import { VoiceContext } from './voice';

interface Props {
  node: ASTNode;
  children: ReactNode;
}

const ALIGNMENTS = ['center', 'right'] as const;
/** A generous width for a letter, as a share of the font size. */
const LETTER = 0.54;
const LONGEST_WORD = 16;

const ColumnsContext = createContext<ViewStyle[]>([]);

const wordsIn = ({ content, children }: ASTNode): string =>
  content || children.map(wordsIn).join('');

/** Each column is wide enough for its longest word, and spare room goes to the wordier ones. */
function measureColumns(table: ASTNode, letter: number) {
  const rows = table.children.flatMap((section) => section.children);
  return unzip(rows.map((row) => row.children.map(wordsIn))).map((cells) => {
    const longest = (texts: string[]) => max(texts.map(({ length }) => length)) ?? 0;
    const word = Math.min(longest(cells.flatMap((cell) => cell.split(' '))), LONGEST_WORD);
    return { width: (word + 1) * letter + 2 * space.sm, flexGrow: longest(cells) - word + 1 };
  });
}

/** As wide as the text. It scrolls sideways only when its words would otherwise break. */
export function Table({ node, children }: Props) {
  const { colours } = useTheme();
  const { fontScale } = useWindowDimensions();
  const columns = measureColumns(node, lettering.strong.fontSize * fontScale * LETTER);
  const borderColor = colours[use(VoiceContext).setting.line];
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      style={[styles.frame, { borderColor }]}
      contentContainerStyle={styles.grown}
    >
      <View role="table" style={[styles.grown, { width: sumBy(columns, 'width') }]}>
        <ColumnsContext value={columns}>{children}</ColumnsContext>
      </View>
    </ScrollView>
  );
}

export function TableRow({ head, children }: { head: boolean; children: ReactNode }) {
  const { colours } = useTheme();
  const line = colours[use(VoiceContext).setting.line];
  const look = head
    ? { backgroundColor: withAlpha(line, 0.5) }
    : [styles.ruled, { borderColor: line }];
  return (
    <View role="row" style={[styles.row, look]}>
      {children}
    </View>
  );
}

export function TableCell({ node: { type, index, attributes }, children }: Props) {
  const head = type === 'th';
  const align = ALIGNMENTS.find((side) => attributes.style === `text-align:${side}`);
  return (
    <View role={head ? 'columnheader' : 'cell'} style={[styles.cell, use(ColumnsContext)[index]]}>
      <Amended lettering="strong" bold={head} align={align}>
        {children}
      </Amended>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderWidth: stroke.thin, borderRadius: corner.md },
  grown: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: stroke.thin },
  cell: { padding: space.sm },
});
