import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useRef} from 'react';
import {getCoverUploadOptions} from '../../../api/covers';
import {useServices} from '../../../context/ServicesContext';
import useIsOnline from '../../../hooks/useIsOnline';
import CoverCanvas, {COVER_SIDE_PIXELS} from './CoverCanvas';
import getPhotoUri from './getPhotoUri';

function getPhotoUploadOptions(cover, {files, photos}) {
  return getCoverUploadOptions(cover, () =>
    photos.createFilePart(getPhotoUri(cover, files)),
  );
}

/** Uploads `cover` as soon as it is a photo, so that a refusal appears while it is being chosen. */
export function usePhotoUploadQuery(cover) {
  const services = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    ...getPhotoUploadOptions(cover, services),
    enabled: cover?.type === 'photo' && isOnline,
    refetchOnWindowFocus: false,
    retryOnMount: false,
  });
}

/**
 * `sendWithCover(sendRequest, knownCoverId?)` uploads `cover` if necessary and resolves to the result
 * of `sendRequest(coverId)`. The caller renders `canvas` before its Screen.
 */
export default function useCoverUpload({cover, occasionId, title}) {
  const services = useServices();
  const queryClient = useQueryClient();
  const canvasRef = useRef(null);
  const artwork =
    cover?.type === 'design'
      ? {
          occasionId,
          title,
          templateId: cover.templateId,
          paletteId: cover.paletteId,
        }
      : null;

  async function captureCanvas() {
    const {photos} = services;
    return photos.createFilePart(
      await photos.captureView(canvasRef, COVER_SIDE_PIXELS),
    );
  }

  async function uploadCover(overrides) {
    const options = artwork
      ? getCoverUploadOptions(artwork, captureCanvas)
      : getPhotoUploadOptions(cover, services);
    return (await queryClient.query({...options, ...overrides})).id;
  }

  async function sendWithCover(sendRequest, knownCoverId) {
    if (!cover || cover.type === 'uploaded') {
      return sendRequest(cover?.coverId ?? null);
    }
    try {
      return await sendRequest(knownCoverId ?? (await uploadCover()));
    } catch (error) {
      if (error.code !== 'cover_not_found') {
        throw error;
      }
      // The server has purged the unused upload.
      return sendRequest(await uploadCover({staleTime: 0}));
    }
  }

  return {
    sendWithCover,
    canvas: artwork && <CoverCanvas ref={canvasRef} {...artwork} />,
  };
}
