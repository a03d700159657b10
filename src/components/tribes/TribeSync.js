import { useRealtimeEvent } from '../../context/RealtimeContext';
import { useRefreshTribes } from '../../hooks/tribes/useTribes';

/** Keeps the Tribe screens and the tab's badge current. It draws nothing. */
export default function TribeSync() {
  useRealtimeEvent('tribeChanged', useRefreshTribes());
  return null;
}
