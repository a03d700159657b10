import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Text from '../ui/Text';

/** Those of director, leads and other titles that the film has. */
export default function FilmCredits({ film }) {
  const credits = [
    { label: 'Directed by', value: film.director },
    { label: 'Starring', value: film.cast?.join(', ') },
    { label: 'Also known as', value: film.otherTitles?.join(' · ') },
  ].filter(({ value }) => value);

  if (credits.length === 0) return null;
  return (
    <View style={styles.credits}>
      {credits.map(({ label, value }) => (
        <Text key={label} color="muted">
          {label} <Text>{value}</Text>
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ credits: { gap: spacing.xs } });
