import {useCatalogQuery} from '../../api/catalog';
import {useSongQuery} from '../../api/songs';
import Header from '../../components/common/Header';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import SongForm from './SongForm';

export default function EditSongScreen({route}) {
  const songQuery = useSongQuery(route.params.songId);
  const catalogQuery = useCatalogQuery();

  if (songQuery.data && catalogQuery.data) {
    return <SongForm song={songQuery.data} limits={catalogQuery.data.limits} />;
  }
  return (
    <Screen header={<Header title="Edit song" />}>
      <QueryFallback query={songQuery.data ? catalogQuery : songQuery}>
        <Skeleton heights={[320, 60, 72]} />
      </QueryFallback>
    </Screen>
  );
}
