paths:
  /v1/budgets:
    get:
      operationId: listBudgets
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Budget' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createBudget
      description: id is the UUID v5 of season in the namespace playerId. Creating an existing id updates the record.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BudgetCreate' }
      responses:
        '201':
          description: The stored budget.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Budget' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/budgets/{id}:
    patch:
      operationId: updateBudget
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BudgetPatch' }
      responses:
        '200':
          description: The updated budget.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Budget' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteBudget
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    Budget:
      type: object
      additionalProperties: false
      required: [id, playerId, season, amountCents, currency]
      properties: &budgetProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        season: { type: integer, minimum: 1900, maximum: 2199 }
        amountCents: { type: integer, minimum: 1, maximum: 100000000 }
        currency: { $ref: './common.yaml#/components/schemas/Currency' }
    BudgetCreate:
      type: object
      additionalProperties: false
      required: [id, playerId, season, amountCents]
      properties: *budgetProperties
    BudgetPatch:
      type: object
      additionalProperties: false
      properties: *budgetProperties
