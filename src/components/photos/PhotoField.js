import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUpload';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import InlineError from '../ui/InlineError';
import Row from '../ui/Row';
import Section from '../ui/Section';

/** An optional form field that holds an upload's URL. `renderPreview` gets that URL, or null. */
export default function PhotoField({ control, name, label, renderPreview }) {
  const { field } = useController({ control, name });
  const upload = usePhotoUpload({ onUploaded: field.onChange });
  const noun = label.toLowerCase();

  return (
    <Section title={`${label} (optional)`}>
      <Row gap="md" wrap>
        {renderPreview(field.value)}
        <Row gap="xs">
          <Button
            label={`${field.value ? 'Change' : 'Add'} ${noun}`}
            icon={field.value ? undefined : ImagePlus}
            variant="secondary"
            isSmall
            isLoading={upload.isUploading}
            disabled={upload.isAccessRefused}
            onPress={upload.choosePhoto}
          />
          {Boolean(field.value) && (
            <IconButton
              icon={Trash}
              label={`Remove ${noun}`}
              isPlain
              onPress={() => field.onChange(null)}
            />
          )}
        </Row>
      </Row>
      <InlineError message={upload.error} />
    </Section>
  );
}
