paths:
  /v1/coach-contacts:
    get:
      operationId: listCoachContacts
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/CoachContact' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createCoachContact
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoachContactCreate' }
      responses:
        '201':
          description: The stored contact.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachContact' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/coach-contacts/{id}:
    patch:
      operationId: updateCoachContact
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoachContactPatch' }
      responses:
        '200':
          description: The updated contact.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachContact' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteCoachContact
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    CoachContact:
      type: object
      additionalProperties: false
      required: [id, playerId, school, coachName, contactedOn, method, notes]
      properties: &coachContactProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        school: { type: string, minLength: 1, maxLength: 120 }
        coachName: { type: string, maxLength: 80 }
        contactedOn: { $ref: './common.yaml#/components/schemas/Date' }
        method: { type: string, enum: [email, call, camp, visit] }
        notes: { type: string, maxLength: 5000 }
    CoachContactCreate:
      type: object
      additionalProperties: false
      required: [id, playerId, school, contactedOn, method]
      properties: *coachContactProperties
    CoachContactPatch:
      type: object
      additionalProperties: false
      properties: *coachContactProperties
