import {useNavigation} from '@react-navigation/native';
import Disc from 'lucide-react-native/icons/disc-3';
import SearchX from 'lucide-react-native/icons/search-x';
import {DOWNLOADED_FILTER} from '../../../../hooks/useLibrarySongs';
import ROUTES from '../../../../navigator/routes';
import StateMessage from '../../../common/StateMessage';

const FILTER_MESSAGES = {
  ready: 'None of your songs is ready yet.',
  in_progress: 'Nothing is being made right now.',
  failed: 'None of your songs has failed.',
  [DOWNLOADED_FILTER]: 'Download a song to play it without a connection.',
};

/** Explains an empty list: no match for `search` or `filter`, or no songs at all. */
export default function EmptyLibrary({search, filter, onClearFilters}) {
  const navigation = useNavigation();
  if (search || filter) {
    return (
      <StateMessage
        Icon={SearchX}
        title="No songs found"
        message={
          search ? `No title matches “${search}”.` : FILTER_MESSAGES[filter]
        }
        action={{
          title: 'Show all songs',
          variant: 'secondary',
          onPress: onClearFilters,
        }}
      />
    );
  }
  return (
    <StateMessage
      Icon={Disc}
      title="No songs yet"
      message="Turn a name and a few memories into a song, and it will be kept here."
      action={{
        title: 'Make a song',
        onPress: () => navigation.navigate(ROUTES.create),
      }}
    />
  );
}
