import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { buildSessionShareMessage } from '../../../rules/codes.js';
import { useServices } from '../../context/ServicesContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { palettes, radii, spacing } from '../../theme/tokens';
import { resolveUrl } from '../../utils/resolveUrl';
import { shareText } from '../../utils/shareText';
import CodeTiles from '../codes/CodeTiles';
import Button from '../ui/Button';
import Panel from '../ui/Panel';
import Text from '../ui/Text';

// Scanners need dark modules on a light ground, whatever the theme.
const QR_COLORS = { color: palettes.light.text, backgroundColor: palettes.light.surface };

/** The three ways into a lobby: its code, a QR code and a link. */
export default function JoinPanel({ session }) {
  const isCompact = useIsCompact();
  const link = resolveUrl(useServices().serverUrl, session.joinUrl);
  return (
    <Panel style={isCompact && styles.compact}>
      <Text color="muted" align="center">
        {session.kind === 'couple' ? 'Your partner joins' : 'Friends join'} with this code
      </Text>
      <CodeTiles code={session.code} />
      <View style={[styles.links, isCompact && styles.compactLinks]}>
        <View accessible role="img" aria-label={`QR code for ${link}`} style={styles.qrCode}>
          <QRCode value={link} size={isCompact ? 88 : 116} {...QR_COLORS} />
        </View>
        <View style={[styles.links, isCompact && styles.compactShare]}>
          <Text variant="small" color="muted" align="center" selectable>
            {link}
          </Text>
          <Button
            label="Share link"
            icon={Share}
            variant="secondary"
            isSmall={isCompact}
            onPress={() => shareText(buildSessionShareMessage(link))}
          />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.sm, padding: spacing.md },
  links: { gap: spacing.md },
  // Side by side, they leave a small phone room to show who is here.
  compactLinks: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactShare: { flex: 1, gap: spacing.sm },
  qrCode: {
    alignSelf: 'center',
    padding: spacing.sm + spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: QR_COLORS.backgroundColor,
  },
});
