import { useLinkingURL } from 'expo-linking';
import { parseCode } from '../../../rules/codes.js';
import Text from '../ui/Text';

/** Introduces the app, or tells someone who opened a session's link that signing in leads there. */
export default function Greeting() {
  const sessionCode = parseCode(useLinkingURL() ?? '');
  return (
    <>
      <Text variant="display" role="heading" aria-level={2}>
        {sessionCode ? 'You’re invited to pick tonight’s film.' : 'What shall we watch? Settled.'}
      </Text>
      <Text color="muted">
        {sessionCode
          ? `Sign in and we’ll take you straight to session ${sessionCode}.`
          : 'Swipe films to love or hate, find people with your taste, and pick tonight’s film together.'}
      </Text>
    </>
  );
}
