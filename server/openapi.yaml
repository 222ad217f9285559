openapi: 3.1.0
info:
  title: Sowshelf API
  version: 1.0.0
  description: >-
    Sign-in, sync and photos. Ids and photo keys are scoped to the access
    token's account. Unknown properties in a request body are ignored.

x-limits:
  batchChangeCount: &batchChangeCount 500
  # Holds two pushed batches and what other devices changed meanwhile.
  pageRowCount: 1500
  accountPacketCount: 20000
  accountPlanCount: 50000
  accountMediaByteCount: 10737418240
  photoByteCount: 10485760
  photoPixelCount: 40000000
  thumbnailByteCount: 20000
  authBodyByteCount: 4096
  rowBodyByteCount: 131072
  batchBodyByteCount: 41943040

servers:
  - url: /

security:
  - accessToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        '204': { description: The database answers. }
        default: { $ref: '#/components/responses/Problem' }

  /auth/request:
    post:
      operationId: requestSignInCode
      summary: Send a six-digit code by e-mail
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: 'Sent, whether or not the account exists.' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for tokens, creating the account on first use
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200': { $ref: '#/components/responses/TokenPair' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token for a new pair
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200': { $ref: '#/components/responses/TokenPair' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/logout:
    post:
      operationId: deleteSession
      summary: Revoke every token of the refresh token's session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '204': { description: 'Revoked, also when repeated.' }
        default: { $ref: '#/components/responses/Problem' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with its rows, photos and tokens
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /sync:
    get:
      operationId: pullChanges
      summary: Read one page of changes
      parameters:
        - name: since
          in: query
          description: The previous page's cursor. Without it, everything.
          allowReserved: true
          schema: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200':
          description: The rows and tombstones written after `since`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: pushChanges
      summary: Apply a batch of writes in order, in one transaction
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangeBatch' }
      responses:
        '200':
          description: One result for each change, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeBatchResult' }
        default: { $ref: '#/components/responses/Problem' }

  /packets/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    put:
      operationId: putPacket
      summary: Create a packet or merge into it; 410 when it was deleted
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PacketWrite' }
      responses:
        '200':
          description: The stored row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Packet' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePacket
      summary: Delete a packet with its plans and photos
      responses:
        '204': { description: 'Deleted, also when repeated.' }
        default: { $ref: '#/components/responses/Problem' }

  /plans/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    put:
      operationId: putPlan
      summary: Create a plan or merge into it; 410 when it or its packet was deleted
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlanWrite' }
      responses:
        '200':
          description: The stored row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePlan
      summary: Delete a plan
      responses:
        '204': { description: 'Deleted, also when repeated.' }
        default: { $ref: '#/components/responses/Problem' }

  /settings:
    put:
      operationId: putSettings
      summary: Create the settings or merge into them
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettingsWrite' }
      responses:
        '200':
          description: The stored row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settings' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSettings
      summary: Return the settings to their defaults
      responses:
        '204': { description: 'Reset, also when repeated.' }
        default: { $ref: '#/components/responses/Problem' }

  /media/{key}:
    parameters:
      - name: key
        in: path
        required: true
        schema: { $ref: '#/components/schemas/PhotoKey' }
    put:
      operationId: putMedia
      summary: Store a JPEG
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '204': { description: 'Stored, also when repeated.' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: getMedia
      summary: Read a JPEG; 404 until it is uploaded
      parameters:
        - name: size
          in: query
          schema: { type: string, enum: [full, thumbnail] }
      responses:
        '200':
          description: The uploaded bytes, or their thumbnail.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT

  responses:
    TokenPair:
      description: The tokens of the session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/TokenPair' }
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Id:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    Timestamp:
      type: string
      format: date-time
      pattern: '^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$'
    UtcTimestamp:
      description: A Timestamp as the server returns it, in UTC with milliseconds.
      type: string
      format: date-time
    CalendarDate:
      type: string
      format: date
      pattern: '^[12]\d{3}-'
    MonthDay:
      type: string
      pattern: '^((0[1-9]|1[0-2])-(0[1-9]|[12]\d)|(0[13-9]|1[0-2])-30|(0[13578]|1[02])-31)$'
    PhotoKey:
      type: string
      pattern: '^[A-Za-z0-9][A-Za-z0-9_.-]{0,127}$'
    EmailAddress:
      description: Case and surrounding spaces are ignored.
      type: string
      maxLength: 254
      pattern: '^\s*[\w!#$%&''*+=?^{|}~-]+(\.[\w!#$%&''*+=?^{|}~-]+)*@([A-Za-z0-9]([A-Za-z0-9-]{0,61}[A-Za-z0-9])?\.)+[A-Za-z][A-Za-z0-9-]{0,61}[A-Za-z0-9]\s*$'
    SignInCode:
      type: string
      pattern: '^\d{6}$'
    ShortText:
      type: [string, 'null']
      maxLength: 80
      pattern: &textWithoutNul '^[^\x00]*$'
    LongText:
      type: [string, 'null']
      maxLength: 2000
      pattern: *textWithoutNul
    LengthMm:
      type: [integer, 'null']
      minimum: 0
      maximum: 5000
    TemperatureC:
      type: [number, 'null']
      minimum: -20
      maximum: 60
    Months:
      type: array
      maxItems: 12
      uniqueItems: true
      items: { type: integer, minimum: 1, maximum: 12 }
    SowingMethod:
      type: string
      enum: [indoor, outdoor]
    WeekOffset:
      description: Weeks from the frost date; negative is before it.
      type: integer
      minimum: -52
      maximum: 52
    FrostWindow:
      type: object
      required: [method, frostDateType, startWeekOffset, endWeekOffset]
      properties:
        method: { $ref: '#/components/schemas/SowingMethod' }
        frostDateType: { type: string, enum: [lastFrost, firstFrost] }
        startWeekOffset: { $ref: '#/components/schemas/WeekOffset' }
        endWeekOffset: { $ref: '#/components/schemas/WeekOffset' }
    FieldUpdatedAt:
      description: >-
        The edit time of each edited field. Without this map, every field counts
        as edited at `updatedAt`. The unlisted fields of a new row are stored
        without an edit time, so any edit replaces them.
      type: object
      maxProperties: 64
      additionalProperties: { $ref: '#/components/schemas/Timestamp' }

    PacketFields:
      description: '`germTempMinC` must not exceed `germTempMaxC`.'
      type: object
      required: [name, type, status]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
          pattern: '^\s*[^\s\x00][^\x00]*$'
        variety: { $ref: '#/components/schemas/ShortText' }
        type: { type: string, enum: [vegetable, herb, flower, other] }
        brand: { $ref: '#/components/schemas/ShortText' }
        sowIndoorMonths: { $ref: '#/components/schemas/Months' }
        sowOutdoorMonths: { $ref: '#/components/schemas/Months' }
        harvestMonths: { $ref: '#/components/schemas/Months' }
        frostWindows:
          type: array
          maxItems: 8
          items: { $ref: '#/components/schemas/FrostWindow' }
        depthMm: { $ref: '#/components/schemas/LengthMm' }
        plantSpacingMm: { $ref: '#/components/schemas/LengthMm' }
        rowSpacingMm: { $ref: '#/components/schemas/LengthMm' }
        germTempMinC: { $ref: '#/components/schemas/TemperatureC' }
        germTempMaxC: { $ref: '#/components/schemas/TemperatureC' }
        daysToGerminate: { type: [integer, 'null'], minimum: 0, maximum: 730 }
        bestBefore:
          anyOf: [$ref: '#/components/schemas/CalendarDate', type: 'null']
        packedYear: { type: [integer, 'null'], minimum: 1900, maximum: 2200 }
        germinationRatePercent:
          { type: [number, 'null'], minimum: 0, maximum: 100 }
        germinationTestDate:
          anyOf: [$ref: '#/components/schemas/CalendarDate', type: 'null']
        quantityNote: { $ref: '#/components/schemas/ShortText' }
        storageLocation: { $ref: '#/components/schemas/ShortText' }
        status: { type: string, enum: [inStock, usedUp] }
        notes: { $ref: '#/components/schemas/LongText' }
        frontPhotoKey:
          anyOf: [$ref: '#/components/schemas/PhotoKey', type: 'null']
        backPhotoKey:
          anyOf: [$ref: '#/components/schemas/PhotoKey', type: 'null']
        rawScanText:
          type: [string, 'null']
          maxLength: 10000
          pattern: *textWithoutNul
    PacketWrite:
      allOf:
        - $ref: '#/components/schemas/PacketFields'
        - type: object
          required: [updatedAt]
          properties:
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            fieldUpdatedAt: { $ref: '#/components/schemas/FieldUpdatedAt' }
    Packet:
      description: Every field is present; an absent value is null or an empty list.
      allOf:
        - $ref: '#/components/schemas/PacketFields'
        - type: object
          required: [id, userId, createdAt, updatedAt]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            userId: { $ref: '#/components/schemas/Id' }
            createdAt: { $ref: '#/components/schemas/UtcTimestamp' }
            updatedAt: { $ref: '#/components/schemas/UtcTimestamp' }

    PlanFields:
      type: object
      required: [packetId, date, method, status]
      properties:
        packetId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        method: { $ref: '#/components/schemas/SowingMethod' }
        quantity: { $ref: '#/components/schemas/ShortText' }
        note: { $ref: '#/components/schemas/LongText' }
        status: { type: string, enum: [planned, done, skipped] }
        seriesId:
          anyOf: [$ref: '#/components/schemas/Id', type: 'null']
    PlanWrite:
      allOf:
        - $ref: '#/components/schemas/PlanFields'
        - type: object
          required: [updatedAt]
          properties:
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            fieldUpdatedAt: { $ref: '#/components/schemas/FieldUpdatedAt' }
    Plan:
      description: Every field is present; an absent value is null.
      allOf:
        - $ref: '#/components/schemas/PlanFields'
        - type: object
          required: [id, userId, updatedAt]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            userId: { $ref: '#/components/schemas/Id' }
            updatedAt: { $ref: '#/components/schemas/UtcTimestamp' }

    SettingsFields:
      type: object
      required: [units, reminderTime, timezone]
      properties:
        units: { type: string, enum: [metric, imperial] }
        reminderTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
        timezone:
          type: string
          minLength: 1
          maxLength: 64
          pattern: *textWithoutNul
        lastFrostDate:
          anyOf: [$ref: '#/components/schemas/MonthDay', type: 'null']
        firstFrostDate:
          anyOf: [$ref: '#/components/schemas/MonthDay', type: 'null']
    SettingsWrite:
      description: Without `updatedAt`, the write counts as the latest edit.
      allOf:
        - $ref: '#/components/schemas/SettingsFields'
        - type: object
          properties:
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            fieldUpdatedAt: { $ref: '#/components/schemas/FieldUpdatedAt' }
    Settings:
      description: Every field is present; an absent value is null.
      allOf:
        - $ref: '#/components/schemas/SettingsFields'
        - type: object
          required: [userId, updatedAt]
          properties:
            userId: { $ref: '#/components/schemas/Id' }
            updatedAt: { $ref: '#/components/schemas/UtcTimestamp' }

    Tombstone:
      type: object
      required: [type, id]
      properties:
        type: { type: string, enum: [packet, plan] }
        id: { $ref: '#/components/schemas/Id' }
    SyncPage:
      type: object
      required: [packets, plans, settings, tombstones, cursor, hasMore]
      properties:
        packets:
          type: array
          items: { $ref: '#/components/schemas/Packet' }
        plans:
          description: A plan can arrive on an earlier page than its packet.
          type: array
          items: { $ref: '#/components/schemas/Plan' }
        settings:
          description: Null when they did not change or were never written.
          anyOf: [$ref: '#/components/schemas/Settings', type: 'null']
        tombstones:
          type: array
          items: { $ref: '#/components/schemas/Tombstone' }
        cursor: { $ref: '#/components/schemas/UtcTimestamp' }
        hasMore: { type: boolean }
    Change:
      description: A packet or plan needs `id`. A put needs `row`, its PUT body.
      type: object
      required: [type, operation]
      properties:
        type: { type: string, enum: [packet, plan, settings] }
        id: { $ref: '#/components/schemas/Id' }
        operation: { type: string, enum: [put, delete] }
        row: { type: object, additionalProperties: true }
    ChangeBatch:
      type: object
      required: [changes]
      properties:
        changes:
          description: >-
            Each item is validated separately as a Change, so an invalid one gets
            its own 422 result and does not fail the batch.
          type: array
          maxItems: *batchChangeCount
          items: {}
    ChangeResult:
      description: '200 carries `row`; 410 carries `code`; 422 carries `code` and `fields`.'
      type: object
      required: [status]
      properties:
        status: { type: integer, enum: [200, 204, 410, 422] }
        row:
          anyOf:
            - $ref: '#/components/schemas/Packet'
            - $ref: '#/components/schemas/Plan'
            - $ref: '#/components/schemas/Settings'
        code: { $ref: '#/components/schemas/ProblemCode' }
        fields: { type: array, items: { type: string } }
    ChangeBatchResult:
      type: object
      required: [results]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/ChangeResult' }

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        language:
          description: A language tag. The e-mail is in en, nl, de or fr; any other gives en.
          type: string
          maxLength: 35
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { $ref: '#/components/schemas/SignInCode' }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 1024 }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken:
          description: A JWT whose `sub` is the user id. It lasts 15 minutes.
          type: string
        refreshToken: { type: string }

    ProblemCode:
      type: string
      enum:
        - malformed_request
        - invalid_access_token
        - invalid_refresh_token
        - invalid_code
        - not_found
        - method_not_allowed
        - deleted
        - body_too_large
        - unsupported_media_type
        - validation_failed
        - unknown_packet
        - packet_limit_reached
        - plan_limit_reached
        - media_limit_reached
        - invalid_photo
        - photo_pixel_limit_exceeded
        - rate_limited
        - internal_error
        - mail_unavailable
        - database_unavailable
    Problem:
      type: object
      required: [status, code, title]
      properties:
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        title: { type: string }
        detail: { type: string }
        fields:
          description: For 422, the names of the invalid fields.
          type: array
          items: { type: string }
