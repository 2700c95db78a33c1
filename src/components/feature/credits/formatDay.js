import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';

export default function formatDay(date) {
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}
