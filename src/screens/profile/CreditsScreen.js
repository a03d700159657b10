import Screen from '../../components/layout/Screen';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';

const CREDITS = {
  Posters:
    'Thumbwar draws its own posters. Their motifs are by Lorc, Delapouite and the other artists of game-icons.net, recoloured, under CC BY 3.0 (creativecommons.org/licenses/by/3.0).',
  Icons: 'Lucide, under the ISC licence.',
  Fonts: 'Fredoka, Anton, Playfair Display and Josefin Sans, under the SIL Open Font License 1.1.',
  Synopses: 'Those of the films that come with Thumbwar were written by a language model.',
};

export default function CreditsScreen() {
  return (
    <Screen title="Credits" scrolls isTextOnly>
      {Object.entries(CREDITS).map(([title, text]) => (
        <Section key={title} title={title}>
          <Text selectable>{text}</Text>
        </Section>
      ))}
    </Screen>
  );
}
