import { View } from 'react-native';

import { SectionTitle, Sheet, Text } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';

const APP_CREDITS = {
  Typefaces: 'Nunito and Alegreya, by their project authors, under the SIL Open Font License 1.1.',
  Icons:
    'Material Design Icons by Pictogrammers, under the Apache License 2.0. Ionicons by Ionic, under the MIT License.',
  Software: 'Built with React Native, Expo and other open-source libraries.',
};

export function CreditsSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { game } = useCatalog();
  const credits = Object.entries({ 'Game data': game.credits, ...APP_CREDITS });
  return (
    <Sheet open={open} title="Credits" onClose={onClose}>
      {credits
        .filter(([, text]) => text)
        .map(([title, text]) => (
          <View key={title}>
            <SectionTitle title={title} />
            <Text>{text}</Text>
          </View>
        ))}
    </Sheet>
  );
}
