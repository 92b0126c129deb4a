import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PlanCard } from '@/components/plan/PlanCard';
import { About } from '@/components/saved/about/About';
import { Appearance } from '@/components/saved/Appearance';
import { BackupRows } from '@/components/saved/backup/BackupRows';
import { Favourites } from '@/components/saved/Favourites';
import { FoundCounts } from '@/components/saved/found/FoundCounts';
import { Overview } from '@/components/saved/Overview';
import { PlaythroughChip, PlaythroughsRow } from '@/components/saved/playthroughs/Playthroughs';
import { QuestsInProgress } from '@/components/saved/QuestsInProgress';
import { SavedBanners } from '@/components/saved/SavedBanners';
import { RowGroup, Section, Sections } from '@/components/saved/Section';
import { RoundButton, Screen, ScreenHeader, ScreenScroll } from '@/components/ui';

export function SavedScreen() {
  const scroller = useRef<ScrollView>(null);
  const aboutTop = useRef(0);
  const still = useReducedMotion();
  useScrollToTop(scroller);
  return (
    <Screen>
      <ScreenHeader eyebrow="On this device only" title="Saved">
        <RoundButton
          icon="information-circle-outline"
          label="About"
          onPress={() => scroller.current?.scrollTo({ y: aboutTop.current, animated: !still })}
        />
      </ScreenHeader>
      <ScreenScroll ref={scroller}>
        {/* What lies above About is measured, since a browser reports new sizes but not moves. */}
        <Sections onLayout={({ nativeEvent }) => (aboutTop.current = nativeEvent.layout.height)}>
          <Section>
            <PlaythroughChip />
            <Overview />
            <SavedBanners />
          </Section>
          <Favourites />
          <QuestsInProgress />
          <Section title="Craft plan">
            <PlanCard />
          </Section>
          <FoundCounts />
          <Section title="Your records">
            <RowGroup>
              <PlaythroughsRow />
              <BackupRows />
            </RowGroup>
          </Section>
          <Appearance />
        </Sections>
        <About />
      </ScreenScroll>
    </Screen>
  );
}
