import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { isAccessError } from '../../../rules/errors.js';
import StatusMessage from './StatusMessage';

/** `subject` completes "Couldn't load", as in "films". */
export default function LoadError({ subject, error, onRetry }) {
  return (
    <StatusMessage
      icon={error.code === 'offline' ? WifiOff : CloudAlert}
      title={`Couldn't load ${subject}`}
      message={error.message}
      action={!isAccessError(error) && { label: 'Retry', onPress: () => onRetry() }}
    />
  );
}
