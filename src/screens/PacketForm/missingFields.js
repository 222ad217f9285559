import {
  PACKET_SIDES,
  getPacketPhotos,
  isEmptyValue,
} from '../../utils/packets';

// The fields of a group constrain each other, so they come from one source.
// The restock sheet sets the best-before date.
const FIELD_GROUPS = [
  ['sowIndoorMonths', 'sowOutdoorMonths', 'frostWindows'],
  ['germTempMinC', 'germTempMaxC'],
  ['germinationRatePercent', 'germinationTestDate'],
  ...[
    'brand',
    'harvestMonths',
    'depthMm',
    'plantSpacingMm',
    'rowSpacingMm',
    'daysToGerminate',
    'packedYear',
    'quantityNote',
    'storageLocation',
    'notes',
    'rawScanText',
  ].map(name => [name]),
];

/** Returns those of `fields` for which `packet` has no value. */
export const pickMissingFields = (packet, fields) =>
  Object.fromEntries(
    FIELD_GROUPS.filter(group =>
      group.every(name => isEmptyValue(packet[name])),
    )
      .flat()
      .map(name => [name, fields[name]]),
  );

/** Returns those of `photoUris` for whose side `packet` has no photo. */
export const pickMissingPhotoUris = (packet, photoUris) => {
  const storedSides = getPacketPhotos(packet).map(({ side }) => side);
  return Object.fromEntries(
    PACKET_SIDES.filter(side => !storedSides.includes(side)).map(side => [
      side,
      photoUris[side],
    ]),
  );
};
