import { Image } from 'expo-image';
import { useServices } from '../../context/ServicesContext';
import { resolveUrl } from '../../utils/resolveUrl';

/** A picture at a URL from the API. Without a `label` it is decorative. */
export default function ServerImage({ url, label, ...props }) {
  const { serverUrl } = useServices();
  return (
    <Image
      source={{ uri: resolveUrl(serverUrl, url) }}
      accessibilityLabel={label ?? ''}
      accessible={Boolean(label)}
      cachePolicy="memory-disk"
      {...props}
    />
  );
}
