import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../context/ServicesContext';

export function usePostcards() {
  const { postcards } = useServices();
  return useQuery({
    queryKey: ['postcards'],
    queryFn: postcards.listPostcards,
  });
}

export function useDeletePostcard() {
  const { postcards } = useServices();
  return useMutation({ mutationFn: id => postcards.deletePostcard(id) });
}

/**
 * A mutation that sends the postcard from `getPostcard()` to a destination:
 * 'photoLibrary', 'share', or 'letter', which only resolves to it.
 */
export function usePostcardDelivery(getPostcard, onDelivered) {
  const { postcards } = useServices();
  return useMutation({
    async mutationFn(destination) {
      const postcard = await getPostcard();
      if (destination === 'photoLibrary') {
        await postcards.saveToPhotoLibrary(postcard);
      } else if (destination === 'share') {
        await postcards.sharePostcard(postcard);
      }
      return postcard;
    },
    onSuccess: onDelivered,
    meta: { showsOwnError: true },
  });
}

/**
 * Captures `viewRef` once for each `design`, so saving and then sharing keeps
 * one postcard.
 */
export function usePostcardCapture(design) {
  const { postcards } = useServices();
  const viewRef = useRef(null);
  const lastCaptureRef = useRef(null);
  const designKey = JSON.stringify(design);
  const isCaptured = () => lastCaptureRef.current?.designKey === designKey;

  async function capturePostcard() {
    // The last capture may have been deleted from the list since.
    const keptPostcard =
      isCaptured() && (await postcards.getPostcard(lastCaptureRef.current.id));
    const postcard =
      keptPostcard ||
      (await postcards.createPostcard({
        view: viewRef.current,
        caption: design.caption,
      }));
    lastCaptureRef.current = { id: postcard.id, designKey };
    return postcard;
  }

  return { viewRef, isCaptured, capturePostcard };
}
