paths:
  /v1/players:
    get:
      operationId: listPlayers
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Player' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createPlayer
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlayerCreate' }
      responses:
        '201':
          description: The stored player.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Player' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/players/{id}:
    patch:
      operationId: updatePlayer
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlayerPatch' }
      responses:
        '200':
          description: The updated player.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Player' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deletePlayer
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    AllergyList:
      type: array
      maxItems: 50
      items: { type: string, maxLength: 80, pattern: '\S' }
    Player:
      description: Calendar access receives only the required fields.
      type: object
      additionalProperties: false
      required: [id, name, colorIndex]
      properties: &playerProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        name: { type: string, minLength: 1, maxLength: 40 }
        birthDate: { $ref: './common.yaml#/components/schemas/Date' }
        playStyle: { type: string, enum: [baseline, all_court, serve_and_volley, counterpuncher] }
        hand: { type: string, enum: [left, right] }
        allergies: { $ref: '#/components/schemas/AllergyList' }
        nonFoodAllergies: { $ref: '#/components/schemas/AllergyList' }
        colorIndex: { type: integer, minimum: 0, maximum: 11 }
        graduationYear: { type: integer, minimum: 2000, maximum: 2100, nullable: true }
        createdAt: { $ref: './common.yaml#/components/schemas/Instant' }
    PlayerCreate:
      type: object
      additionalProperties: false
      required: [id, name, birthDate, playStyle, hand]
      properties: *playerProperties
    PlayerPatch:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Player/properties/name' }
        birthDate: { $ref: '#/components/schemas/Player/properties/birthDate' }
        playStyle: { $ref: '#/components/schemas/Player/properties/playStyle' }
        hand: { $ref: '#/components/schemas/Player/properties/hand' }
        colorIndex: { $ref: '#/components/schemas/Player/properties/colorIndex' }
        graduationYear: { $ref: '#/components/schemas/Player/properties/graduationYear' }
        nonFoodAllergies: { $ref: '#/components/schemas/AllergyList' }
        addAllergies: { $ref: '#/components/schemas/AllergyList' }
        removeAllergies: { $ref: '#/components/schemas/AllergyList' }
