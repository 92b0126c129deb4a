import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GameData } from '@/components/gameData/GameData';
import { Banner, Card, Row, Text, useTheme, Well } from '@/components/ui';
import { space, wellSize } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { NAMED_HUES } from '@/lib/palette';

import { RowGroup, Section } from '../Section';
import { CreditsSheet } from './CreditsSheet';

export function About() {
  const { colours } = useTheme();
  const [creditsOpen, setCreditsOpen] = useState(false);
  return (
    <Section title="About">
      <Identity />
      <GameData />
      <RowGroup>
        <Row leading={<Well glyph="shield-check" colour={colours.done} />} title="Privacy">
          <Text variant="caption" tone="muted">
            No account and no tracking. What you save stays on this device, and Wildmark goes online
            only to fetch game data.
          </Text>
        </Row>
        <Row
          leading={<Well glyph="heart" colour={NAMED_HUES.Plum} />}
          title="Credits"
          onPress={() => setCreditsOpen(true)}
        />
      </RowGroup>
      <CreditsSheet open={creditsOpen} onClose={() => setCreditsOpen(false)} />
    </Section>
  );
}

function Identity() {
  const { game } = useCatalog();
  const version = Constants.expoConfig?.version;
  return (
    <Card style={styles.identity}>
      <View style={styles.mark}>
        <Image
          alt=""
          accessibilityLabel=""
          source={require('@/assets/logo.png')}
          style={styles.logo}
        />
        <Text variant="title">Wildmark</Text>
        {Boolean(version) && <Text variant="caption" tone="muted">{`App version ${version}`}</Text>}
      </View>
      <Text variant="caption" tone="muted" centred>
        {`Wildmark is an unofficial, fan-made companion for ${game.name || 'the game'}. ` +
          `It is not affiliated with or endorsed by ${game.publisher?.replace(/\.$/, '') || "the game's publisher"}.`}
      </Text>
      {game.sample && (
        <Banner
          icon="flask"
          message="This is a sample world."
          detail="Its game, publisher, places and tales are invented to show what Wildmark does."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { gap: space.md },
  mark: { alignItems: 'center' },
  logo: { width: wellSize.xl, height: wellSize.xl, marginVertical: space.xs },
});
