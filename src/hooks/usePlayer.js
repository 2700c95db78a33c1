import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {showToast} from '../components/common/Toaster';
import {useServices} from '../context/ServicesContext';
import PlayerController from '../stores/controllers/PlayerController';

function showError(message) {
  showToast(message, 'error');
}

/** Returns the player's commands. It never causes a render; state comes from the slice's selectors. */
export default function usePlayer() {
  const {audio, files} = useServices();
  const queryClient = useQueryClient();
  const store = useStore();
  return useMemo(
    () => new PlayerController({audio, files, queryClient, store, showError}),
    [audio, files, queryClient, store],
  );
}
