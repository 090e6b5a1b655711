paths:
  /v1/imports/previews:
    post:
      operationId: previewImport
      description: >-
        Reads a spreadsheet and saves nothing. Problem codes: file_too_large, workbook_too_large,
        too_many_rows, too_many_columns, no_rows, malformed_csv (errors[0].field is rows.N),
        unreadable_workbook, legacy_workbook, unsupported_file, preview_timeout, family_busy.
      requestBody: &importRequest
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [options]
              properties:
                options: { $ref: '#/components/schemas/ImportOptions' }
                file: { type: string, format: binary, description: CSV or XLSX of at most 2 MB. }
                text: { type: string, description: Pasted rows. Used when there is no file. }
      responses:
        '200':
          description: What a confirmation would save.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/imports:
    post:
      operationId: confirmImport
      description: >-
        Takes the preview's request with previewHash, and saves its rows in one transaction.
        409 preview_outdated when the rows differ from the previewed ones.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody: *importRequest
      responses:
        '201':
          description: The rows are saved.
          content:
            application/json:
              schema:
                type: object
                required: [savedCount]
                properties:
                  savedCount: { type: integer }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/exports:
    post:
      operationId: exportSeason
      description: 404 nothing_to_export when no record matches.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [collection, season]
              properties:
                collection: { $ref: '#/components/schemas/ImportOptions/properties/collection' }
                season: { type: integer, minimum: 1900, maximum: 2199 }
                playerId:
                  { type: string, format: uuid, nullable: true, description: Null is all players. }
                hasDecimalComma:
                  { type: boolean, description: Writes decimal commas and semicolons. }
      responses:
        '200':
          description: The CSV file, in the encoding that the share sheet takes.
          content:
            application/json:
              schema:
                type: object
                required: [base64]
                properties:
                  base64: { type: string }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    ImportOptions:
      type: object
      additionalProperties: false
      required: [collection, playerId]
      properties:
        collection: { type: string, enum: [tournaments, expenses] }
        playerId:
          { type: string, format: uuid, description: The player of rows that name no player. }
        sheetName: { type: string, maxLength: 200 }
        columnIndexes:
          description: Zero-based column by field name. Replaces the automatic match.
          type: object
          maxProperties: 30
          additionalProperties: { type: integer, minimum: 0, maximum: 99 }
        answers:
          description: >-
            By question ID. The answer to player:NAME is a player's id, or "skip". The answer to
            currency:SYMBOL, payer and payer:NAME is one of the question's choices. The answer to timezone:ABBREVIATION is
            an IANA name.
          type: object
          properties:
            dateOrder: { type: string, enum: [month_first, day_first] }
            year: { type: string, pattern: '^20\d\d$' }
            startMonth: { type: string, pattern: '^([1-9]|1[0-2])$' }
            emptyTournament: { type: string, enum: [above, none] }
            negativeAmounts: { type: string, enum: [spending, refunds] }
            dotInAmounts: { type: string, enum: [thousands, decimals] }
            entryFees: { type: string, enum: [entered, all, none] }
            midnight: { type: string, enum: [start, end] }
            dateTimezone: { $ref: './common.yaml#/components/schemas/Timezone' }
            deadlineTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
            timezone: { $ref: './common.yaml#/components/schemas/Timezone' }
          additionalProperties: { type: string, maxLength: 40 }
        previewHash: { type: string, maxLength: 64 }
        shouldSaveDuplicates: { type: boolean }
        toggledRowNumbers:
          description: >-
            Rows to treat against their default. By default, new rows are saved, duplicates follow
            shouldSaveDuplicates, and skipped rows are not saved.
          type: array
          maxItems: 5000
          items: { type: integer }
    ImportPreview:
      type: object
      required:
        [
          sheetName,
          sheetNames,
          suggestedCollection,
          columns,
          fields,
          columnIndexes,
          questions,
          rows,
          previewHash,
        ]
      properties:
        sheetName: { type: string, description: Empty for CSV. }
        sheetNames: { type: array, items: { type: string } }
        suggestedCollection:
          description: The other collection, when the headers fit it better than the requested one.
          type: string
          nullable: true
          enum: [tournaments, expenses, null]
        columns:
          type: array
          items:
            type: object
            required: [header, sample]
            properties:
              header: { type: string }
              sample: { type: string }
        fields:
          type: array
          items:
            type: object
            required: [name, isRequired]
            properties:
              name: { type: string }
              isRequired: { type: boolean }
        columnIndexes: { $ref: '#/components/schemas/ImportOptions/properties/columnIndexes' }
        questions:
          type: array
          items:
            type: object
            required: [id, example, answer]
            properties:
              id: { type: string }
              example: { type: string, description: The first cell that raised the question. }
              choices: { type: array, items: { type: string } }
              answer: { type: string, nullable: true, description: Null while open. }
        rows:
          description: Empty while a required column is unmatched or a question is open.
          type: array
          items: { $ref: '#/components/schemas/ImportRow' }
        previewHash: { type: string }
    ImportRow:
      type: object
      required: [rowNumber, status, issues]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet program numbers it. }
        status: { type: string, enum: [new, duplicate, invalid, skipped] }
        record:
          type: object
          description: Of a row that can be saved. A tournament or an expense, without an id.
          additionalProperties: true
        entryFee:
          type: object
          description: Of a tournament. The expense that is saved with it, without an id.
          additionalProperties: true
        summary: { type: string, description: Of a row without a record. The text of its cells. }
        match:
          description: The saved record or the earlier row that this row repeats or resembles.
          type: object
          properties:
            recordId: { type: string, format: uuid }
            rowNumber: { type: integer }
        issues:
          description: Why the row is not saved or, when it has a record, what was adjusted.
          type: array
          items:
            type: object
            required: [code]
            properties:
              code: { type: string }
              field: { type: string }
              value: { type: string }
              limit: { type: integer }
