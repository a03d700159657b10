import EyeOff from 'lucide-react-native/icons/eye-off';
import Ghost from 'lucide-react-native/icons/ghost';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { PURGE_DELAY_DAYS } from '../../../rules/accounts.js';
import DeletionDialog from '../../components/account/DeletionDialog';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import Icon from '../../components/ui/Icon';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { useAccount } from '../../context/AccountContext';
import { useRequestDeletion } from '../../hooks/account/useRequestDeletion';

const CONSEQUENCES = [
  {
    icon: EyeOff,
    title: 'Straight away',
    text: 'You’re signed out everywhere and can’t sign back in. Your profile and posts are hidden, you leave your Tribes, and your partner is unlinked.',
  },
  {
    icon: Trash,
    title: `After ${PURGE_DELAY_DAYS} days`,
    text: 'Your account, watchlist, matches, takes, messages and photos are removed for good.',
  },
  {
    icon: Ghost,
    title: 'What stays',
    text: 'Your votes still count in film totals and your friends’ past results, without your name.',
  },
];

export default function DeleteAccountScreen() {
  const { handle } = useAccount().user;
  const deletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title="Delete my data"
      footer={
        <Button
          label="Delete my data"
          variant="danger"
          isLoading={deletion.isPending}
          onPress={() => setIsConfirming(true)}
        />
      }
      scrolls
      isTextOnly
    >
      <Section title="What happens">
        {CONSEQUENCES.map(({ icon, title, text }) => (
          <Panel key={title}>
            <Row>
              <Icon icon={icon} color="accent" />
              <Text variant="heading">{title}</Text>
            </Row>
            <Text color="muted">{text}</Text>
          </Panel>
        ))}
      </Section>
      <DeletionDialog
        handle={handle}
        isVisible={isConfirming}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
