import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

export default function formatEventDate(isoDate) {
  return format(parseISO(isoDate), 'd MMM yyyy');
}
