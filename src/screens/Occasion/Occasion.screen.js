import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useCatalogQuery} from '../../api/catalog';
import BrandHeader from '../../components/common/BrandHeader';
import Grid from '../../components/common/Grid';
import Notice from '../../components/common/Notice';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import Text from '../../components/common/Text';
import DraftRow from '../../components/feature/create/DraftRow';
import OccasionTile from '../../components/feature/create/OccasionTile';
import useIsNarrowLayout from '../../hooks/useIsNarrowLayout';
import useIsOnline from '../../hooks/useIsOnline';
import useStartDraft from '../../hooks/useStartDraft';
import {spacing} from '../../theme';
import {createEmptyDraft} from '../../utils/draft/model';
import styles from './Occasion.style';

const MIN_TWO_COLUMN_WIDTH = 320;
const SKELETON_HEIGHTS = Array(6).fill(168);

function OccasionPicker({occasions}) {
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowLayout(MIN_TWO_COLUMN_WIDTH);
  const {openNewDraft, confirmationSheet} = useStartDraft();
  return (
    <>
      {!isOnline && (
        <Notice
          tone="offline"
          message="You're offline. Start a song now, and create it once you're connected."
        />
      )}
      <DraftRow />
      <Grid columnCount={isNarrow ? 1 : 2} gap={spacing.md} style={styles.grid}>
        {occasions.map(occasion => (
          <OccasionTile
            key={occasion.id}
            occasion={occasion}
            onPress={() => openNewDraft(createEmptyDraft(occasion))}
          />
        ))}
      </Grid>
      {confirmationSheet}
    </>
  );
}

export default function OccasionScreen() {
  const catalogQuery = useCatalogQuery();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen header={<BrandHeader />} scrollRef={scrollRef}>
      <Text role="heading" variant="title">
        What's the occasion?
      </Text>
      {catalogQuery.data ? (
        <OccasionPicker occasions={catalogQuery.data.occasions} />
      ) : (
        <QueryFallback query={catalogQuery}>
          <Skeleton
            heights={SKELETON_HEIGHTS}
            style={styles.skeleton}
            blockStyle={styles.skeletonTile}
          />
        </QueryFallback>
      )}
    </Screen>
  );
}
