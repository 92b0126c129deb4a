import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, RoundButton, SearchField, useBackButton, useTheme } from '@/components/ui';
import { withAlpha } from '@/constants/colour';
import { FLOATING_WIDTH, space } from '@/constants/metrics';
import type { MapRequest } from '@/lib/routes';

import type { OwnPinOverlay } from '../overlay';
import { MovePrompt } from '../ownPins/MovePrompt';
import { SearchResults } from '../search/SearchResults';
import type { OverlayActions } from '../useOverlays';
import { AllHiddenBanner } from './AllHiddenBanner';
import { MapChips } from './MapChips';

interface Props {
  searching: boolean;
  moving: OwnPinOverlay | undefined;
  showingSteps: boolean;
  overlays: OverlayActions;
  onAsk: (request: MapRequest) => void;
  onBack: (() => void) | undefined;
  /** The focus bar. */
  children: ReactNode;
}

/** What floats over the top of the map. Touches between the controls reach the map. */
export function TopControls({
  searching,
  moving,
  showingSteps,
  overlays,
  onAsk,
  onBack,
  children,
}: Props) {
  const { top } = useSafeAreaInsets();
  const [text, setText] = useState('');
  if (text && !searching) setText('');
  useBackButton(searching, overlays.close);
  const search = () => searching || overlays.show({ kind: 'search' });

  return (
    <View style={[StyleSheet.absoluteFill, layout.seeThrough]}>
      <StatusBarVeil height={top} />
      <View style={[layout.fill, layout.seeThrough, { paddingTop: top + space.sm }]}>
        {moving && <MovePrompt onCancel={() => overlays.show({ ...moving, mode: 'view' })} />}
        <View
          style={[
            styles.searchLine,
            styles.panel,
            layout.row,
            layout.seeThrough,
            moving && styles.away,
          ]}
        >
          {onBack && <RoundButton icon="chevron-back" label="Back" onPress={onBack} />}
          <SearchField
            label="Search the map"
            surface="floating"
            value={text}
            onFocus={search}
            onChange={(typed) => {
              search();
              setText(typed);
            }}
            style={layout.fill}
          />
          <RoundButton
            icon="settings-outline"
            label="Map Settings"
            onPress={() => overlays.show({ kind: 'settings' })}
          />
        </View>
        {text !== '' && (
          <View style={[layout.fill, styles.panel, layout.seeThrough]}>
            <SearchResults text={text} overlays={overlays} onAsk={onAsk} />
          </View>
        )}
        <View style={[layout.seeThrough, (text !== '' || moving) && styles.away]}>
          <MapChips
            showingSteps={showingSteps}
            onSteps={() => onAsk(showingSteps ? {} : { steps: true })}
            onCategories={() => overlays.show({ kind: 'categories' })}
          />
          <View style={[styles.notices, styles.panel, layout.seeThrough]}>
            {children}
            <AllHiddenBanner />
          </View>
        </View>
      </View>
    </View>
  );
}

/** Lets the clock and the battery read over any part of the map. */
function StatusBarVeil({ height }: { height: number }) {
  const [backdrop] = useTheme().colours.backdrop;
  const veil = (alpha: number) => withAlpha(backdrop, alpha);
  return (
    <LinearGradient
      colors={[veil(0.85), veil(0.6), veil(0)]}
      style={[styles.veil, { height: height * 1.6 }]}
    />
  );
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  // In a wide window only the chips run from edge to edge.
  panel: { maxWidth: FLOATING_WIDTH },
  searchLine: { paddingHorizontal: space.lg },
  notices: { gap: space.xs, marginTop: -space.xs, paddingHorizontal: space.lg },
  away: { display: 'none' },
});
