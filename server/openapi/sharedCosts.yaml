paths:
  /v1/cost-agreements:
    get:
      operationId: listCostAgreements
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/CostAgreement' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createCostAgreement
      description: >-
        Turns shared costs on. id is the UUID v5 of "cost-agreement" in the namespace of the
        family's id. Creating an existing id updates the record.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CostAgreementCreate' }
      responses:
        '201':
          description: The stored agreement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CostAgreement' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/cost-agreements/{id}:
    patch:
      operationId: updateCostAgreement
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CostAgreementPatch' }
      responses:
        '200':
          description: The updated agreement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CostAgreement' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/repayments:
    get:
      operationId: listRepayments
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Repayment' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createRepayment
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RepaymentCreate' }
      responses:
        '201':
          description: The stored repayment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Repayment' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/repayments/{id}:
    patch:
      operationId: updateRepayment
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RepaymentPatch' }
      responses:
        '200':
          description: The updated repayment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Repayment' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteRepayment
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    Payer:
      description: One of the two payers of the family's cost agreement.
      type: string
      enum: [first, second]
    CostAgreement:
      description: Who shares the family's costs, and how. A family has at most one.
      type: object
      additionalProperties: false
      required:
        [
          id,
          isEnabled,
          firstPayerName,
          firstPayerUserId,
          secondPayerName,
          secondPayerUserId,
          firstPayerPercent,
        ]
      properties: &costAgreementProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        isEnabled: { type: boolean, description: Whether forms ask who paid. }
        firstPayerName: { type: string, maxLength: 40 }
        firstPayerUserId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        secondPayerName: { type: string, maxLength: 40 }
        secondPayerUserId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        firstPayerPercent:
          description: What the first payer bears of a new expense. The second bears the rest.
          type: integer
          minimum: 0
          maximum: 100
    CostAgreementCreate:
      type: object
      additionalProperties: false
      required: [id, firstPayerName, secondPayerName, firstPayerPercent]
      properties: *costAgreementProperties
    CostAgreementPatch:
      type: object
      additionalProperties: false
      properties: *costAgreementProperties
    Repayment:
      description: Money that one payer gave the other. It is never spending.
      type: object
      additionalProperties: false
      required: [id, fromPayer, toPayer, amountCents, currency, date, note]
      properties: &repaymentProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        fromPayer: { $ref: '#/components/schemas/Payer' }
        toPayer: { $ref: '#/components/schemas/Payer' }
        amountCents: { type: integer, minimum: 1, maximum: 100000000 }
        currency: { $ref: './common.yaml#/components/schemas/Currency' }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        note: { type: string, maxLength: 200 }
    RepaymentCreate:
      type: object
      additionalProperties: false
      required: [id, fromPayer, toPayer, amountCents, date]
      properties: *repaymentProperties
    RepaymentPatch:
      type: object
      additionalProperties: false
      properties: *repaymentProperties
