paths:
  /v1/purchases:
    post:
      operationId: createPurchase
      description: >-
        A purchase is one expense, or the expenses with one splitId, and its id is that splitId or
        else the expense's id. These routes write all of its shares or none. Creating an existing id
        returns the stored shares, or a 409 when their total or currency differs.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseCreate' }
      responses:
        '201': { $ref: '#/components/responses/Shares' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/purchases/{id}:
    patch:
      operationId: updatePurchase
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchasePatch' }
      responses:
        '200': { $ref: '#/components/responses/Shares' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deletePurchase
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  responses:
    Shares:
      description: The stored shares.
      content:
        application/json:
          schema:
            type: array
            items: { $ref: './expenses.yaml#/components/schemas/Expense' }
  schemas:
    PurchasePatch:
      description: amountCents and refundCents are totals, which the server divides between the shares.
      type: object
      additionalProperties: false
      properties: &purchaseProperties
        id: { type: string, format: uuid, description: An update ignores it. }
        amountCents: { $ref: './expenses.yaml#/components/schemas/Expense/properties/amountCents' }
        refundCents: { $ref: './expenses.yaml#/components/schemas/Expense/properties/refundCents' }
        currency: { $ref: './common.yaml#/components/schemas/Currency' }
        category: { $ref: './expenses.yaml#/components/schemas/Expense/properties/category' }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        note: { $ref: './expenses.yaml#/components/schemas/Expense/properties/note' }
        payer: { $ref: './expenses.yaml#/components/schemas/Expense/properties/payer' }
        firstPayerPercent:
          $ref: './expenses.yaml#/components/schemas/Expense/properties/firstPayerPercent'
        shares:
          description: >-
            The players who share the purchase; any other share is deleted. A player who already has
            a share keeps its id and its tournament.
          type: array
          minItems: 1
          maxItems: 12
          items:
            type: object
            additionalProperties: false
            required: [id, playerId, tournamentId]
            properties:
              id: { $ref: './common.yaml#/components/schemas/Uuid' }
              playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
              tournamentId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
        playerIds:
          description: >-
            The players whose shares the totals include. An update is a 404 when one has been deleted,
            because the others would take over that player's part.
          type: array
          maxItems: 12
          items: { $ref: './common.yaml#/components/schemas/Uuid' }
        shareTournaments:
          description: Moves these players' shares to a tournament. A player without a share is ignored.
          type: array
          items:
            type: object
            additionalProperties: false
            required: [playerId, tournamentId]
            properties:
              playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
              tournamentId: { $ref: './common.yaml#/components/schemas/NullableUuid' }
    PurchaseCreate:
      type: object
      additionalProperties: false
      required: [id, amountCents, category, date, shares]
      properties: *purchaseProperties
