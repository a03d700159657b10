import { useRealtimeStatus } from '../../context/RealtimeContext';
import OfflineBanner from './OfflineBanner';

/** The offline banner of screens that need the socket. */
export default function SocketBanner() {
  const isDisconnected = ['stalled', 'offline'].includes(useRealtimeStatus());
  return <OfflineBanner isDisconnected={isDisconnected} detail="reconnecting…" />;
}
