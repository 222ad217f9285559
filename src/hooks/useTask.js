import { useRef, useState } from 'react';

const yieldToScreen = () => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Runs long work, one piece at a time. `runTask(name, work)` passes `work` an
 * `onProgress(fraction)` to await, which lets the screen draw. `task` is
 * `{name, fraction}` meanwhile, and null otherwise.
 */
export const useTask = () => {
  const [task, setTask] = useState(null);
  const isRunning = useRef(false);

  const runTask = async (name, work) => {
    if (isRunning.current) {
      return;
    }
    const onProgress = fraction => {
      setTask({ name, fraction });
      return yieldToScreen();
    };
    isRunning.current = true;
    try {
      await onProgress(0);
      await work(onProgress);
    } finally {
      isRunning.current = false;
      setTask(null);
    }
  };

  return { task, runTask };
};
