import { zodResolver } from '@hookform/resolvers/zod';
import * as z from 'zod';
import { zPacketFields } from '../../api/generated';
import { formatTemperatureValue, getTemperatureUnit } from '../../utils/units';
import { KIND_BY_TYPED_FIELD, toPacketFields } from './formValues';

const hasOrderedTemperatures = ({ germTempMinC, germTempMaxC }) =>
  germTempMinC === null ||
  germTempMaxC === null ||
  !(germTempMinC > germTempMaxC);

const formatLimit = (kind, limit, { units, formatLength }) => {
  if (kind === 'length') {
    return formatLength(limit);
  }
  return kind === 'temperature'
    ? `${formatTemperatureValue(limit, units)} ${getTemperatureUnit(units)}`
    : limit;
};

const getIssueMessage = (issue, t, formatters) => {
  const [name] = issue.path;
  const kind = KIND_BY_TYPED_FIELD[name];
  if (issue.code === 'custom') {
    return t('form.error.temperatureOrder');
  }
  if (kind === 'text' && issue.code === 'too_big') {
    return t('form.error.tooLong', { count: issue.maximum });
  }
  if (name === 'name' && !issue.input) {
    return t('form.error.nameRequired');
  }
  if (issue.code === 'too_big') {
    const limit = formatLimit(kind, issue.maximum, formatters);
    return t('form.error.tooLarge', { limit });
  }
  if (issue.code === 'too_small') {
    const limit = formatLimit(kind, issue.minimum, formatters);
    return t('form.error.tooSmall', { limit });
  }
  return t(`form.unreadable.${kind}`);
};

/** Converts the form's values to packet fields and checks them against the API's limits. */
export const createFormResolver = (initialFields, t, formatters) =>
  zodResolver(
    z
      .transform(values => toPacketFields(values, initialFields, formatters))
      .pipe(
        zPacketFields.refine(hasOrderedTemperatures, {
          path: ['germTempMinC'],
          // By default a refinement waits until every other field is valid.
          when: () => true,
        }),
      ),
    { error: issue => getIssueMessage(issue, t, formatters) },
  );
