import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import DateSheet from '../../src/components/feature/create/DateSheet';
import {colors, fonts, radii, spacing} from '../../src/theme';

const INPUT_STYLE = {
  margin: spacing.lg,
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.md,
  background: colors.surfaceSunken,
  color: colors.text,
  font: `20px ${fonts.regular}`,
};

function DateInput({value, onChange}) {
  return (
    <input
      type="date"
      aria-label="Date"
      max="9999-12-31"
      defaultValue={formatISO(value, {representation: 'date'})}
      style={INPUT_STYLE}
      onChange={({target}) => target.value && onChange(parseISO(target.value))}
    />
  );
}

export default function DatePicker(props) {
  return <DateSheet DateInput={DateInput} {...props} />;
}
