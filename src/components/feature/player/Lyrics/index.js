import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {selectIsCurrentVersion} from '../../../../stores/slices/player';
import {buildLyricRows, findActiveRowIndex} from '../../../../utils/lyricRows';
import Gradient from '../../../common/Gradient';
import LyricRow from '../LyricRow';
import styles from './style';

// Automatic scrolling waits this long after the user has scrolled.
const SCROLL_SUSPENSION_MS = 3000;
// The distance from the top of the view to the active row.
const ACTIVE_ROW_OFFSETS = {compact: 48, expanded: 112};

function useActiveRowScroll(activeIndex, topOffset) {
  const scrollRef = useRef(null);
  const rowOffsets = useRef([]);
  const suspendedUntil = useRef(0);
  const isMotionReduced = useReducedMotion();

  function scrollToActiveRow(animated) {
    if (Date.now() >= suspendedUntil.current) {
      const rowOffset = rowOffsets.current[activeIndex] ?? 0;
      const y = Math.max(0, rowOffset - topOffset);
      scrollRef.current?.scrollTo({y, animated});
    }
  }

  function handleRowLayout(rowIndex, {nativeEvent}) {
    rowOffsets.current[rowIndex] = nativeEvent.layout.y;
    if (rowIndex === activeIndex) {
      scrollToActiveRow(false);
    }
  }

  const handleRowChange = useEffectEvent(() =>
    scrollToActiveRow(!isMotionReduced),
  );
  useEffect(() => {
    handleRowChange();
  }, [activeIndex]);

  const scrollProps = {
    ref: scrollRef,
    onScrollBeginDrag: () => {
      suspendedUntil.current = Infinity;
    },
    onScrollEndDrag: () => {
      suspendedUntil.current = Date.now() + SCROLL_SUSPENSION_MS;
    },
  };
  return {scrollProps, handleRowLayout};
}

function EdgeFade({color, isTop}) {
  const stops = [color, `${color}00`];
  return (
    <Gradient
      colors={isTop ? stops : stops.reverse()}
      direction="vertical"
      style={isTop ? styles.topFade : styles.bottomFade}
    />
  );
}

/**
 * Lyrics that follow playback. This renders once a line; only the active row renders for each word.
 * The compact form scrolls only by itself, because it sits inside the screen's scroll view.
 */
export default function Lyrics({track, lines, palette, isExpanded}) {
  const rows = useMemo(() => buildLyricRows(lines), [lines]);
  const activeIndex = useSelector(state =>
    selectIsCurrentVersion(state, track)
      ? findActiveRowIndex(rows, state.player.positionSec)
      : null,
  );
  const layout = isExpanded ? 'expanded' : 'compact';
  const {scrollProps, handleRowLayout} = useActiveRowScroll(
    activeIndex,
    ACTIVE_ROW_OFFSETS[layout],
  );

  return (
    <View style={styles.container}>
      <ScrollView
        {...scrollProps}
        testID="lyrics"
        scrollEnabled={isExpanded}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles[layout]}>
        {rows.map((row, index) => (
          <View key={index} onLayout={event => handleRowLayout(index, event)}>
            <LyricRow
              row={row}
              track={track}
              color={palette.highlight}
              isLarge={isExpanded}
              isActive={index === activeIndex}
              isDimmed={activeIndex !== null && index !== activeIndex}
            />
          </View>
        ))}
      </ScrollView>
      <EdgeFade isTop color={isExpanded ? palette.glow : palette.ground} />
      <EdgeFade color={palette.ground} />
    </View>
  );
}
