components:
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeat with the same key changes nothing and answers 204.
      schema: { type: string, minLength: 1, maxLength: 200 }
    FamilyId:
      name: Family-Id
      in: header
      description: The family for which the write was queued. 409 when the user has left it.
      schema: { $ref: '#/components/schemas/Uuid' }
  responses:
    NoContent:
      description: Done.
    Repeated:
      description: The Idempotency-Key was used before; nothing changed.
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Uuid: { type: string, format: uuid, description: Lowercase. }
    Date: { type: string, format: date, description: A calendar date from 1900 to 2199. }
    Instant: { type: string, format: date-time }
    Timezone: { type: string, format: time-zone, maxLength: 64, description: An IANA zone name. }
    Currency: { type: string, pattern: '^[A-Z]{3}$', description: An ISO 4217 code. }
    NullableUuid: { type: string, format: uuid, nullable: true }
    NullableDate: { type: string, format: date, nullable: true }
    NullableInstant: { type: string, format: date-time, nullable: true }
    NullableTimezone: { type: string, format: time-zone, maxLength: 64, nullable: true }
    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field: { type: string }
        code: { type: string }
        detail: { type: string }
    Problem:
      description: An RFC 9457 problem document.
      type: object
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: Stable and in snake_case. }
        detail: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        limit: { type: integer, description: The limit that the request exceeded. }
