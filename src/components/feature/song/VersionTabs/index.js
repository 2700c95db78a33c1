import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {spacing} from '../../../../theme';
import Chip from '../../../common/Chip';
import styles from './style';

export default function VersionTabs({versions, selectedNumber, onSelect}) {
  const scrollRef = useRef(null);
  const [tabOffsets, setTabOffsets] = useState({});
  const selectedOffset = tabOffsets[selectedNumber];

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
            title={`Version ${number}`}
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
