import { useIsMutating, useMutation } from '@tanstack/react-query';
import { uploadPhoto } from '../../api/photos';
import { useApi } from '../../context/AccountContext';
import { compressPhoto } from '../../services/photos/compressPhoto';
import { createFormFile } from '../../services/photos/formFile';
import { chooseLibraryImage } from '../../services/photos/chooseLibraryImage';
import { usePhotoAccess } from './usePhotoAccess';

const UPLOAD_KEY = ['photoUpload'];

export function useIsUploadingPhoto() {
  return useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
}

/**
 * `choosePhoto()` asks for library access, opens the picker, then compresses and uploads the choice
 * and calls `onUploaded(url)`. `error` is a message to show inline.
 */
export function usePhotoUpload({ onUploaded }) {
  const api = useApi();
  const { isAccessRefused, requestAccess } = usePhotoAccess();

  const upload = useMutation({
    mutationKey: UPLOAD_KEY,
    mutationFn: async (image) => uploadPhoto(api, await createFormFile(await compressPhoto(image))),
    onSuccess: ({ url }) => onUploaded(url),
    meta: { showsErrorInline: true },
  });

  const selection = useMutation({
    mutationFn: async () => ((await requestAccess()) ? chooseLibraryImage() : null),
    onSuccess: (image) => image && upload.mutate(image),
    meta: { showsErrorInline: true },
  });

  function clearError() {
    if (selection.isError) selection.reset();
    if (upload.isError) upload.reset();
  }

  return {
    choosePhoto: () => selection.mutate(),
    isUploading: upload.isPending,
    isAccessRefused,
    error: (selection.error ?? upload.error)?.message,
    clearError,
  };
}
