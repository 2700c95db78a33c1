import {useSelector} from 'react-redux';
import {useCatalogQuery} from '../../../../api/catalog';
import {selectDraft, selectDraftId} from '../../../../stores/slices/draft';
import Header from '../../../common/Header';
import QueryFallback from '../../../common/QueryFallback';
import Screen from '../../../common/Screen';
import Skeleton from '../../../common/Skeleton';

/** Renders `Content` with `{catalog, occasion}` while there is both a catalog and a draft. */
export default function DraftGate({Content}) {
  const catalogQuery = useCatalogQuery();
  const draftId = useSelector(selectDraftId);
  const occasionId = useSelector(state => selectDraft(state)?.occasion);
  const catalog = catalogQuery.data;
  const occasion = catalog?.occasions.find(({id}) => id === occasionId);

  if (occasion) {
    return <Content key={draftId} catalog={catalog} occasion={occasion} />;
  }
  return (
    <Screen header={<Header title="New song" />}>
      <QueryFallback query={catalogQuery}>
        <Skeleton heights={[40, 72, 72, 112, 112]} />
      </QueryFallback>
    </Screen>
  );
}
