paths:
  /v1/meal-suggestions:
    get:
      operationId: listMealSuggestions
      responses:
        '200': { $ref: '#/components/responses/MealSuggestions' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/meal-suggestions/{id}:
    delete:
      operationId: deleteMealSuggestion
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/players/{id}/meal-suggestions:
    post:
      operationId: suggestMeals
      description: >-
        Saves and returns the proposed meals that pass the filter, which may be none. The model
        proposes them, or the catalog does when the model is not configured, not permitted, over
        its quota or failing. Answers 422 unresolved_allergies while an allergy is not understood;
        each of its errors has one such allergy as its detail.
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/MealSuggestions' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  responses:
    MealSuggestions:
      description: Meal suggestions.
      content:
        application/json:
          schema:
            type: array
            items: { $ref: '#/components/schemas/MealSuggestion' }
  schemas:
    MealSuggestion:
      type: object
      additionalProperties: false
      required:
        - id
        - playerId
        - title
        - ingredients
        - timing
        - avoidedAllergens
        - checkedAllergies
        - unsafeSiblingIds
        - createdAt
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        title: { type: string }
        ingredients: { type: array, items: { type: string } }
        timing: { type: string, enum: [pre_match, between_matches, post_match] }
        avoidedAllergens:
          description: The checked allergies that are foods.
          type: array
          items: { type: string }
        checkedAllergies:
          description: A client must hide the meal while this lacks one of the player's allergies.
          type: array
          items: { type: string }
        unsafeSiblingIds:
          description: The family's other players for whom the meal does not pass the filter.
          type: array
          items: { $ref: './common.yaml#/components/schemas/Uuid' }
        createdAt: { $ref: './common.yaml#/components/schemas/Instant' }
