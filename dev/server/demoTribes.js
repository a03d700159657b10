import { sendMessage } from '../../test/support/chat.js';
import { createTribe } from '../../test/support/tribes.js';

const PEOPLE_PER_TRIBE = 6;
const RSVP_ANSWERS_BY_MEMBER = ['yes', 'yes', 'yes', 'yes', 'maybe', 'no'];
const PARTY_START_HOUR = 20;

// `chat` is spoken by a Tribe's demo people in turn, starting with its owner.
const TRIBES = [
  {
    name: 'Midnight Screamers',
    description: 'Horror after dark. Cushions to hide behind are provided.',
    filmTitle: 'The Thing',
    chat: [
      'The Thing is on the calendar. Lights off, phones down.',
      'Is that the one with the dog? I need to know about the dog.',
      'Best not to get attached to the dog.',
      'I’m in, but I’m watching through my fingers.',
    ],
  },
  {
    name: 'Sunday Sofa Club',
    description: 'Comfort films, big blankets and nothing over two hours.',
    filmTitle: 'Paddington 2',
    chat: [
      'Paddington 2 next. No, I won’t be taking other suggestions.',
      'Fourth time for me and I will still cry at the end.',
      'I’ll bring the marmalade sandwiches 🥪',
    ],
  },
  {
    name: 'Warp Speed',
    description: 'Science fiction, and long arguments about how the ending works.',
    filmTitle: 'Arrival',
    chat: [
      'Arrival is booked. Anyone who explains the twist early is out.',
      'Can we do Interstellar after? I have a diagram.',
      'We have all seen the diagram.',
      'It has a second page now.',
    ],
  },
  {
    name: 'So Bad It’s Good',
    description: 'We watch the worst so that you don’t have to. Heckling encouraged.',
    filmTitle: 'Cats',
    chat: [
      'We have put it off long enough. We are watching Cats.',
      'I swiped love on it and I stand by that.',
      'And that is why you belong here.',
    ],
  },
];

const DIRECT_CHAT = [
  { isFromTestUser: false, text: 'Welcome to the Tribe! Are you coming to the watch party?' },
  { isFromTestUser: true, text: 'Thanks! Probably. Is the film any good?' },
  { isFromTestUser: false, text: 'Half of us love it and half of us are wrong.' },
];

async function seedParty(tribe, demoMembers, { filmTitle, daysAhead }) {
  const [owner] = demoMembers;
  const found = await owner.get(`/search?title=${encodeURIComponent(filmTitle)}`);
  // An imported catalogue may lack the film.
  const [film] = found.items.length > 0 ? found.items : (await owner.get('/films')).items;
  const startsAt = new Date();
  startsAt.setDate(startsAt.getDate() + daysAhead);
  startsAt.setHours(PARTY_START_HOUR, 0, 0, 0);

  const party = await owner.post(`/tribes/${tribe.id}/parties`, { filmId: film.id, startsAt });
  for (const [index, member] of demoMembers.entries()) {
    const answer = RSVP_ANSWERS_BY_MEMBER[index];
    await member.put(`/tribes/${tribe.id}/parties/${party.id}/rsvp`, { answer });
  }
}

async function seedDirectChat(testUser, person) {
  const thread = await person.put(`/threads/direct/${testUser.id}`);
  for (const { isFromTestUser, text } of DIRECT_CHAT) {
    await sendMessage(isFromTestUser ? testUser : person, thread.id, text);
  }
}

/** Puts each test login in a Tribe with chat and a watch party, and in a chat with its owner. */
export async function seedDemoTribes({ testUsers, people }) {
  for (const [index, { name, description, filmTitle, chat }] of TRIBES.entries()) {
    const demoMembers = people.slice(index * PEOPLE_PER_TRIBE, (index + 1) * PEOPLE_PER_TRIBE);
    const testMembers = testUsers.filter((_, userIndex) => userIndex % TRIBES.length === index);
    const [owner, ...others] = demoMembers;

    const members = [...others, ...testMembers];
    const tribe = await createTribe(owner, { name, description, members });
    await seedParty(tribe, demoMembers, { filmTitle, daysAhead: index + 3 });
    for (const [lineIndex, text] of chat.entries()) {
      await sendMessage(demoMembers[lineIndex], tribe.threadId, text);
    }
    for (const testUser of testMembers) await seedDirectChat(testUser, owner);
  }
}
