import {onlineManager} from '@tanstack/react-query';
import {getDownloadRequest} from '../../api/sharing';
import {fetchSong, fetchTimings} from '../../api/songs';
import {summarizeSong} from '../../api/songs/cache';
import {
  getDownloadDirectory,
  getDownloadReferences,
} from '../../utils/fileReferences';
import {
  downloadCompleted,
  downloadProgressed,
  downloadRemoved,
  getTrackKey,
  selectDownload,
} from '../slices/downloads';

// By directory. They are not per instance, because a download outlives the screen that started it.
const abortControllers = new Map();

function hasCurrentTags(download, song) {
  return (
    download.song.title === song.title && download.song.coverId === song.coverId
  );
}

/** Saves tracks for offline use. Completed downloads and progress are in the downloads slice. */
export default class DownloadController {
  constructor({files, store, userId}) {
    this.files = files;
    this.store = store;
    this.userId = userId;
  }

  /** Records the download only once every file is in place. Rejects on failure, not on removal. */
  async downloadTrack(track) {
    const directory = this.getDirectory(track);
    const abortController = new AbortController();
    const {signal} = abortController;
    abortControllers.set(directory, abortController);
    this.store.dispatch(downloadProgressed({track, fraction: 0}));
    try {
      const parts = await this.fetchParts(track, signal);
      const download = await this.saveParts(track, parts);
      if (signal.aborted) {
        await this.files.deleteDirectory(directory);
      } else {
        this.store.dispatch(downloadCompleted(download));
      }
    } catch (error) {
      if (!signal.aborted) {
        await this.removeDownload(track);
        throw error;
      }
    }
  }

  /** Cancels a running download or deletes a completed one. */
  async removeDownload(track) {
    const directory = this.getDirectory(track);
    abortControllers.get(directory)?.abort();
    abortControllers.delete(directory);
    this.store.dispatch(downloadRemoved(track));
    await this.files.deleteDirectory(directory);
  }

  cancelRunningDownloads() {
    const {running} = this.store.getState().downloads;
    Object.values(running).forEach(({track}) => this.removeDownload(track));
  }

  removeSongDownloads(songId) {
    const {completed, running} = this.store.getState().downloads;
    return Promise.all(
      Object.values({...completed, ...running})
        .filter(({track}) => track.songId === songId)
        .map(({track}) => this.removeDownload(track)),
    );
  }

  /** Resolves to the URI of an m4a for other apps. Online, it has the song's current tags. */
  async exportTrack(song, track) {
    const download = selectDownload(this.store.getState(), track);
    const isUsable =
      download && (hasCurrentTags(download, song) || !onlineManager.isOnline());
    if (isUsable) {
      const {audio} = getDownloadReferences(download);
      const uri = this.files.resolveFileUri(audio);
      return this.files.exportFile(uri, download.fileName);
    }
    const audio = await this.files.downloadFile(getDownloadRequest(track));
    return this.files.exportFile(audio.uri, audio.fileName);
  }

  getDirectory(track) {
    return getDownloadDirectory(this.userId, getTrackKey(track));
  }

  async fetchParts(track, signal) {
    const onProgress = fraction => {
      if (!signal.aborted) {
        this.store.dispatch(downloadProgressed({track, fraction}));
      }
    };
    const [song, timings] = await Promise.all([
      fetchSong(track.songId, signal),
      fetchTimings(track.songId, track.versionNumber, signal),
    ]);
    const [audio, cover] = await Promise.all([
      this.files.downloadFile({
        ...getDownloadRequest(track),
        signal,
        onProgress,
      }),
      this.files.downloadFile({url: song.coverUrl, signal}),
    ]);
    return {song, timings, audio, cover};
  }

  async saveParts(track, {song, timings, audio, cover}) {
    const download = {
      track,
      song: summarizeSong(song),
      directory: this.getDirectory(track),
      fileName: audio.fileName,
    };
    const references = getDownloadReferences(download);
    // Removes what an attempt left behind if the app was killed during these steps.
    await this.files.deleteDirectory(download.directory);
    await this.files.moveFile(audio.uri, references.audio);
    await this.files.moveFile(cover.uri, references.cover);
    await this.files.writeJson(references.details, {song, timings});
    return download;
  }
}
