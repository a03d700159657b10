import { Image } from 'expo-image';
import { useServices } from '../../context/ServicesContext';
import { useRetryWithBackoff } from '../../hooks/useRetryWithBackoff';
import { resolveUrl } from '../../utils/resolveUrl';

/** A picture at a URL from the API, retried until it loads. Without a `label` it is decorative. */
export default function ServerImage({ url, label, onError, ...props }) {
  const { serverUrl } = useServices();
  const { retryCount, scheduleRetry } = useRetryWithBackoff();

  function handleError(event) {
    scheduleRetry();
    onError?.(event);
  }

  return (
    <Image
      key={retryCount}
      source={{ uri: resolveUrl(serverUrl, url) }}
      accessibilityLabel={label ?? ''}
      accessible={Boolean(label)}
      cachePolicy="memory-disk"
      onError={handleError}
      {...props}
    />
  );
}
