import { useState } from 'react';
import FilmRow from '../../components/films/FilmRow';
import FilmSearch from '../../components/films/FilmSearch';
import Screen from '../../components/layout/Screen';
import DateTimeInput from '../../components/tribes/DateTimeInput';
import Button from '../../components/ui/Button';
import InlineError from '../../components/ui/InlineError';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { useScheduleParty } from '../../hooks/tribes/useTribeMutations';

const DEFAULT_START_HOUR = 20;

function getTomorrowEvening() {
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + 1, DEFAULT_START_HOUR);
}

function DateTimeRow({ label, ...inputProps }) {
  return (
    <Row justify="space-between" wrap>
      <Text variant="bodyStrong">{label}</Text>
      <DateTimeInput label={label} {...inputProps} />
    </Row>
  );
}

export default function NewPartyScreen({ navigation, route }) {
  const { tribeId } = route.params;
  const [film, setFilm] = useState(null);
  const [startsAt, setStartsAt] = useState(getTomorrowEvening);
  const scheduling = useScheduleParty({
    onScheduled: () => navigation.popTo('Tribe', { tribeId }),
  });

  if (!film) {
    return (
      <Screen title="New watch party">
        <FilmSearch onSelect={setFilm} />
      </Screen>
    );
  }

  const footer = (
    <Button
      label="Plan watch party"
      isLoading={scheduling.isPending}
      onPress={() => scheduling.mutate({ tribeId, filmId: film.id, startsAt })}
    />
  );

  return (
    <Screen title="New watch party" footer={footer} scrolls>
      <Section title="Film">
        <FilmRow
          film={film}
          action={<Button label="Change" variant="text" onPress={() => setFilm(null)} />}
        />
      </Section>
      <Section title="When">
        <Panel>
          <DateTimeRow label="Date" mode="date" value={startsAt} onChange={setStartsAt} />
          <DateTimeRow label="Time" mode="time" value={startsAt} onChange={setStartsAt} />
        </Panel>
        <InlineError message={scheduling.error?.message} />
        <Text variant="small" color="muted">
          Everyone sees it in their own time zone.
        </Text>
      </Section>
    </Screen>
  );
}
