paths:
  /v1/college-steps:
    get:
      operationId: listCollegeSteps
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/CollegeStep' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createCollegeStep
      description: id is the UUID v5 of stepKey in the namespace playerId. Creating an existing id updates the record.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CollegeStepCreate' }
      responses:
        '201':
          description: The stored step.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CollegeStep' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/college-steps/{id}:
    patch:
      operationId: updateCollegeStep
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CollegeStepPatch' }
      responses:
        '200':
          description: The updated step.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CollegeStep' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteCollegeStep
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    CollegeStep:
      type: object
      additionalProperties: false
      required: [id, playerId, stepKey, done]
      properties: &collegeStepProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        stepKey: { type: string, maxLength: 60, pattern: '^[\w-]+$' }
        done: { type: boolean }
    CollegeStepCreate:
      type: object
      additionalProperties: false
      required: [id, playerId, stepKey, done]
      properties: *collegeStepProperties
    CollegeStepPatch:
      type: object
      additionalProperties: false
      properties: *collegeStepProperties
