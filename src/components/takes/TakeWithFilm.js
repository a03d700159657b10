import Divider from '../ui/Divider';
import Panel from '../ui/Panel';
import FilmLink from './FilmLink';
import Take from './Take';

/** A take away from its film's page. `rank` and `caption` are as in FilmLink. */
export default function TakeWithFilm({ take, rank, caption }) {
  return (
    <Panel>
      <FilmLink film={take.film} rank={rank} caption={caption} />
      <Divider />
      <Take take={take} />
    </Panel>
  );
}
