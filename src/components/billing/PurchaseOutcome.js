import InlineError from '../ui/InlineError';
import Text from '../ui/Text';

/** Says how a purchase or a restore ended. `result` is its PurchaseResult, once there is one. */
export default function PurchaseOutcome({ result, successMessage }) {
  if (!result) return null;
  if (result.status === 'failed') return <InlineError message={result.message} />;
  return (
    <Text role="alert" variant="small" color="muted" align="center">
      {result.status === 'cancelled' ? 'Cancelled. You weren’t charged.' : successMessage}
    </Text>
  );
}
