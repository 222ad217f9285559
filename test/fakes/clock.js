/** Follows `Date.now()` until a test calls `setNow` or `advance`. */
export const createFakeClock = () => {
  let fixedTime = null;
  const now = () => fixedTime ?? Date.now();

  return {
    now,
    /** `time` is a Date, epoch milliseconds or an ISO string. */
    setNow: time => {
      fixedTime = new Date(time).getTime();
    },
    advance: durationMs => {
      fixedTime = now() + durationMs;
    },
  };
};
