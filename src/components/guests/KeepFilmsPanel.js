import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GUEST_RETENTION_DAYS } from '../../../rules/guests.js';
import Button from '../ui/Button';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Offers a guest an account. Signing up returns to the session `sessionId`, if there is one. */
export default function KeepFilmsPanel({ sessionId, onDismiss }) {
  const navigation = useNavigation();
  return (
    <Panel>
      <Text variant="heading" role="heading" aria-level={2}>
        Keep your films
      </Text>
      <Text variant="small" color="muted">
        {`A free account keeps your votes and picks. Without one, they go ${GUEST_RETENTION_DAYS} days after your last session.`}
      </Text>
      <Row wrap>
        <Button
          label={onDismiss ? 'Sign up' : 'Sign up or sign in'}
          variant={onDismiss ? 'secondary' : 'primary'}
          isSmall
          onPress={() => navigation.navigate('KeepFilms', sessionId && { sessionId })}
          style={styles.button}
        />
        {onDismiss && (
          <Button label="Not now" variant="text" onPress={onDismiss} style={styles.button} />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
