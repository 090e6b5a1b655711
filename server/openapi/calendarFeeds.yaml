paths:
  /v1/calendar-feeds:
    post:
      operationId: createFamilyFeed
      description: Any member. The caller's feed of the whole family; an existing one is returned.
      responses:
        '201': { $ref: '#/components/responses/CalendarFeed' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/players/{id}/calendar-feed:
    post:
      operationId: createPlayerFeed
      description: Owner only. A feed of this player alone; an existing one is returned.
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '201': { $ref: '#/components/responses/CalendarFeed' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/calendar-feeds/{id}:
    delete:
      operationId: revokeCalendarFeed
      description: A feed that another user created is a 404.
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /calendars/{secret}/changeover.ics:
    get:
      operationId: getCalendarFeed
      description: The secret is the only credential. An unknown or revoked one is a 404, and more than 120 downloads in an hour are a 429.
      security: []
      parameters:
        - name: secret
          in: path
          required: true
          schema: { type: string, pattern: '^[\w-]+$' }
      responses:
        '200':
          description: An iCalendar document (RFC 5545).
          content:
            text/calendar:
              schema: { type: string }
        '304':
          description: If-None-Match holds the current ETag.
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  responses:
    CalendarFeed:
      description: The feed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CalendarFeed' }
  schemas:
    CalendarFeed:
      type: object
      additionalProperties: false
      required: [id, playerId, url]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        url: { type: string }
