import Vault from 'lucide-react-native/icons/vault';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DEBATE_WINDOW_DAYS, MIN_CONTROVERSY_VERDICTS } from '../../../rules/vault.js';
import UpgradePrompt from '../../components/billing/UpgradePrompt';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/states/QueryList';
import StatusMessage from '../../components/states/StatusMessage';
import TakeWithFilm from '../../components/takes/TakeWithFilm';
import RadioChips from '../../components/ui/RadioChips';
import ControversialFilm from '../../components/vault/ControversialFilm';
import VaultFilters from '../../components/vault/VaultFilters';
import { useAccount } from '../../context/AccountContext';
import { useVault } from '../../hooks/takes/useVault';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';

const VAULT_BENEFITS = ['Every entry of all three lists', 'Filters by genre and period'];

function TopRatedTake({ entry: take, rank }) {
  const caption = formatCount(take.upvotes - take.downvotes, 'point');
  return <TakeWithFilm take={take} rank={rank} caption={caption} />;
}

function DebatedTake({ entry: take, rank }) {
  const caption = `${formatCount(take.recentVoteCount, 'vote')} in ${DEBATE_WINDOW_DAYS} days`;
  return <TakeWithFilm take={take} rank={rank} caption={caption} />;
}

const LISTS = [
  {
    value: 'controversial',
    label: 'Controversial',
    Entry: ControversialFilm,
    emptyMessage: `A film gets in once ${MIN_CONTROVERSY_VERDICTS} people have loved or hated it. Keep swiping.`,
  },
  {
    value: 'top-rated',
    label: 'Top rated',
    Entry: TopRatedTake,
    emptyMessage: 'Open a film and write the first take.',
  },
  {
    value: 'most-debated',
    label: 'Most debated',
    Entry: DebatedTake,
    emptyMessage: 'Vote on a take to start the argument.',
  },
];

/** Takes the optional param `list`. */
export default function VaultScreen({ route }) {
  const isPremium = useAccount().user.tier === 'premium';
  const initialList = LISTS.find(({ value }) => value === route.params?.list) ?? LISTS[0];
  const [list, setList] = useState(initialList.value);
  const [chosenFilters, setFilters] = useState({});
  const filters = isPremium ? chosenFilters : {};
  const query = useVault(list, filters);
  const { Entry, emptyMessage } = LISTS.find(({ value }) => value === list);

  const emptyState =
    filters.genre || filters.period
      ? {
          title: 'Nothing fits those filters',
          action: { label: 'Clear filters', onPress: () => setFilters({}) },
        }
      : { title: 'Nothing in here yet', message: emptyMessage };

  return (
    <Screen title="The Vault">
      <View>
        <ScrollView
          horizontal

          contentContainerStyle={styles.lists}
        >
          <RadioChips label="List" options={LISTS} value={list} onChange={setList} wrap={false} />
        </ScrollView>
      </View>
      <QueryList
        key={list}
        query={query}
        subject="the Vault"
        header={isPremium && <VaultFilters filters={filters} onChange={setFilters} />}
        renderItem={({ item, index }) => <Entry entry={item} rank={index + 1} />}
        empty={<StatusMessage icon={Vault} {...emptyState} />}
        footer={
          query.data?.isLimited && (
            <UpgradePrompt title="The full Vault comes with Premium" benefits={VAULT_BENEFITS} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
