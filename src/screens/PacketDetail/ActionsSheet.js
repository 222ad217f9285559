import { useRef } from 'react';
import MenuRow from '../../components/MenuRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import SheetScrollView from '../../components/SheetScrollView';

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
