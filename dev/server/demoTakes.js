import { readFile } from 'node:fs/promises';

const DEMO_TAKES_URL = new URL('./demoTakes.json', import.meta.url);
const OPPOSITE_VERDICTS = { love: 'hate', hate: 'love' };

/** Returns the first of `people` who may write the take and has not swiped the other way. */
async function findAuthor(people, { filmId, verdict }) {
  for (const person of people) {
    const { myVerdict } = await person.get(`/films/${filmId}`);
    if (myVerdict === OPPOSITE_VERDICTS[verdict]) continue;
    if ((await person.get(`/films/${filmId}/takes`)).canWrite) return person;
  }
  return undefined;
}

async function postVotedTake(author, people, { filmId, upvotes, downvotes, ...fields }) {
  const take = await author.post(`/films/${filmId}/takes`, fields);
  const voters = people.filter((person) => person !== author).slice(0, upvotes + downvotes);
  await Promise.all(
    voters.map((voter, index) =>
      voter.put(`/takes/${take.id}/vote`, { value: index < upvotes ? 1 : -1 }),
    ),
  );
  return take;
}

/** Writes takes on the opening films, votes and one open report. `people` are API clients. */
export async function seedDemoTakes(people) {
  const demoTakes = JSON.parse(await readFile(DEMO_TAKES_URL, 'utf8'));
  const takes = [];
  for (const [index, demoTake] of demoTakes.entries()) {
    // The rotation spreads the takes and the votes over everyone.
    const offset = index % people.length;
    const rotatedPeople = [...people.slice(offset), ...people.slice(0, offset)];
    const author = await findAuthor(rotatedPeople, demoTake);
    if (author) takes.push(await postVotedTake(author, rotatedPeople, demoTake));
  }

  const [{ id, userId }] = takes;
  const reporter = people.findLast((person) => person.id !== userId);
  await reporter.post('/reports', { targetType: 'take', targetId: id, reason: 'Unmarked spoiler' });
}
