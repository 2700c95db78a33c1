import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';

const NO_BREAK_SPACE = '\u00A0';

export default function formatDay(date) {
  const text = format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
  return text.replace(/ /g, NO_BREAK_SPACE);
}
