import { useRealtimeStatus } from '../../context/RealtimeContext';
import OfflineBanner from './OfflineBanner';

/** The offline banner of screens that need the socket. */
export default function SocketBanner() {
  return (
    <OfflineBanner isDisconnected={useRealtimeStatus() === 'offline'} detail="reconnecting…" />
  );
}
