import { readFile } from 'node:fs/promises';

const DEMO_TAKES_URL = new URL('./demoTakes.json', import.meta.url);

/** Posts a take as the first of `people`, and has the others vote on it. */
async function postVotedTake([author, ...others], { filmId, upvotes, downvotes, ...fields }) {
  const take = await author.post(`/films/${filmId}/takes`, fields);
  for (const [index, voter] of others.slice(0, upvotes + downvotes).entries()) {
    await voter.put(`/takes/${take.id}/vote`, { value: index < upvotes ? 1 : -1 });
  }
  return take;
}

/** Writes takes on the opening films, votes and one open report. `people` are API clients. */
export async function seedDemoTakes(people) {
  const demoTakes = JSON.parse(await readFile(DEMO_TAKES_URL, 'utf8'));
  const takes = await Promise.all(
    demoTakes.map((demoTake, index) => {
      const offset = index % people.length;
      return postVotedTake([...people.slice(offset), ...people.slice(0, offset)], demoTake);
    }),
  );
  await people.at(-1).post('/reports', {
    targetType: 'take',
    targetId: takes[0].id,
    reason: 'Unmarked spoiler',
  });
}
