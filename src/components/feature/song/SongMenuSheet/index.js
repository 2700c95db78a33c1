import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';
import {hasDetails} from '../../../../hooks/useSong';
import {isReady} from '../../../../utils/songVersions';
import ListRow from '../../../common/ListRow';
import Sheet from '../../../common/Sheet';

/** `actions` comes from useSongActions. */
export default function SongMenuSheet({song, version, actions, ...sheetProps}) {
  return (
    <Sheet title="Song options" {...sheetProps}>
      <View>
        <ListRow
          Icon={RefreshCw}
          title="New version"
          subtitle="Uses 1 credit"
          isDisabled={!hasDetails(song)}
          onPress={actions.confirmNewVersion}
        />
        <ListRow
          Icon={Pencil}
          title="Edit title and cover"
          onPress={actions.editSong}
        />
        <ListRow
          Icon={CopyPlus}
          title="Edit as new song"
          subtitle="Change the story or the sound"
          isDisabled={!hasDetails(song)}
          onPress={actions.editAsNewSong}
        />
        {isReady(version) && (
          <ListRow
            Icon={Flag}
            title="Report a problem"
            onPress={() => actions.openSheet('report')}
          />
        )}
        <ListRow
          Icon={Trash}
          title="Delete"
          isDestructive
          onPress={() => actions.openSheet('delete')}
        />
      </View>
    </Sheet>
  );
}
