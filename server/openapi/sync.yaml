paths:
  /v1/sync:
    get:
      operationId: pullChanges
      parameters:
        - name: cursor
          in: query
          description: From the previous pull. An absent or inapplicable cursor causes a full reset.
          allowEmptyValue: true
          schema: { type: string, maxLength: 500 }
      responses:
        '200':
          description: One page of what changed since the cursor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Pull' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    Pull:
      description: account is present on a reset and when it changed. Empty collections are omitted.
      type: object
      additionalProperties: false
      required: [cursor, isReset, changes, deletions]
      properties:
        cursor: { type: string }
        isReset: { type: boolean, description: The changes replace all cached records. }
        hasMore:
          type: boolean
          description: >-
            True when the client must pull again with this cursor. The pages up to the first one
            without it, applied in order, give the family's state at one instant.
        account: { $ref: './account.yaml#/components/schemas/Account' }
        changes: { $ref: '#/components/schemas/Changes' }
        deletions:
          description: Ids of deleted records by collection.
          type: object
          additionalProperties:
            type: array
            items: { $ref: './common.yaml#/components/schemas/Uuid' }
    Changes:
      type: object
      additionalProperties: false
      properties:
        players:
          type: array
          items: { $ref: './players.yaml#/components/schemas/Player' }
        tournaments:
          type: array
          items: { $ref: './tournaments.yaml#/components/schemas/Tournament' }
        reminders:
          type: array
          items: { $ref: './reminders.yaml#/components/schemas/Reminder' }
        checklistItems:
          type: array
          items: { $ref: './checklistItems.yaml#/components/schemas/ChecklistItem' }
        mealSuggestions:
          type: array
          items: { $ref: './mealSuggestions.yaml#/components/schemas/MealSuggestion' }
        checklistTemplates:
          type: array
          items: { $ref: './checklistTemplates.yaml#/components/schemas/ChecklistTemplate' }
        travelItems:
          type: array
          items: { $ref: './travelItems.yaml#/components/schemas/TravelItem' }
        matches:
          type: array
          items: { $ref: './matches.yaml#/components/schemas/Match' }
        expenses:
          type: array
          items: { $ref: './expenses.yaml#/components/schemas/Expense' }
        budgets:
          type: array
          items: { $ref: './budgets.yaml#/components/schemas/Budget' }
        costAgreements:
          type: array
          items: { $ref: './sharedCosts.yaml#/components/schemas/CostAgreement' }
        repayments:
          type: array
          items: { $ref: './sharedCosts.yaml#/components/schemas/Repayment' }
        collegeSteps:
          type: array
          items: { $ref: './collegeSteps.yaml#/components/schemas/CollegeStep' }
        ratings:
          type: array
          items: { $ref: './ratings.yaml#/components/schemas/Rating' }
        coachContacts:
          type: array
          items: { $ref: './coachContacts.yaml#/components/schemas/CoachContact' }
