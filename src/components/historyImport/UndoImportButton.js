import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { formatDate, formatTime } from '../../utils/format';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import Button from '../ui/Button';

export default function UndoImportButton({ lastImport, isLoading, onUndo }) {
  const { id, service, createdAt } = lastImport;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Undo last import"
        icon={Undo2}
        variant="secondary"
        isSmall
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Undo your last import?"
        message={`This takes back what you brought from ${service} on ${formatDate(createdAt)} at ${formatTime(createdAt)}. What you’ve said in Thumbwar stays.`}
        confirmLabel="Undo import"
        onConfirm={() => onUndo(id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
