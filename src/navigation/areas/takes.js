import ModerationScreen from '../../screens/takes/ModerationScreen';
import VaultScreen from '../../screens/takes/VaultScreen';
import WriteTakeScreen from '../../screens/takes/WriteTakeScreen';

export const screens = [
  { name: 'WriteTake', path: 'app/film/:filmId/take', component: WriteTakeScreen },
  { name: 'Vault', path: 'app/vault', component: VaultScreen },
  { name: 'Moderation', path: 'app/moderation', component: ModerationScreen },
];
