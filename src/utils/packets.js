import { foldText } from './text';

export const PACKET_TYPES = ['vegetable', 'herb', 'flower', 'other'];

export const SOWING_METHODS = ['indoor', 'outdoor'];

export const LENGTH_FIELDS = ['depthMm', 'plantSpacingMm', 'rowSpacingMm'];

/** The packet field that holds the months of each window. */
export const MONTH_FIELD_BY_WINDOW = {
  indoor: 'sowIndoorMonths',
  outdoor: 'sowOutdoorMonths',
  harvest: 'harvestMonths',
};

/** The fields of a packet about which nothing is known. */
export const EMPTY_PACKET_FIELDS = {
  name: '',
  variety: null,
  type: 'other',
  brand: null,
  sowIndoorMonths: [],
  sowOutdoorMonths: [],
  harvestMonths: [],
  frostWindows: [],
  depthMm: null,
  plantSpacingMm: null,
  rowSpacingMm: null,
  germTempMinC: null,
  germTempMaxC: null,
  daysToGerminate: null,
  bestBefore: null,
  packedYear: null,
  germinationRatePercent: null,
  germinationTestDate: null,
  quantityNote: null,
  storageLocation: null,
  status: 'inStock',
  notes: null,
  frontPhotoKey: null,
  backPhotoKey: null,
  rawScanText: null,
};

export const isInStock = packet => packet.status === 'inStock';

export const getSowingMonths = (packet, method) =>
  packet[MONTH_FIELD_BY_WINDOW[method]];

export const getPacketTitle = ({ name, variety }) =>
  variety ? `${name} ${variety}` : name;

/** Two packets with the same key have the same name and variety. */
export const getDuplicateKey = packet =>
  foldText(getPacketTitle(packet))
    .replace(/['’‘"“”„]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();

export const PACKET_SIDES = ['front', 'back'];

/** Lists the packet's stored photos as `{side, key}`. */
export const getPacketPhotos = packet =>
  PACKET_SIDES.map(side => ({ side, key: packet[`${side}PhotoKey`] })).filter(
    ({ key }) => key,
  );

export const isEmptyValue = value => value === null || value.length === 0;
