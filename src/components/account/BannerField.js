import { StyleSheet } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { radii } from '../../theme/tokens';
import UpgradePrompt from '../billing/UpgradePrompt';
import PhotoField from '../photos/PhotoField';
import ServerImage from '../ui/ServerImage';

const PREMIUM_BENEFITS = ['A banner photo', 'The Premium badge', 'Your best take, pinned'];

/** The banner for a premium member, and the way to Premium for everyone else. */
export default function BannerField({ control }) {
  const { user } = useAccount();
  if (user.tier !== 'premium') {
    return <UpgradePrompt title="Dress up your profile" benefits={PREMIUM_BENEFITS} />;
  }
  return (
    <PhotoField
      control={control}
      name="bannerUrl"
      label="Banner"
      renderPreview={(url) =>
        url && <ServerImage url={url} label="Your banner" style={styles.banner} />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', aspectRatio: 3, borderRadius: radii.md },
});
