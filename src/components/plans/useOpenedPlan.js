import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { getLaterPlansInSeries } from '../../planning/succession';
import {
  selectPacketById,
  selectPlanById,
  selectPlansByPacketId,
} from '../../store';

const selectPlanRows = (state, planId) => {
  const plan = selectPlanById(state, planId);
  return (
    plan && {
      plan,
      packet: selectPacketById(state, plan.packetId),
      packetPlans: selectPlansByPacketId(state, plan.packetId),
    }
  );
};

/**
 * Returns the plan of a sheet. Once the sheet closes or the plan is deleted it
 * keeps the last rows, so the content holds still while the sheet slides away.
 */
export const useOpenedPlan = (planId, isVisible) => {
  const rows = useSelector(
    state => selectPlanRows(state, planId),
    shallowEqual,
  );
  const [shownRows, setShownRows] = useState(rows);
  if (isVisible && rows && !shallowEqual(rows, shownRows)) {
    setShownRows(rows);
  }
  const { plan, packet, packetPlans } = shownRows;
  return {
    plan,
    packet,
    laterPlans: getLaterPlansInSeries(plan, packetPlans),
    isDeleted: !rows,
  };
};
