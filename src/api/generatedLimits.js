// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export const API_LIMITS = {
  batchChangeCount: 500,
  pageRowCount: 1500,
  accountPacketCount: 20000,
  accountPlanCount: 50000,
  accountMediaByteCount: 10737418240,
  photoByteCount: 10485760,
  photoPixelCount: 40000000,
  thumbnailByteCount: 20000,
  authBodyByteCount: 4096,
  rowBodyByteCount: 131072,
  batchBodyByteCount: 41943040,
};
