export const MIN_TAKE_LENGTH = 10;
export const MAX_TAKE_LENGTH = 1000;

/** How many takes Film detail shows. */
export const TOP_TAKE_COUNT = 3;

/** Open reports from this many people hide a take until a moderator decides. */
export const REPORTS_TO_HIDE_TAKE = 3;

/** Returns `take` as it is once the viewer's vote is `value`: 1, -1, or 0 for none. */
export function applyTakeVote(take, value) {
  const getChange = (side) => Number(value === side) - Number(take.myVote === side);
  return {
    ...take,
    myVote: value,
    upvotes: take.upvotes + getChange(1),
    downvotes: take.downvotes + getChange(-1),
  };
}
