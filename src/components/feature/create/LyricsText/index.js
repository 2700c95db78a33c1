import {View} from 'react-native';
import Text from '../../../common/Text';
import styles from './style';

const HEADER_PATTERN = /^\[(.+)\]$/;

function LyricsRow({text}) {
  const header = text.match(HEADER_PATTERN)?.[1];
  return header ? (
    <Text role="heading" variant="label" color="accentLight">
      {header}
    </Text>
  ) : (
    <Text variant="cardTitle">{text}</Text>
  );
}

/** Shows lyrics whose sections are separated by blank lines and have headers such as "[Chorus]". */
export default function LyricsText({lyrics}) {
  return (
    <View style={styles.lyrics}>
      {lyrics
        .trim()
        .split(/\n\s*\n/)
        .map((section, sectionIndex) => (
          <View key={sectionIndex} style={styles.section}>
            {section.split('\n').map((row, rowIndex) => (
              <LyricsRow key={rowIndex} text={row.trim()} />
            ))}
          </View>
        ))}
    </View>
  );
}
