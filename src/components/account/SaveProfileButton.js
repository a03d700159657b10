import { useIsUploadingPhoto } from '../../hooks/photos/usePhotoUpload';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';

/** Submits a profile `form`. It waits for a running upload, whose photo would otherwise be lost. */
export default function SaveProfileButton({ form, label }) {
  const isUploading = useIsUploadingPhoto();
  return (
    <>
      <InlineError message={form.formError} />
      <Button
        label={label}
        disabled={isUploading}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
