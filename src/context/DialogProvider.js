import { createContext, useCallback, useContext, useState } from 'react';
import Dialog from '../components/Dialog';

const DialogContext = createContext(null);

export const DialogProvider = ({ children }) => {
  // `answer` is null while the dialog waits for the grower.
  const [request, setRequest] = useState(null);

  const confirm = useCallback(
    promptProps =>
      new Promise(resolve =>
        setRequest({ promptProps, resolve, answer: null }),
      ),
    [],
  );

  // Resolving after the dialog has gone lets the caller open another modal.
  const handleHidden = () => {
    setRequest(null);
    request.resolve(request.answer);
  };

  return (
    <DialogContext value={confirm}>
      {children}
      {request && (
        <Dialog
          isVisible={request.answer === null}
          promptProps={request.promptProps}
          onAnswer={answer => setRequest({ ...request, answer })}
          onHidden={handleHidden}
        />
      )}
    </DialogContext>
  );
};

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`,
 * which resolves to whether the grower confirmed.
 */
export const useConfirm = () => useContext(DialogContext);
