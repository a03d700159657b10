import { StyleSheet, View } from 'react-native';
import CodeForm from '../../components/account/CodeForm';
import EmailForm from '../../components/account/EmailForm';
import PosterFan from '../../components/films/PosterFan';
import Logo from '../../components/layout/Logo';
import Screen from '../../components/layout/Screen';
import Text from '../../components/ui/Text';
import { useServices } from '../../context/ServicesContext';
import { usePendingEmail } from '../../hooks/account/useSignIn';
import { SAMPLE_POSTERS } from '../../theme/samplePosters';
import { spacing } from '../../theme/tokens';

const POSTERS = [SAMPLE_POSTERS.alien, SAMPLE_POSTERS.jaws, SAMPLE_POSTERS.barbie];

export default function WelcomeScreen() {
  const { SignInFooter } = useServices();
  const [email, setEmail] = usePendingEmail();

  return (
    <Screen title={<Logo />} scrolls>
      <View style={styles.posters}>
        <PosterFan sources={POSTERS} />
      </View>
      <View style={styles.group}>
        <Text variant="display" role="heading" aria-level={2}>
          What shall we watch? Settled.
        </Text>
        <Text color="muted">
          Swipe films to love or hate, find people with your taste, and pick tonight’s film
          together.
        </Text>
      </View>
      <View style={styles.group}>
        {email === null && <EmailForm onCodeSent={setEmail} />}
        {Boolean(email) && <CodeForm email={email} onChangeEmail={() => setEmail(null)} />}
        {SignInFooter && <SignInFooter email={email} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  posters: { flexGrow: 1, minHeight: 130 },
  group: { gap: spacing.md },
});
