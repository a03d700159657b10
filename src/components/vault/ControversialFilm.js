import VerdictSplit from '../films/VerdictSplit';
import FilmLink from '../takes/FilmLink';
import Take from '../takes/Take';
import Divider from '../ui/Divider';
import Panel from '../ui/Panel';
import Text from '../ui/Text';

function TopTake({ take, emptyMessage }) {
  return (
    <>
      <Divider />
      {take ? (
        <Take key={take.id} take={take} />
      ) : (
        <Text variant="small" color="muted">
          {emptyMessage}
        </Text>
      )}
    </>
  );
}

/** An entry of the Controversial list: the film's split, and its top take for and against. */
export default function ControversialFilm({ entry, rank }) {
  const { takeFor, takeAgainst, loves, hates, ...film } = entry;
  return (
    <Panel>
      <FilmLink film={film} rank={rank} />
      <VerdictSplit loves={loves} hates={hates} />
      <TopTake take={takeFor} emptyMessage="Nobody has stuck up for it yet." />
      <TopTake take={takeAgainst} emptyMessage="Nobody has torn it apart yet." />
    </Panel>
  );
}
