import { maybeCompleteAuthSession } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';
import CodeForm from '../../components/account/CodeForm';
import EmailForm from '../../components/account/EmailForm';
import OperatorLinks from '../../components/account/OperatorLinks';
import ProviderButtons from '../../components/account/ProviderButtons';
import PosterFan from '../../components/films/PosterFan';
import Logo from '../../components/layout/Logo';
import Screen from '../../components/layout/Screen';
import Text from '../../components/ui/Text';
import { useServices } from '../../context/ServicesContext';
import { usePendingEmail, useSignIn } from '../../hooks/account/useSignIn';
import { SAMPLE_POSTERS } from '../../theme/samplePosters';
import { spacing } from '../../theme/tokens';
import DeletionPendingScreen from './DeletionPendingScreen';
import SuspendedScreen from './SuspendedScreen';

const POSTERS = [SAMPLE_POSTERS.alien, SAMPLE_POSTERS.jaws, SAMPLE_POSTERS.barbie];

// In a browser, a provider's popup ends on this screen, and this hands the answer to its opener.
maybeCompleteAuthSession();

/** Signs up or in. `children` go under the form; for `prepareAccount`, see useSignIn(). */
export default function WelcomeScreen({ heading, message, prepareAccount, children }) {
  const { SignInFooter } = useServices();
  const [email, setEmail] = usePendingEmail();
  const signIn = useSignIn(prepareAccount);

  function resetSignIn() {
    signIn.reset();
    setEmail(null);
  }

  if (signIn.error?.code === 'deletion_pending') {
    return <DeletionPendingScreen purgeAt={signIn.error.details.purgeAt} onDismiss={resetSignIn} />;
  }
  if (signIn.error?.code === 'account_suspended') {
    return <SuspendedScreen {...signIn.error.details} onDismiss={resetSignIn} />;
  }
  return (
    <Screen title={<Logo />} scrolls>
      <View style={styles.posters}>
        <PosterFan sources={POSTERS} />
      </View>
      <View style={styles.group}>
        <Text variant="display" role="heading" aria-level={2}>
          {heading}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      <View style={styles.group}>
        {email === null && (
          <>
            <EmailForm onCodeSent={setEmail} />
            <ProviderButtons onCredentials={signIn.mutateAsync} />
          </>
        )}
        {Boolean(email) && (
          <CodeForm email={email} onCredentials={signIn.mutateAsync} onChangeEmail={resetSignIn} />
        )}
        {children}
        {SignInFooter && <SignInFooter email={email} />}
        <OperatorLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  posters: { flexGrow: 1, minHeight: 130 },
  group: { gap: spacing.md },
});
