import {useDraftCheckQuery} from '../../api/previews';
import useDebouncedValue from '../../hooks/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 600;

/** Returns the `names` in the song, and the `error` with which the server would refuse `request`. */
export default function useDraftCheck(request) {
  const checkedRequest = useDebouncedValue(request, DEBOUNCE_DELAY_MS);
  const {data, error} = useDraftCheckQuery(checkedRequest);
  return {
    names: data?.names ?? [],
    error: checkedRequest === request ? error : null,
  };
}
