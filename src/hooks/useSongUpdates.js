import {notifyManager, useQueries, useQueryClient} from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import {useEffect, useEffectEvent, useState} from 'react';
import {creditKeys} from '../api/credits';
import {getSongQueryOptions, useSongListQuery} from '../api/songs';
import {getVersionsInFlight, songKeys, storeProgress} from '../api/songs/cache';
import subscribeToStatusEvents from '../api/songs/subscribeToStatusEvents';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {isInFlight} from '../utils/songVersions';
import useIsOnline from './useIsOnline';

const POLL_INTERVAL_MS = 5000;

// A failed version returns its credit, and a finished song matches a different status filter.
function handleVersionFinished(queryClient) {
  queryClient.invalidateQueries({queryKey: creditKeys.all});
  queryClient.invalidateQueries({
    queryKey: songKeys.lists,
    predicate: ({queryKey}) => Boolean(queryKey.at(-1).status),
  });
}

function useSongIdsInFlight() {
  const queryClient = useQueryClient();
  const [songIds, setSongIds] = useState([]);

  useEffect(() => {
    let previousVersions = {};
    function checkVersions() {
      const versions = getVersionsInFlight(queryClient);
      if (isEqual(versions, previousVersions)) {
        return;
      }
      if (Object.keys(previousVersions).some(id => !(id in versions))) {
        handleVersionFinished(queryClient);
      }
      previousVersions = versions;
      setSongIds([...new Set(Object.values(versions))]);
    }
    checkVersions();
    return queryClient
      .getQueryCache()
      .subscribe(notifyManager.batchCalls(checkVersions));
  }, [queryClient]);

  return songIds;
}

function useStatusEvents(songIds) {
  const queryClient = useQueryClient();
  const {apiUrl} = useServices().config;
  const {token} = useSession().session;
  const shouldConnect = useIsOnline() && songIds.length > 0;

  function refreshSong(songId) {
    queryClient.invalidateQueries({queryKey: songKeys.detail(songId)});
  }
  const handleSubscribed = useEffectEvent(() => songIds.forEach(refreshSong));
  const handleStatus = useEffectEvent(event => {
    if (isInFlight(event)) {
      storeProgress(queryClient, event);
    } else {
      // The event lacks the finished version's duration, URLs and error code.
      refreshSong(event.songId);
    }
  });

  useEffect(() => {
    if (!shouldConnect) {
      return undefined;
    }
    return subscribeToStatusEvents({
      apiUrl,
      token,
      onSubscribed: () => handleSubscribed(),
      onStatus: event => handleStatus(event),
    });
  }, [apiUrl, shouldConnect, token]);
}

/** Follows every version in flight over the WebSocket and by polling, whichever screen is open. */
export default function useSongUpdates() {
  // Loading the library at launch finds the versions in flight and fills the offline cache.
  useSongListQuery();
  const songIds = useSongIdsInFlight();
  useStatusEvents(songIds);
  useQueries({
    queries: songIds.map(songId => ({
      ...getSongQueryOptions(songId),
      refetchInterval: POLL_INTERVAL_MS,
    })),
  });
}
