import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useWatch } from 'react-hook-form';
import { AppError } from '../../../rules/errors.js';
import { profileSchema } from '../../../rules/schemas/accounts.js';
import { useAccount } from '../../context/AccountContext';
import { useContacts, useHandleLookup } from '../../hooks/usePeople';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { formatHandle } from '../../utils/format';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import InlineError from '../ui/InlineError';
import SingleFieldForm from '../ui/SingleFieldForm';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const RELATION_LABELS = { partner: 'Partner', session: 'Recent', tribe: 'Tribe', match: 'Match' };
const handleFormSchema = profileSchema.pick({ handle: true });

function PersonToggle({ contact: { user, relation }, isSelected, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatHandle(user)}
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
        {formatHandle(user)}
      </Text>
      <Text variant="caption" color="muted">
        {RELATION_LABELS[relation] ?? 'Added'}
      </Text>
    </Touchable>
  );
}

/** Chooses up to `limit` users among the contacts or by handle. `excludedIds` are in already. */
export default function PeoplePicker({ selectedUsers, onChange, limit, excludedIds = [] }) {
  const styles = useStyles();
  const { user: me } = useAccount();
  const contactsQuery = useContacts();
  const lookUpHandle = useHandleLookup();
  // These lead the row, so that a choice made elsewhere or by handle is in view.
  const [leadingUsers, setLeadingUsers] = useState(selectedUsers);
  const isSelected = (user) => selectedUsers.some(({ id }) => id === user.id);
  const omitUser = (users, user) => users.filter(({ id }) => id !== user.id);
  const isFull = selectedUsers.length >= limit;

  async function addByHandle({ handle }) {
    const user = await lookUpHandle(handle);
    if (user.id === me.id || excludedIds.includes(user.id)) {
      throw new AppError('conflict', `${formatHandle(user)} is already in.`);
    }
    if (isFull) throw new AppError('conflict', 'There is no room for anyone else.');
    setLeadingUsers([user, ...omitUser(leadingUsers, user)]);
    onChange([...omitUser(selectedUsers, user), user]);
    form.reset();
  }

  const form = useSchemaForm({
    schema: handleFormSchema,
    defaultValues: { handle: '' },
    onSubmit: addByHandle,
  });
  const typedHandle = useWatch({ control: form.control, name: 'handle' });
  const choices = listChoices(leadingUsers, contactsQuery.data?.items ?? [], typedHandle).filter(
    ({ user }) => !excludedIds.includes(user.id),
  );

  function toggleUser(user) {
    onChange(isSelected(user) ? omitUser(selectedUsers, user) : [...selectedUsers, user]);
  }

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

function listChoices(leadingUsers, contacts, typedHandle) {
  const searchText = typedHandle.trim().replace(/^@/, '').toLowerCase();
  const entries = [...leadingUsers.map((user) => ({ user })), ...contacts];
  // A Map keeps a repeated key's first position and its last value, which has the relation.
  const choicesById = new Map(entries.map((entry) => [entry.user.id, entry]));
  return [...choicesById.values()].filter(({ user }) =>
    user.handle.toLowerCase().includes(searchText),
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
