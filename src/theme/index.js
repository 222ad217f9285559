export * from './metrics';
export { PACKET_TINTS } from './palettes';
export { createStylesHook, useColors } from './useColors';
