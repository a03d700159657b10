import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AppError } from '../../rules/errors.js';
import { profileSchema } from '../../rules/schemas/accounts.js';
import { cleanHandle } from '../../rules/text.js';
import { useAccount } from '../context/AccountContext';
import { formatUserName } from '../utils/format';
import { useHandleLookup } from './usePeople';
import { useSchemaForm } from './useSchemaForm';

const handleFormSchema = profileSchema.pick({ handle: true });

const omitUser = (users, user) => users.filter(({ id }) => id !== user.id);

/** The state of a PeoplePicker, which selects up to `limit` users other than `excludedIds`. */
export function usePeoplePicker({ limit, excludedIds = [], initialUsers = [] }) {
  const ownId = useAccount().user.id;
  const lookUpHandle = useHandleLookup();
  const [selectedIds, setSelectedIds] = useState(initialUsers.map(({ id }) => id));
  const [addedUsers, setAddedUsers] = useState(initialUsers);
  const form = useSchemaForm({
    schema: handleFormSchema,
    defaultValues: { handle: '' },
    onSubmit: addByHandle,
  });
  const typedHandle = cleanHandle(useWatch({ control: form.control, name: 'handle' }));

  function changeSelection(userIds) {
    setSelectedIds(userIds);
    form.reset();
  }

  /** Resolves to the ids of the new selection. */
  async function addByHandle({ handle }) {
    const user = await lookUpHandle(handle);
    if (user.id === ownId || excludedIds.includes(user.id)) {
      throw new AppError('conflict', `${formatUserName(user)} is already in.`);
    }
    const userIds = [...new Set([...selectedIds, user.id])];
    if (userIds.length > limit) throw new AppError('conflict', 'There is no room for anyone else.');
    setAddedUsers([user, ...omitUser(addedUsers, user)]);
    changeSelection(userIds);
    return userIds;
  }

  function toggleUser(user) {
    const otherIds = selectedIds.filter((id) => id !== user.id);
    changeSelection(selectedIds.includes(user.id) ? otherIds : [...otherIds, user.id]);
  }

  /** Calls `onSubmit(userIds)`. A handle that is still in the field is added first, or refused. */
  function submitSelection(onSubmit) {
    if (typedHandle) form.submitTo(async (values) => onSubmit(await addByHandle(values)));
    else onSubmit(selectedIds);
  }

  return {
    form,
    typedHandle,
    addedUsers,
    selectedIds,
    excludedIds,
    isFull: selectedIds.length >= limit,
    userCount: selectedIds.length + (typedHandle ? 1 : 0),
    toggleUser,
    submitSelection,
  };
}
