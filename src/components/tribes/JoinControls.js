import { StyleSheet } from 'react-native';
import { useDeclineTribeInvitation, useJoinTribe } from '../../hooks/tribes/useTribeMutations';
import Button from '../ui/Button';
import Row from '../ui/Row';
import TribeLimitError from './TribeLimitError';

export default function JoinControls({ tribe, onDeclined }) {
  const join = useJoinTribe();
  const decline = useDeclineTribeInvitation({ onDeclined });
  return (
    <>
      <TribeLimitError error={decline.error ?? join.error} />
      <Row>
        {tribe.isInvited && (
          <Button
            label="Decline"
            variant="secondary"
            isLoading={decline.isPending}
            onPress={() => decline.mutate(tribe.id)}
            style={styles.button}
          />
        )}
        <Button
          label="Join Tribe"
          isLoading={join.isPending}
          onPress={() => join.mutate(tribe.id)}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
