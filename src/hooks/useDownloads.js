import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import DownloadController from '../stores/controllers/DownloadController';

/** Returns the download commands. State comes from the downloads slice's selectors. */
export default function useDownloads() {
  const {files} = useServices();
  const store = useStore();
  const userId = useSession().session.user.id;
  return useMemo(
    () => new DownloadController({files, store, userId}),
    [files, store, userId],
  );
}
