import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useFilmTakes } from '../../hooks/takes/useTakes';
import QueryView from '../states/QueryView';
import Button from '../ui/Button';
import Panel from '../ui/Panel';
import Section from '../ui/Section';
import Text from '../ui/Text';
import Take from './Take';

function TakePanels({ takes }) {
  return takes.map((take) => (
    <Panel key={take.id}>
      <Take take={take} />
    </Panel>
  ));
}

/** Film detail's takes: the top three, the user's own, and the way to write one. */
export default function FilmTakes({ filmId }) {
  const navigation = useNavigation();
  const query = useFilmTakes(filmId);
  const { ownTakes = [], canWrite = true } = query.data ?? {};

  return (
    <>
      <Section title="Top takes">
        <Button
          label="Write take"
          icon={PenLine}
          disabled={!canWrite}
          onPress={() => navigation.navigate('WriteTake', { filmId })}
        />
        {!canWrite && (
          <Text variant="small" color="muted" align="center">
            You’ve had your say. Premium gets you more than one take per film.
          </Text>
        )}
        <QueryView query={query} subject="the takes">
          {({ items }) =>
            items.length > 0 ? (
              <TakePanels takes={items} />
            ) : (
              <Text variant="small" color="muted" align="center">
                No takes yet. Praise it, or tear it apart.
              </Text>
            )
          }
        </QueryView>
      </Section>
      {ownTakes.length > 0 && (
        <Section title={ownTakes.length === 1 ? 'Your take' : 'Your takes'}>
          <TakePanels takes={ownTakes} />
        </Section>
      )}
    </>
  );
}
