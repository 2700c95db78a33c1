/** A draft's photo is a stored file. One that was picked for an existing song is temporary. */
export default function getPhotoUri(cover, files) {
  return cover.fileReference
    ? files.resolveFileUri(cover.fileReference)
    : cover.uri;
}
