import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectPacketById, selectPlanById } from '../../store';
import PlanCard from './PlanCard';

/**
 * A card that opens a plan or marks it done. Its title is the plan's date or,
 * with `showsPacket`, its packet.
 */
const PlanRow = ({ planId, showsPacket = false }) => {
  const plan = useSelector(state => selectPlanById(state, planId));
  const packet = useSelector(state => selectPacketById(state, plan?.packetId));
  // A recycled list cell can outlive its plan.
  return plan ? (
    <PlanCard plan={plan} packet={packet} showsPacket={showsPacket} />
  ) : null;
};

export default memo(PlanRow);
