paths:
  /v1/checklist-templates:
    get:
      operationId: listChecklistTemplates
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/ChecklistTemplate' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createChecklistTemplate
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChecklistTemplateCreate' }
      responses:
        '201':
          description: The stored template.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChecklistTemplate' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/checklist-templates/{id}:
    patch:
      operationId: updateChecklistTemplate
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChecklistTemplatePatch' }
      responses:
        '200':
          description: The updated template.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChecklistTemplate' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteChecklistTemplate
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    ChecklistTemplate:
      description: An item that is added to the default checklist of the family's future tournaments.
      type: object
      additionalProperties: false
      required: [id, category, label]
      properties: &checklistTemplateProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        category: { type: string, enum: [registration, travel, equipment, documents] }
        label: { type: string, minLength: 1, maxLength: 120 }
    ChecklistTemplateCreate:
      type: object
      additionalProperties: false
      required: [id, category, label]
      properties: *checklistTemplateProperties
    ChecklistTemplatePatch:
      type: object
      additionalProperties: false
      properties: *checklistTemplateProperties
