import { useNavigation } from '@react-navigation/native';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { useJoinSession } from '../../hooks/sessions/useSession';
import CodeEntryForm from '../codes/CodeEntryForm';
import Section from '../ui/Section';

export default function JoinByCode() {
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const join = useJoinSession((session) => openSession(session.id));

  async function submitCode(code) {
    try {
      await join.mutateAsync(code);
    } catch (error) {
      const coupleCode = error.details?.coupleCode;
      if (!coupleCode) throw error;
      // Linking shares the watchlist, so the user confirms it there.
      navigation.navigate('Couple', { code: coupleCode });
    }
  }

  return (
    <Section title="Join with a code">
      <CodeEntryForm
        label="Session code"
        placeholder="Code or link"
        submitLabel="Join"
        onSubmit={submitCode}
      />
    </Section>
  );
}
