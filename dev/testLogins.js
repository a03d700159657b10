export const TEST_LOGINS = [
  { handle: 'sam', role: 'free' },
  { handle: 'alex', role: 'premium' },
  { handle: 'robin', role: 'couple' },
  { handle: 'morgan', role: 'moderator' },
];
