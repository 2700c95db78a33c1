import useIsNarrowLayout from '../../../../hooks/useIsNarrowLayout';
import {
  colors,
  gradients,
  maxFontScales,
  sizes,
  spacing,
} from '../../../../theme';
import {genreThemes} from '../../../../theme/genres';
import Gradient from '../../../common/Gradient';
import Grid from '../../../common/Grid';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import SelectionMark from '../SelectionMark';
import styles from './style';

const MIN_FOUR_COLUMN_WIDTH = 360;

function GenreTile({genre, isSelected, onPress}) {
  const {Icon, gradient} = genreThemes[genre.id];
  const color = isSelected ? 'textOnAccent' : 'text';
  return (
    <Touchable
      role="radio"
      label={genre.label}
      aria-checked={isSelected}
      style={styles.tile}
      onPress={onPress}>
      <Gradient colors={isSelected ? gradients.accent : gradient} />
      <Icon color={colors[color]} size={sizes.iconLarge} strokeWidth={1.75} />
      <Text
        variant="label"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.label}>
        {genre.label}
      </Text>
      {isSelected && <SelectionMark />}
    </Touchable>
  );
}

export default function GenreGrid({label, options, value, onChange}) {
  const isNarrow = useIsNarrowLayout(MIN_FOUR_COLUMN_WIDTH);
  return (
    <Grid
      role="radiogroup"
      aria-label={label}
      columnCount={isNarrow ? 3 : 4}
      gap={spacing.sm}>
      {options.map(genre => (
        <GenreTile
          key={genre.id}
          genre={genre}
          isSelected={genre.id === value}
          onPress={() => onChange(genre.id)}
        />
      ))}
    </Grid>
  );
}
