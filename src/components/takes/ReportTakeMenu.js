import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { formatUserName } from '../../utils/format';
import MenuButton from '../dialogs/MenuButton';
import ReportDialog from '../moderation/ReportDialog';

/** The menu of someone else's take. */
export default function ReportTakeMenu({ take }) {
  const title = `${formatUserName(take.user)}’s take`;
  const [report, setReport] = useState(null);
  const openReport = (targetType, targetId) => setReport({ isVisible: true, targetType, targetId });

  return (
    <>
      <MenuButton
        label={`More about ${title}`}
        title={title}
        items={[
          { label: 'Report take', icon: Flag, onPress: () => openReport('take', take.id) },
          { label: 'Report person', icon: UserX, onPress: () => openReport('user', take.userId) },
        ]}
      />
      {report && (
        <ReportDialog {...report} onClose={() => setReport({ ...report, isVisible: false })} />
      )}
    </>
  );
}
