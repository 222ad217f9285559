import { useRef } from 'react';
import MenuRow from './MenuRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';
import SheetScrollView from './SheetScrollView';

/** A menu of MenuRow props. The chosen `onPress` runs after the sheet has hidden. */
const ActionsSheet = ({ title, actions, isVisible, onClose }) => {
  const chosenAction = useRef(null);

  const chooseAction = action => {
    chosenAction.current = action;
    onClose();
  };

  const handleHidden = () => {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <SheetScrollView>
        <RowGroup>
          {actions.map(action => (
            <MenuRow
              key={action.icon}
              {...action}
              onPress={() => chooseAction(action)}
            />
          ))}
        </RowGroup>
      </SheetScrollView>
    </Sheet>
  );
};

export default ActionsSheet;
