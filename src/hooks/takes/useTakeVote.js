import { useMutation, useQueryClient } from '@tanstack/react-query';
import { applyTakeVote } from '../../../rules/takes.js';
import { voteOnTake } from '../../api/takes';
import { useApi } from '../../context/AccountContext';

/** Returns a cached response with `take` in place of its older copies, at any depth. */
function replaceTake(data, take) {
  if (data === null || typeof data !== 'object') return data;
  if (Array.isArray(data)) return data.map((item) => replaceTake(item, take));
  if ('myVote' in data) return data.id === take.id ? take : data;
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, replaceTake(value, take)]),
  );
}

/** Returns the take's counts, with a vote that is still being sent, and `toggleVote(value)`. */
export function useTakeVote(take) {
  const api = useApi();
  const queryClient = useQueryClient();
  const vote = useMutation({
    mutationFn: (value) => voteOnTake(api, take.id, value),
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: `take-vote-${take.id}` },
    // A refetch would rank the list again and move the take from under the user's thumb.
    onSuccess: (updatedTake) =>
      queryClient.setQueriesData({ queryKey: ['takes'] }, (data) => replaceTake(data, updatedTake)),
  });

  const { myVote, upvotes, downvotes } = vote.isPending
    ? applyTakeVote(take, vote.variables)
    : take;
  const toggleVote = (value) => vote.mutate(value === myVote ? 0 : value);
  return { myVote, upvotes, downvotes, toggleVote };
}
