/** Gives `6–8 weeks before the last frost`. */
export const describeFrostWindow = (t, frostWindow) => {
  const { frostDateType, startWeekOffset, endWeekOffset } = frostWindow;
  const frost = t(`common.frostEvent.${frostDateType}`);
  const [nearest, farthest] = [startWeekOffset, endWeekOffset]
    .map(Math.abs)
    .sort((first, second) => first - second);
  if (farthest === 0 || (startWeekOffset < 0 && endWeekOffset > 0)) {
    return t('common.frostWindow.around', { frost });
  }
  const values = {
    frost,
    count: farthest,
    weeks: nearest === farthest ? farthest : `${nearest}–${farthest}`,
  };
  return startWeekOffset < 0
    ? t('common.frostWindow.before', values)
    : t('common.frostWindow.after', values);
};
