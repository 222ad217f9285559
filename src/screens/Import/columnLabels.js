import { getColumnLetter } from '../../spreadsheet';
import { EMPTY_PACKET_FIELDS } from '../../utils/packets';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

export const getFieldLabel = (t, field) =>
  field in EMPTY_PACKET_FIELDS && field !== 'frostWindows'
    ? t(`common.field.${field}`)
    : t(`spreadsheet.field.${field}`);

/** Names a group of columns: its header, or its first and last month. */
export const getGroupLabel = (t, formatMonth, group) => {
  const [first, last] = [group[0], group.at(-1)];
  if (first !== last) {
    return `${formatMonth(first.month)} – ${formatMonth(last.month)}`;
  }
  return (
    first.header ||
    t('spreadsheet.unnamedColumn', { letter: getColumnLetter(first.index) })
  );
};

export const listSamples = group =>
  [...new Set(group.flatMap(column => column.samples))]
    .slice(0, SAMPLE_COUNT)
    .map(sample => sample.slice(0, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' '));
