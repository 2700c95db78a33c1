import {
  getAccountDirectory,
  getDraftDirectory,
} from '../../../src/utils/fileReferences';

/** Keeps files in `contents`, a map from each reference to its JSON value or source URI. */
export default function createFiles() {
  const contents = new Map();

  async function deleteDirectory(directory) {
    [...contents.keys()]
      .filter(reference => reference.startsWith(`${directory}/`))
      .forEach(reference => contents.delete(reference));
  }

  return {
    contents,
    downloadFile: jest.fn(async () => ({
      uri: 'file:///cache/download',
      fileName: 'Maya at Thirty.m4a',
    })),
    moveFile: jest.fn(async (uri, reference) => contents.set(reference, uri)),
    exportFile: jest.fn(async (uri, fileName) => `file:///cache/${fileName}`),
    keepDraftFile: jest.fn(async (userId, uri) => {
      const reference = `${getDraftDirectory(userId)}/${uri.split('/').at(-1)}`;
      contents.set(reference, uri);
      return reference;
    }),
    writeJson: jest.fn(async (reference, value) =>
      contents.set(reference, value),
    ),
    readJson: jest.fn(async reference => contents.get(reference)),
    resolveFileUri: jest.fn(reference => `file:///documents/${reference}`),
    deleteDirectory: jest.fn(deleteDirectory),
    deleteAccountFiles: jest.fn(userId =>
      deleteDirectory(getAccountDirectory(userId)),
    ),
  };
}
