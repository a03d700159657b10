import { useRef } from 'react';
import CoupleRow from '../../components/couples/CoupleRow';
import Screen from '../../components/layout/Screen';
import InvitationList from '../../components/sessions/InvitationList';
import JoinByCode from '../../components/sessions/JoinByCode';
import NextSession from '../../components/sessions/NextSession';
import OpenSessionList from '../../components/sessions/OpenSessionList';
import PastResults from '../../components/sessions/PastResults';
import SocketBanner from '../../components/states/SocketBanner';
import Section from '../../components/ui/Section';
import TonightsFilm from '../../components/viewings/TonightsFilm';
import ViewingQuestion from '../../components/viewings/ViewingQuestion';

export default function SessionsScreen() {
  const listRef = useRef(null);
  const scrollToTop = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <Screen title="Sessions" banner={<SocketBanner />}>
      <PastResults ref={listRef}>
        <InvitationList />
        <OpenSessionList />
        <TonightsFilm />
        <ViewingQuestion />
        <NextSession onFilmChosen={scrollToTop} />
        <JoinByCode />
        <Section title="Couple">
          <CoupleRow />
        </Section>
      </PastResults>
    </Screen>
  );
}
