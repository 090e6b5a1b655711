paths:
  /v1/ratings:
    get:
      operationId: listRatings
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Rating' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createRating
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RatingCreate' }
      responses:
        '201':
          description: The stored rating.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rating' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/ratings/{id}:
    patch:
      operationId: updateRating
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RatingPatch' }
      responses:
        '200':
          description: The updated rating.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rating' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteRating
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    Rating:
      description: value is a number in the range of its system, or blue_chip for tennis_recruiting.
      type: object
      additionalProperties: false
      required: [id, playerId, system, value, recordedOn]
      properties: &ratingProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        system: { type: string, enum: [utr, wtn, usta_ranking, itf_ranking, tennis_recruiting] }
        value: { type: string, minLength: 1, maxLength: 20 }
        recordedOn: { $ref: './common.yaml#/components/schemas/Date' }
    RatingCreate:
      type: object
      additionalProperties: false
      required: [id, playerId, system, value, recordedOn]
      properties: *ratingProperties
    RatingPatch:
      type: object
      additionalProperties: false
      properties: *ratingProperties
