import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import useIsNarrowLayout from '../../../../hooks/useIsNarrowLayout';
import {spacing} from '../../../../theme';
import Chip from '../../../common/Chip';
import styles from './style';

// Past either limit, the tabs that are not selected show only their number.
const MAX_FULL_TITLES = 2;
const MIN_FULL_TITLES_WIDTH = 340;

export default function VersionTabs({versions, selectedNumber, onSelect}) {
  const scrollRef = useRef(null);
  const [tabOffsets, setTabOffsets] = useState({});
  const selectedOffset = tabOffsets[selectedNumber];
  const isNarrow = useIsNarrowLayout(MIN_FULL_TITLES_WIDTH);
  const isCompact = isNarrow || versions.length > MAX_FULL_TITLES;

  useEffect(() => {
    if (selectedOffset !== undefined) {
      // The margin leaves part of the previous tab visible.
      const x = Math.max(0, selectedOffset - spacing.xxl);
      scrollRef.current.scrollTo({x, animated: false});
    }
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}>
      <View role="tablist" aria-label="Versions" style={styles.tabs}>
        {versions.map(({number}) => (
          <Chip
            key={number}
            role="tab"
            label={`Version ${number}`}
            title={
              isCompact && number !== selectedNumber
                ? `${number}`
                : `Version ${number}`
            }
            hitSlop={spacing.xs / 2}
            isSelected={number === selectedNumber}
            onLayout={({nativeEvent: {layout}}) =>
              setTabOffsets(offsets => ({...offsets, [number]: layout.x}))
            }
            onPress={() => onSelect(number)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
