import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { MAX_PARTICIPANTS } from '../../../rules/sessions.js';
import Dialog from '../dialogs/Dialog';
import IconButton from '../ui/IconButton';
import ParticipantProgress from './ParticipantProgress';
import RemovalDialog from './RemovalDialog';
import RemoveButton from './RemoveButton';

/** Opens the list of the room's participants, from which the host can remove one. */
export default function RoomPeopleButton({ session, style }) {
  const [openDialog, setOpenDialog] = useState(null);
  const [userToRemove, setUserToRemove] = useState(null);
  const { participants, code } = session;
  const closeDialog = () => setOpenDialog(null);

  function openList() {
    setUserToRemove(null);
    setOpenDialog('list');
  }

  function selectUser(user) {
    setUserToRemove(user);
    closeDialog();
  }

  return (
    <>
      <IconButton icon={Users} label="Who’s in the room" isPlain onPress={openList} style={style} />
      <Dialog
        isVisible={openDialog === 'list'}
        title="In the room"
        message={participants.length < MAX_PARTICIPANTS && `Late friends can join with ${code}.`}
        cancelLabel="Close"
        onClose={closeDialog}
        onHidden={() => userToRemove && setOpenDialog('removal')}
      >
        {participants.map((participant) => (
          <ParticipantProgress
            key={participant.id}
            session={session}
            participant={participant}
            action={<RemoveButton session={session} user={participant} onPress={selectUser} />}
          />
        ))}
      </Dialog>
      <RemovalDialog
        session={session}
        user={userToRemove}
        isVisible={openDialog === 'removal'}
        onClose={closeDialog}
      />
    </>
  );
}
