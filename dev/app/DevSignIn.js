import { useMutation, useQuery } from '@tanstack/react-query';
import Button from '../../src/components/ui/Button';
import Panel from '../../src/components/ui/Panel';
import Row from '../../src/components/ui/Row';
import Section from '../../src/components/ui/Section';
import Text from '../../src/components/ui/Text';
import { useAccount } from '../../src/context/AccountContext';
import { TEST_LOGINS } from '../testLogins.js';

const MAILBOX_POLL_INTERVAL_MS = 1000;

function Mailbox({ email }) {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ['devMailbox', email],
    queryFn: () => api.get('/dev/mailbox', { params: { email } }),
    refetchInterval: MAILBOX_POLL_INTERVAL_MS,
  });
  return (
    <Section title="Dev mailbox">
      <Text variant="title" selectable>
        {data?.code ?? 'No mail yet'}
      </Text>
    </Section>
  );
}

function TestLogins() {
  const { api, signIn } = useAccount();
  const login = useMutation({
    mutationFn: (handle) => api.post('/dev/login', { handle }),
    onSuccess: (credentials) => signIn(credentials),
  });
  return (
    <Section title="Test logins">
      <Row wrap>
        {TEST_LOGINS.map(({ handle, role }) => (
          <Button
            key={handle}
            label={`${handle} (${role})`}
            variant="secondary"
            isSmall
            onPress={() => login.mutate(handle)}
          />
        ))}
      </Row>
    </Section>
  );
}

export default function DevSignIn({ email }) {
  return <Panel>{email ? <Mailbox email={email} /> : <TestLogins />}</Panel>;
}
