import { useCallback, useState } from 'react';

/**
 * Returns the month or year that a screen shows, and the function that chooses
 * it. A choice of null, or one made before `currentPeriod` changed, shows
 * `currentPeriod`.
 */
export const useChosenPeriod = currentPeriod => {
  const [choice, setChoice] = useState(null);
  const choosePeriod = useCallback(
    period => setChoice(period && { period, chosenIn: currentPeriod }),
    [currentPeriod],
  );
  const isChoiceValid = choice?.chosenIn === currentPeriod;
  return [isChoiceValid ? choice.period : currentPeriod, choosePeriod];
};
