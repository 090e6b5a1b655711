paths:
  /v1/reminders:
    get:
      operationId: listReminders
      responses:
        '200':
          description: The family's reminders. A final reminder or a change notice is listed once it has been sent.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Reminder' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createReminder
      description: Creates a custom reminder. A fireAt up to 24 hours ago is sent at once.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderCreate' }
      responses:
        '201':
          description: The stored reminder.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reminder' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/reminders/{id}:
    patch:
      operationId: updateReminder
      description: 403 unless the reminder is custom.
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReminderPatch' }
      responses:
        '200':
          description: The updated reminder.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reminder' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteReminder
      description: 403 unless the reminder is custom.
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    Reminder:
      type: object
      additionalProperties: false
      required:
        [
          id,
          playerId,
          tournamentId,
          travelItemId,
          matchId,
          kind,
          title,
          fireAt,
          deadlineAt,
          isFinal,
          status,
          createdBy,
          changedByUserId,
          sentAt,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        tournamentId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        travelItemId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        matchId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        kind:
          {
            type: string,
            enum:
              [
                entry_deadline,
                withdrawal_deadline,
                cancellation_deadline,
                custom,
                match,
                tournament_change,
              ],
          }
        title: &title { type: string, minLength: 1, maxLength: 200 }
        fireAt: { $ref: './common.yaml#/components/schemas/Instant' }
        deadlineAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        isFinal: { type: boolean }
        status: { type: string, enum: [scheduled, sent, cancelled] }
        createdBy: { type: string, enum: [system, assistant, user] }
        changedByUserId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        sentAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
    ReminderCreate:
      type: object
      additionalProperties: false
      required: [id, playerId, title, fireAt]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        tournamentId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        kind: { type: string, enum: [custom] }
        title: *title
        fireAt: { $ref: './common.yaml#/components/schemas/Instant' }
    ReminderPatch:
      type: object
      additionalProperties: false
      properties:
        title: *title
        fireAt: { $ref: './common.yaml#/components/schemas/Instant' }
        status: { type: string, enum: [cancelled] }
