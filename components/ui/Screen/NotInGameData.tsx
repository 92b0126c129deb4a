import { useNavigation } from '@react-navigation/native';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScroll } from './ScreenScroll';

/** A whole screen, for a link or a record whose id is unknown. `what` is such as "entry". */
export function NotInGameData({ what }: { what: string }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader back />
      <ScreenScroll>
        <EmptyState
          glyph="map-marker-question"
          title={`This ${what} is not in the game data`}
          detail="The link may be mistyped, or an update may have removed it. Anything you saved for it is kept."
        >
          <Button compact kind="tinted" label="Return" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
