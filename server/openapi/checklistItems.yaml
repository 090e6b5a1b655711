paths:
  /v1/checklist-items:
    get:
      operationId: listChecklistItems
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/ChecklistItem' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createChecklistItem
      description: Creating an existing id returns the stored record.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChecklistItemCreate' }
      responses:
        '201':
          description: The stored item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChecklistItem' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/checklist-items/{id}:
    patch:
      operationId: updateChecklistItem
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChecklistItemPatch' }
      responses:
        '200':
          description: The updated item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChecklistItem' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteChecklistItem
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    ChecklistItem:
      type: object
      additionalProperties: false
      required: [id, tournamentId, category, label, done, sortOrder]
      properties: &checklistItemProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        tournamentId: { $ref: './common.yaml#/components/schemas/Uuid' }
        category: { type: string, enum: [registration, travel, equipment, documents] }
        label: { type: string, minLength: 1, maxLength: 120 }
        done: { type: boolean }
        sortOrder: { type: integer, minimum: 0, maximum: 1000000 }
    ChecklistItemCreate:
      type: object
      additionalProperties: false
      required: [id, tournamentId, category, label]
      properties: *checklistItemProperties
    ChecklistItemPatch:
      type: object
      additionalProperties: false
      properties: *checklistItemProperties
    InitialChecklistItem:
      description: An item that is created with its tournament.
      type: object
      additionalProperties: false
      required: [id, category, label]
      properties: *checklistItemProperties
