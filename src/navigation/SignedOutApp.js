import { useLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { buildJoinPath, parseJoinLink } from '../../rules/codes.js';
import Button from '../components/ui/Button';
import { usePendingEmail } from '../hooks/account/useSignIn';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import GuestJoinScreen from '../screens/guests/GuestJoinScreen';
import SessionCodeScreen from '../screens/guests/SessionCodeScreen';
import { setInitialPath } from './initialPath';

const GREETING = {
  heading: 'What shall we watch? Settled.',
  message:
    'Swipe films to love or hate, find people with your taste, and pick tonight’s film together.',
};

const buildInvitedGreeting = (code) => ({
  heading: 'You’re invited to pick tonight’s film.',
  message: `Sign in and we’ll take you straight to session ${code}.`,
});

// It uses state instead of React Navigation, which a signed-out browser has not loaded.
function SignedOutScreens({ linkCode }) {
  const [pendingEmail] = usePendingEmail();
  const [code, setCode] = useState(linkCode);
  const [chosenScreen, setScreen] = useState(null);
  // Fetching the mailed code can reload the page, which must return to the sign-in form.
  const screen = chosenScreen ?? (code && !pendingEmail ? 'guestJoin' : 'welcome');

  function acceptInvitation(invitation) {
    setInitialPath(buildJoinPath(invitation.code));
    setCode(invitation.code);
    setScreen('guestJoin');
  }

  function discardCode() {
    setInitialPath('/');
    setCode(null);
    setScreen('sessionCode');
  }

  if (screen === 'sessionCode') {
    return (
      <SessionCodeScreen onInvitation={acceptInvitation} onBack={() => setScreen('welcome')} />
    );
  }
  if (screen === 'guestJoin') {
    return (
      <GuestJoinScreen
        code={code}
        onSignIn={() => setScreen('welcome')}
        onChangeCode={discardCode}
      />
    );
  }
  return (
    <WelcomeScreen {...(code ? buildInvitedGreeting(code) : GREETING)}>
      <Button
        label={code ? 'Join as a guest' : 'Join with a session code'}
        variant="text"
        onPress={() => setScreen(code ? 'guestJoin' : 'sessionCode')}
      />
    </WelcomeScreen>
  );
}

export default function SignedOutApp() {
  const linkCode = parseJoinLink(useLinkingURL() ?? '');
  return <SignedOutScreens key={linkCode} linkCode={linkCode} />;
}
