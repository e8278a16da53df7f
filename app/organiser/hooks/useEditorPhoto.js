import { ApiError } from '@cercavila/functions/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import useSessionUser from '../../auth/hooks/useSessionUser.js';
import useServices from '../../common/hooks/useServices.js';
import { isTransientError } from '../../common/services/createApiClient.js';
import { createLocalPhoto } from '../services/createLocalPhoto.js';
import { getPhotoUploadQuery, isNewPhoto } from '../services/photoUpload.js';
import { getPendingImage, PermissionError, pickImage } from '../services/pickImage.js';
import { getEditorMutationKey } from '../utils/getEditorMutationKey.js';

/** If this call does not arrive, the server deletes the unattached upload after 7 days. */
function removeUpload(photoStore, photoId) {
  photoStore.remove(photoId).catch((error) => {
    if (!isTransientError(error)) console.warn(`Failed to remove photo ${photoId}`, error);
  });
}

function logUnexpectedError(error) {
  if (error instanceof ApiError || error instanceof PermissionError) return;
  console.error('Failed to attach the image', error);
}

function getPhotoUri(fileSystem, photo, uploadedPhoto) {
  if (!photo) return null;
  if (photo.documentPath) return fileSystem.getDocumentUri(photo.documentPath);
  return (uploadedPhoto ?? photo).url;
}

/** Picks, converts and uploads the editor's photo. `step` is `converting`, `uploading` or null. */
export default function useEditorPhoto({ id, userId, routeParams, form, setValues, isClosed }) {
  const services = useServices();
  const { fileSystem, imagePicker, photoStore, unsavedWork } = services;
  const photo = useWatch({ control: form.control, name: 'photo' });
  const isSignedIn = useSessionUser()?.id === userId;
  const upload = useQuery({
    ...getPhotoUploadQuery(services, userId, photo),
    enabled: isSignedIn && isNewPhoto(photo),
  });

  // A submitted photo may be attached, and removing it would take it off the stored activity.
  function isUnattachedUpload(formPhoto) {
    const submittedIds = unsavedWork.getSubmissions(id).map(({ photoId }) => photoId);
    return isNewPhoto(formPhoto) && !submittedIds.includes(formPhoto.id);
  }

  function replacePhoto(nextPhoto) {
    const previousPhoto = form.getValues('photo');
    if (isSignedIn && isUnattachedUpload(previousPhoto)) removeUpload(photoStore, previousPhoto.id);
    setValues({ photo: nextPhoto });
  }

  // The picker counts as converting: it resolves only once it has downloaded a cloud photo.
  const conversion = useMutation({
    mutationKey: getEditorMutationKey(id),
    async mutationFn(getImage) {
      const image = await getImage().finally(() => unsavedWork.setPickerSession(null));
      if (!image) return;
      const localPhoto = await createLocalPhoto(services, image);
      if (isClosed()) await fileSystem.deleteDocument(localPhoto.documentPath);
      else replacePhoto(localPhoto);
    },
    onError: logUnexpectedError,
  });

  function pickPhoto(source) {
    unsavedWork.setPickerSession({ userId, routeParams });
    conversion.mutate(() => pickImage(imagePicker, source));
  }

  function removePhoto() {
    conversion.reset();
    replacePhoto(null);
  }

  const { mutate: convertImage } = conversion;
  useEffect(() => {
    const wasInterrupted = unsavedWork.store.getState().pickerSession?.routeParams.id === id;
    if (wasInterrupted) convertImage(() => getPendingImage(imagePicker));
  }, [convertImage, id, imagePicker, unsavedWork]);

  const uploadStep = upload.isFetching ? 'uploading' : null;
  return {
    uri: getPhotoUri(fileSystem, photo, upload.data),
    step: conversion.isPending ? 'converting' : uploadStep,
    pickError: conversion.error,
    uploadError: isSignedIn && !upload.isFetching ? upload.error : null,
    pickPhoto,
    removePhoto,
    retryUpload() {
      upload.refetch();
    },
  };
}
