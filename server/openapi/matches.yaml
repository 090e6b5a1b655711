paths:
  /v1/matches:
    get:
      operationId: listMatches
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Match' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createMatch
      description: A tournament holds at most 40 matches, each within 7 days of its dates.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MatchCreate' }
      responses:
        '201':
          description: The stored match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/matches/{id}:
    patch:
      operationId: updateMatch
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MatchPatch' }
      responses:
        '200':
          description: The updated match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Match' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteMatch
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    Match:
      description: Calendar access receives every field except notes.
      type: object
      additionalProperties: false
      required:
        [
          id,
          tournamentId,
          event,
          date,
          time,
          isNotBefore,
          round,
          isConsolation,
          siteName,
          siteAddress,
          court,
          opponentName,
          partnerName,
          result,
        ]
      properties: &matchProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        tournamentId: { $ref: './common.yaml#/components/schemas/Uuid' }
        event: { type: string, enum: [singles, doubles] }
        date: { $ref: './common.yaml#/components/schemas/Date' }
        time:
          description: HH:mm at the venue, or null while it is to be announced.
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          nullable: true
        isNotBefore: { type: boolean }
        round:
          type: string
          enum:
            [
              qualifying,
              round_robin,
              round_of_128,
              round_of_64,
              round_of_32,
              round_of_16,
              quarterfinal,
              semifinal,
              final,
              playoff,
              null,
            ]
          nullable: true
        isConsolation: { type: boolean }
        siteName: { type: string, maxLength: 120, description: A site other than the venue. }
        siteAddress: { type: string, maxLength: 300 }
        court: { type: string, maxLength: 40 }
        opponentName: { type: string, maxLength: 80 }
        partnerName: { type: string, maxLength: 80 }
        result: { $ref: '#/components/schemas/MatchResult' }
        notes: { type: string, maxLength: 5000 }
    MatchResult:
      description: One field, so that two people's scores are never merged into a third.
      type: object
      nullable: true
      additionalProperties: false
      required: [isWin, ending, sets]
      properties:
        isWin: { type: boolean }
        ending: { type: string, enum: [played_out, retired, walkover, default] }
        sets:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/MatchSet' }
    MatchSet:
      description: Games, or points in a match tiebreak.
      type: object
      additionalProperties: false
      required: [playerScore, opponentScore, isMatchTiebreak]
      properties:
        playerScore: { type: integer, minimum: 0, maximum: 99 }
        opponentScore: { type: integer, minimum: 0, maximum: 99 }
        isMatchTiebreak: { type: boolean }
    MatchCreate:
      type: object
      additionalProperties: false
      required: [id, tournamentId, event, date]
      properties: *matchProperties
    MatchPatch:
      type: object
      additionalProperties: false
      properties: *matchProperties
