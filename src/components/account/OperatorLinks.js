import { StyleSheet } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { sizes } from '../../theme/tokens';
import { openLink } from '../../utils/openLink';
import Button from '../ui/Button';
import Row from '../ui/Row';

/** The operator's contact, privacy policy and terms, as far as the server's settings name them. */
export default function OperatorLinks() {
  const { contactEmail, privacyUrl, termsUrl } = useConfig().data ?? {};
  return (
    <Row justify="center" gap="xxs" wrap style={styles.links}>
      {contactEmail && (
        <Button
          label="Contact"
          variant="text"
          onPress={() => openLink(`mailto:${contactEmail}`, `Write to us at ${contactEmail}.`)}
        />
      )}
      {privacyUrl && <Button label="Privacy" variant="text" onPress={() => openLink(privacyUrl)} />}
      {termsUrl && <Button label="Terms" variant="text" onPress={() => openLink(termsUrl)} />}
    </Row>
  );
}

// The height is reserved, so that the form above does not move when the settings arrive.
const styles = StyleSheet.create({ links: { minHeight: sizes.touchTarget } });
