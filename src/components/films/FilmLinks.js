import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet } from 'react-native';
import { useFilm } from '../../hooks/films/useFilm';
import { openLink } from '../../utils/openLink';
import Button from '../ui/Button';
import Row from '../ui/Row';

/** The operator's links for `film`, such as its trailer. Without any, it renders nothing. */
export default function FilmLinks({ film }) {
  const links = useFilm(film.id).data?.links ?? [];
  if (links.length === 0) return null;
  return (
    <Row wrap style={styles.links}>
      {links.map(({ label, url }, index) => (
        <Button
          key={index}
          label={label}
          icon={ExternalLink}
          variant="secondary"
          isSmall
          onPress={() => openLink(url)}
          style={styles.link}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { alignSelf: 'stretch' },
  link: { flexGrow: 1, maxWidth: '100%' },
});
