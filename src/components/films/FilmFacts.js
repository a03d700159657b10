import { listFilmFacts } from '../../utils/format';
import Row from '../ui/Row';
import Tag from '../ui/Tag';

/** Tags for the film's short facts. Its genres are left to the parent, which shows them all. */
export default function FilmFacts({ film, isOverlay }) {
  return (
    <Row gap="xs" wrap>
      {listFilmFacts(film, { genreCount: 0 }).map((fact) => (
        <Tag key={fact} label={fact} isOverlay={isOverlay} />
      ))}
    </Row>
  );
}
