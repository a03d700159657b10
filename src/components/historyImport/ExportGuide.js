import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { openLink } from '../../utils/openLink';
import IconButton from '../ui/IconButton';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Text from '../ui/Text';

const SERVICES = [
  {
    name: 'Letterboxd',
    url: 'https://letterboxd.com/settings/data/',
    steps: 'On the website, open Settings, then Data, and export your data. Keep the zip as it is.',
  },
  {
    name: 'IMDb',
    url: 'https://www.imdb.com/exports/',
    steps: 'On the website, choose Export on your ratings or watchlist, then download the file.',
  },
];

export default function ExportGuide({ title }) {
  return (
    <Section title={title}>
      {SERVICES.map(({ name, url, steps }) => (
        <Panel key={name}>
          <Row>
            <View style={styles.texts}>
              <Text variant="heading">{name}</Text>
              <Text variant="small" color="muted">
                {steps}
              </Text>
            </View>
            <IconButton icon={ExternalLink} label={`Open ${name}`} onPress={() => openLink(url)} />
          </Row>
        </Panel>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xxs } });
