paths:
  /v1/tournaments:
    get:
      operationId: listTournaments
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Tournament' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createTournament
      description: >-
        Without checklistItems, the tournament gets the default checklist. withdrawalDeadline must
        not be after endDate in timezone. entryDeadline may be, because app 1.0.0 could queue that.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TournamentCreate' }
      responses:
        '201':
          description: The stored tournament.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tournament' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/tournaments/{id}:
    patch:
      operationId: updateTournament
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TournamentPatch' }
      responses:
        '200':
          description: The updated tournament.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tournament' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteTournament
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    Tournament:
      description: >-
        Calendar access receives only the required fields. timezone is the zone of the deadlines;
        venueTimezone is the zone of the venue, and null until it is known.
      type: object
      additionalProperties: false
      required:
        [
          id,
          playerId,
          name,
          startDate,
          endDate,
          venueName,
          address,
          city,
          timezone,
          venueTimezone,
          status,
          entryDeadline,
          withdrawalDeadline,
          lat,
          lng,
          isAlternate,
          circuit,
          level,
          chaperoneName,
        ]
      properties: &tournamentProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        name: { type: string, minLength: 1, maxLength: 80 }
        startDate: { $ref: './common.yaml#/components/schemas/Date' }
        endDate: { $ref: './common.yaml#/components/schemas/Date' }
        venueName: { type: string, maxLength: 120 }
        address: { type: string, maxLength: 300 }
        city: { type: string, maxLength: 80 }
        timezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        venueTimezone: { $ref: './common.yaml#/components/schemas/NullableTimezone' }
        status: { type: string, enum: [planned, entered, withdrawn, completed] }
        entryDeadline: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        withdrawalDeadline: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        lat: { type: number, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, minimum: -180, maximum: 180, nullable: true }
        division: { type: string, maxLength: 80 }
        notes: { type: string, maxLength: 5000 }
        sourceUrl: { type: string, maxLength: 2000 }
        isAlternate: { type: boolean }
        circuit: { type: string, enum: [usta, itf, utr, other, null], nullable: true }
        level: { type: string, maxLength: 40, description: 'Such as L4 or J60, or free text.' }
        chaperoneName: { type: string, maxLength: 80, description: The adult who goes along. }
    TournamentCreate:
      type: object
      additionalProperties: false
      required: [id, playerId, name, startDate, endDate]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Tournament/properties/name' }
        startDate: { $ref: './common.yaml#/components/schemas/Date' }
        endDate: { $ref: './common.yaml#/components/schemas/Date' }
        venueName: { $ref: '#/components/schemas/Tournament/properties/venueName' }
        address: { $ref: '#/components/schemas/Tournament/properties/address' }
        city: { $ref: '#/components/schemas/Tournament/properties/city' }
        timezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        venueTimezone: { $ref: './common.yaml#/components/schemas/NullableTimezone' }
        status: { $ref: '#/components/schemas/Tournament/properties/status' }
        entryDeadline: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        withdrawalDeadline: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        lat: { $ref: '#/components/schemas/Tournament/properties/lat' }
        lng: { $ref: '#/components/schemas/Tournament/properties/lng' }
        division: { $ref: '#/components/schemas/Tournament/properties/division' }
        notes: { $ref: '#/components/schemas/Tournament/properties/notes' }
        sourceUrl: { $ref: '#/components/schemas/Tournament/properties/sourceUrl' }
        isAlternate: { $ref: '#/components/schemas/Tournament/properties/isAlternate' }
        circuit: { $ref: '#/components/schemas/Tournament/properties/circuit' }
        level: { $ref: '#/components/schemas/Tournament/properties/level' }
        chaperoneName: { $ref: '#/components/schemas/Tournament/properties/chaperoneName' }
        checklistItems:
          type: array
          maxItems: 200
          items: { $ref: './checklistItems.yaml#/components/schemas/InitialChecklistItem' }
    TournamentPatch:
      type: object
      additionalProperties: false
      properties: *tournamentProperties
