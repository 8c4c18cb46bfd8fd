import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTO_COUNT } from '../../constants/journal';
import { useToast } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { AppError } from '../../domain/AppError';
import { getErrorMessage } from '../../localization/getErrorMessage';

const isAccessDenied = error => error?.code === 'photoAccessDenied';

/** Adds photos to `draft` from a source, 'library' or 'camera'. */
export function useDraftPhotos(draft) {
  const { t } = useTranslation();
  const { journal, platform } = useServices();
  const showToast = useToast();
  const undoToastRef = useRef(null);
  const getPhotos = () => draft.getState().fields.photos;
  const getFreeCount = () => MAX_PHOTO_COUNT - getPhotos().length;

  async function pickPhotos(source) {
    const { camera, imagePicker } = platform;
    if (source === 'library') {
      return imagePicker.pickFromLibrary({ selectionLimit: getFreeCount() });
    }
    // The picker itself neither requests nor reports the camera permission.
    if (!(await camera.requestPermission())) {
      throw new AppError('photoAccessDenied', 'camera permission is denied');
    }
    return imagePicker.takePhoto();
  }

  async function addPhotos(source) {
    const { photos, skippedCount } = await pickPhotos(source);
    const acceptedPhotos = photos.slice(0, getFreeCount());
    for (const { path, width, height } of acceptedPhotos) {
      const photo = await journal.importPhoto({ uri: path, width, height });
      draft.setFields({ photos: [...getPhotos(), photo] });
    }
    await draft.flush();

    const excessCount = photos.length - acceptedPhotos.length;
    if (excessCount > 0) {
      const options = { count: excessCount, maxCount: MAX_PHOTO_COUNT };
      showToast({ message: t('editor.photos.overLimit', options) });
    } else if (skippedCount > 0) {
      const options = { count: skippedCount };
      showToast({ message: t('editor.photos.unreadable', options) });
    }
  }

  const addition = useMutation({
    mutationFn: addPhotos,
    meta: { showsOwnError: true },
    onError(error) {
      if (!isAccessDenied(error)) {
        showToast({ message: getErrorMessage(error) });
      }
    },
  });

  // Undo edits this draft, so its toast must not outlive the editor.
  useEffect(
    () => () =>
      showToast(toast => (toast === undoToastRef.current ? null : toast)),
    [showToast],
  );

  function removePhoto(photo) {
    const index = getPhotos().indexOf(photo);
    draft.setFields({ photos: getPhotos().filter(other => other !== photo) });
    undoToastRef.current = {
      message: t('editor.photos.removed'),
      actionLabel: t('common.undo'),
      async onAction() {
        const photos = getPhotos();
        if (getFreeCount() === 0) {
          throw new AppError('tooManyPhotos', 'photos has no free position');
        }
        draft.setFields({
          photos: [...photos.slice(0, index), photo, ...photos.slice(index)],
        });
        await draft.flush();
      },
    };
    showToast(undoToastRef.current);
  }

  return {
    addPhotos: addition.mutate,
    removePhoto,
    isAdding: addition.isPending,
    deniedSource: isAccessDenied(addition.error) ? addition.variables : null,
    dismissDenial: addition.reset,
  };
}
