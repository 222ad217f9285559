const CATALOGUE = {
  malformed_request: [400, 'The request cannot be parsed.'],
  invalid_access_token: [
    401,
    'The access token is missing, expired or revoked.',
  ],
  invalid_refresh_token: [
    401,
    'The refresh token is unknown, expired or revoked.',
  ],
  invalid_code: [401, 'The code is wrong, expired or already used.'],
  not_found: [404, 'The resource does not exist.'],
  method_not_allowed: [405, 'The resource does not support the method.'],
  deleted: [410, "The row, or the plan's packet, was deleted."],
  body_too_large: [413, 'The request body exceeds its size limit.'],
  unsupported_media_type: [
    415,
    'The content type or encoding is not supported.',
  ],
  validation_failed: [422, 'The listed fields are invalid.'],
  unknown_packet: [422, 'packetId names no packet of this account.'],
  packet_limit_reached: [422, 'The account has reached its packet limit.'],
  plan_limit_reached: [422, 'The account has reached its plan limit.'],
  media_limit_reached: [
    422,
    'The account has reached its photo storage limit.',
  ],
  invalid_photo: [422, 'The body is not a decodable JPEG.'],
  photo_pixel_limit_exceeded: [422, 'The photo exceeds the pixel limit.'],
  rate_limited: [429, 'Too many attempts. Retry after the given delay.'],
  internal_error: [500, 'The server failed to handle the request.'],
  mail_unavailable: [503, 'The mail server did not accept the message.'],
  database_unavailable: [503, 'The database does not answer.'],
};

/** The status, code and, for 422, field names that a client receives. */
export const describeProblem = (code, fields = []) => {
  const [status] = CATALOGUE[code];
  return status === 422 ? { status, code, fields } : { status, code };
};

/** An error that a client may see. `code` is a key of the catalogue. */
export class Problem extends Error {
  constructor(code, { fields, detail, retryAfterSeconds, cause } = {}) {
    const [status, title] = CATALOGUE[code];
    super(title, { cause });
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
    this.body = { ...describeProblem(code, fields), title, detail };
  }
}
