paths:
  /v1/expenses:
    get:
      operationId: listExpenses
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Expense' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createExpense
      description: Creating an existing id returns the stored record, or with a splitId updates it.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExpenseCreate' }
      responses:
        '201':
          description: The stored expense.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Expense' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/expenses/{id}:
    patch:
      operationId: updateExpense
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExpensePatch' }
      responses:
        '200':
          description: The updated expense.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Expense' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteExpense
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    Expense:
      description: Amounts are hundredths of the currency unit, in every currency.
      type: object
      additionalProperties: false
      required:
        [
          id,
          playerId,
          tournamentId,
          amountCents,
          refundCents,
          currency,
          category,
          date,
          note,
          splitId,
          payer,
          firstPayerPercent,
        ]
      properties: &expenseProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        tournamentId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        amountCents: { type: integer, minimum: 1, maximum: 100000000 }
        refundCents: { type: integer, minimum: 0, maximum: 100000000 }
        currency: { $ref: './common.yaml#/components/schemas/Currency' }
        category: { type: string, enum: [entry_fee, travel, equipment, coaching, food, other] }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        note: { type: string, maxLength: 5000 }
        splitId:
          description: >-
            The same on each player's share of one purchase. The shares have one currency, category,
            date, note, payer and percentage: a new share takes them from the others, and an update
            changes them on all. An update to null deletes the other shares.
          type: string
          format: uuid
          nullable: true
        payer:
          description: Who paid, of the two payers in the family's cost agreement.
          type: string
          enum: [first, second, null]
          nullable: true
        firstPayerPercent:
          description: What the first payer bears. null when the expense is not shared.
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
    ExpenseCreate:
      type: object
      additionalProperties: false
      required: [id, playerId, amountCents, category, date]
      properties: *expenseProperties
    ExpensePatch:
      type: object
      additionalProperties: false
      properties: *expenseProperties
