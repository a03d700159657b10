import { useState } from 'react';
import { useSendReport } from '../../hooks/moderation/useModeration';
import { showToast } from '../../services/toasts';
import FormDialog from '../dialogs/FormDialog';
import RadioChips from '../ui/RadioChips';

const TARGETS = {
  take: { title: 'Report this take', reasons: ['Unmarked spoiler'] },
  message: { title: 'Report this message', reasons: ['Offensive photo'] },
  user: { title: 'Report this person', reasons: ['Offensive photo', 'Offensive handle'] },
};

/** `targetType` is 'take', 'message' or 'user'. A photo is reported through its message or user. */
export default function ReportDialog({ isVisible, targetType, targetId, onClose }) {
  const { title, reasons } = TARGETS[targetType];
  const [reason, setReason] = useState(null);
  const report = useSendReport({
    onSent() {
      showToast('Thanks. A moderator will take a look.');
      onClose();
    },
  });

  function resetForm() {
    setReason(null);
    report.reset();
  }

  return (
    <FormDialog
      isVisible={isVisible}
      title={title}
      message="What’s wrong? They won’t know who told us."
      submitLabel="Send report"
      canSubmit={reason !== null}
      isSubmitting={report.isPending}
      error={report.error?.message}
      onSubmit={() => report.mutate({ targetType, targetId, reason })}
      onClose={onClose}
      onHidden={resetForm}
    >
      <RadioChips
        label="Reason"
        options={['Abuse', 'Spam', ...reasons, 'Something else'].map((label) => ({
          label,
          value: label,
        }))}
        value={reason}
        onChange={setReason}
      />
    </FormDialog>
  );
}
