import {
  createPacket,
  createPlans,
  deletePackets,
  deletePlans,
  updatePacket,
  updatePlans,
  updateSettings,
} from '../../../src/store';
import { SETTINGS_ID } from '../../../src/store/rowTypes';
import { addDays } from '../../../src/utils/dates';
import { ALL_MONTHS } from '../../../src/utils/months';

const PHOTO_URI = 'file:///cache/photo.jpg';

const toMonths = serial =>
  ALL_MONTHS.filter(month => Math.floor(serial / 2 ** (month - 1)) % 2 === 1);

const toClockTime = serial =>
  new Date((600 + serial) * 60000).toISOString().slice(11, 16);

// Each serial number gives a value that no other edit has, so a final value
// identifies the edit that wrote it.
const CHANGES_BY_EDIT_NAME = {
  notes: serial => ({ notes: `Notes ${serial}` }),
  variety: serial => ({ variety: `Variety ${serial}` }),
  minimum: serial => ({ germTempMinC: (serial - 200) / 10 }),
  maximum: serial => ({ germTempMaxC: (600 - serial) / 10 }),
  indoor: serial => ({ sowIndoorMonths: toMonths(serial) }),
  outdoor: serial => ({ sowOutdoorMonths: toMonths(serial) }),
  note: serial => ({ note: `Note ${serial}` }),
  date: serial => ({ date: addDays('2027-01-01', serial) }),
  reminderTime: serial => ({ reminderTime: toClockTime(serial) }),
  lastFrostDate: serial => ({
    lastFrostDate: addDays('2027-01-01', serial).slice(5),
  }),
};

const UPDATE_BY_TYPE = {
  packet: updatePacket,
  plan: (id, changes) => updatePlans([{ id, changes }]),
  settings: (_id, changes) => updateSettings(changes),
};

const DELETE_BY_TYPE = { packet: deletePackets, plan: deletePlans };

const pickRowId = (history, rows, type, rowIndex) => {
  if (type === 'settings') {
    return SETTINGS_ID;
  }
  const ids = history.listIds(type).filter(id => rows[type][id]);
  return ids[rowIndex % ids.length];
};

/** Returns the Redux action for a generated `action`, or null without a target. */
const buildAction = (history, rows, action) => {
  const { kind, type = 'packet', rowIndex, hasPhoto } = action;
  const front = hasPhoto ? PHOTO_URI : null;
  if (kind === 'createPacket') {
    return createPacket({ name: 'Pea' }, { front });
  }
  const id = pickRowId(history, rows, type, rowIndex);
  if (id === undefined) {
    return null;
  }
  switch (kind) {
    case 'createPlan':
      return createPlans([{ packetId: id, date: '2027-01-01' }]);
    case 'setPhoto':
      return updatePacket(id, {}, { front });
    case 'delete':
      return DELETE_BY_TYPE[type]([id]);
    default: {
      const changes = CHANGES_BY_EDIT_NAME[action.editName](
        history.takeSerial(),
      );
      return UPDATE_BY_TYPE[type](id, changes);
    }
  }
};

export const getRows = ({ store }) => {
  const { packet, plan, settings } = store.getState().account;
  return { packet: packet.row, plan: plan.row, settings: settings.row };
};

/** Performs `action` on `device` and records in `history` what it changed. */
export const performUserAction = async (history, device, action) => {
  const { app, process } = device;
  const rowsBefore = getRows(app);
  const reduxAction = buildAction(history, rowsBefore, action);
  if (!reduxAction) {
    return;
  }
  const save = async () => {
    await app.dispatch(reduxAction);
    await app.store.flush();
  };
  const isSaved = await process.finishes(save());
  const now = app.services.clock.now();
  history.record({ device, rowsBefore, rowsAfter: getRows(app), now, isSaved });
};
