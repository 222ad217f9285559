export const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Moves `month` (1-12) by `offset` months, wrapping around the year. */
export const shiftMonth = (month, offset) =>
  ((((month - 1 + offset) % 12) + 12) % 12) + 1;

/** Lists the months of an inclusive range: 11 to 2 gives [11, 12, 1, 2]. */
export const expandMonthRange = (startMonth, endMonth) =>
  Array.from({ length: ((endMonth - startMonth + 12) % 12) + 1 }, (_, index) =>
    shiftMonth(startMonth, index),
  );

/**
 * Groups `months` into inclusive ranges of consecutive months. A range may wrap
 * around the year: [1, 2, 11, 12] gives one range from 11 to 2.
 */
export const getMonthRanges = months => {
  const startMonths = ALL_MONTHS.filter(
    month => months.includes(month) && !months.includes(shiftMonth(month, -1)),
  );
  if (months.length > 0 && startMonths.length === 0) {
    return [{ startMonth: 1, endMonth: 12 }];
  }
  return startMonths.map(startMonth => {
    let endMonth = startMonth;
    while (months.includes(shiftMonth(endMonth, 1))) {
      endMonth = shiftMonth(endMonth, 1);
    }
    return { startMonth, endMonth };
  });
};

export const hasSameMonths = (first, second) =>
  ALL_MONTHS.every(month => first.includes(month) === second.includes(month));
