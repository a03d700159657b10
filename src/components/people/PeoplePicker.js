import Check from 'lucide-react-native/icons/check';
import { FlatList, View } from 'react-native';
import { useContacts } from '../../hooks/usePeople';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import InlineError from '../ui/InlineError';
import SingleFieldForm from '../ui/SingleFieldForm';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const RELATION_LABELS = { partner: 'Partner', session: 'Recent', tribe: 'Tribe', match: 'Match' };

function PersonToggle({ contact: { user, relation }, isSelected, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatUserName(user)}
      style={styles.person}
      {...props}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <Avatar user={user} size={52} />
        {isSelected && (
          <View style={styles.check}>
            <Icon icon={Check} color="onPrimary" size={14} />
          </View>
        )}
      </View>
      <Text variant="caption" numberOfLines={1} style={styles.handle}>
        {formatUserName(user)}
      </Text>
      <Text variant="caption" color="muted">
        {RELATION_LABELS[relation] ?? 'Added'}
      </Text>
    </Touchable>
  );
}

/** Added users come first, so that they are in view. Typing never hides a selected user. */
function listChoices(contacts, { addedUsers, selectedIds, excludedIds, typedHandle }) {
  const entries = [...addedUsers.map((user) => ({ user })), ...contacts];
  // A Map keeps a repeated key's first position and its last value, which has the relation.
  const choicesById = new Map(entries.map((entry) => [entry.user.id, entry]));
  const isMatch = (user) => user.handle.toLowerCase().includes(typedHandle.toLowerCase());
  return [...choicesById.values()]
    .filter(({ user }) => !excludedIds.includes(user.id))
    .filter(({ user }) => selectedIds.includes(user.id) || isMatch(user));
}

/** Chooses users among the contacts or by handle. `picker` comes from usePeoplePicker(). */
export default function PeoplePicker({ picker }) {
  const styles = useStyles();
  const { form, selectedIds, isFull, toggleUser } = picker;
  const contactsQuery = useContacts();
  const choices = listChoices(contactsQuery.data?.items ?? [], picker);
  const isSelected = (user) => selectedIds.includes(user.id);

  return (
    <>
      <SingleFieldForm
        form={form}
        name="handle"
        label="Handle"
        placeholder="Find by handle"
        autoCapitalize="none"
        submitLabel="Add"
      />
      <InlineError message={contactsQuery.error?.message} />
      {choices.length > 0 && (
        <FlatList
          horizontal
          data={choices}
          keyExtractor={({ user }) => user.id}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => (
            <PersonToggle
              contact={item}
              isSelected={isSelected(item.user)}
              disabled={isFull && !isSelected(item.user)}
              onPress={() => toggleUser(item.user)}
            />
          )}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  person: { width: 82, alignItems: 'center', paddingHorizontal: spacing.xxs },
  handle: { maxWidth: '100%', marginTop: spacing.xs },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accent },
  check: {
    position: 'absolute',
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
