import { listFilmFacts } from '../../utils/format';
import Row from '../ui/Row';
import Tag from '../ui/Tag';

export default function FilmFacts({ film, isOverlay }) {
  return (
    <Row gap="xs" wrap>
      {listFilmFacts(film).map((fact) => (
        <Tag key={fact} label={fact} isOverlay={isOverlay} />
      ))}
    </Row>
  );
}
