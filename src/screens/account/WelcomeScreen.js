import { StyleSheet, View } from 'react-native';
import InvitationNotice from '../../components/account/InvitationNotice';
import SignInOptions from '../../components/account/SignInOptions';
import PosterFan from '../../components/films/PosterFan';
import Logo from '../../components/layout/Logo';
import Screen from '../../components/layout/Screen';
import Text from '../../components/ui/Text';
import { SAMPLE_POSTERS } from '../../theme/samplePosters';
import { spacing } from '../../theme/tokens';

const POSTERS = [SAMPLE_POSTERS.alien, SAMPLE_POSTERS.jaws, SAMPLE_POSTERS.barbie];

export default function WelcomeScreen() {
  return (
    <Screen title={<Logo />} scrolls>
      <InvitationNotice />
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
        <SignInOptions />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  posters: { flexGrow: 1, minHeight: 130 },
  group: { gap: spacing.md },
});
