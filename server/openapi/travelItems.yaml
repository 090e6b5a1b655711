paths:
  /v1/travel-items:
    get:
      operationId: listTravelItems
      responses:
        '200':
          description: The family's records.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/TravelItem' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createTravelItem
      description: >-
        A flight requires carrier, departAt and arriveAt; a hotel name, checkIn and checkOut; a car
        company, pickupAt and dropoffAt. An omitted zone defaults to the tournament's venueTimezone,
        or else to its timezone.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TravelItemCreate' }
      responses:
        '201':
          description: The stored booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TravelItem' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/travel-items/{id}:
    patch:
      operationId: updateTravelItem
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TravelItemPatch' }
      responses:
        '200':
          description: The updated booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TravelItem' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteTravelItem
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    TravelItem:
      description: The fields of the other types are empty.
      type: object
      additionalProperties: false
      required:
        [
          id,
          tournamentId,
          type,
          confirmation,
          isCancelled,
          expenseId,
          carrier,
          flightNumber,
          departAirport,
          departAt,
          departTimezone,
          arriveAirport,
          arriveAt,
          arriveTimezone,
          name,
          address,
          checkIn,
          checkOut,
          company,
          pickupAt,
          pickupTimezone,
          dropoffAt,
          dropoffTimezone,
          freeCancelUntil,
          freeCancelTimezone,
        ]
      properties: &travelItemProperties
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        tournamentId: { $ref: './common.yaml#/components/schemas/Uuid' }
        type: { type: string, enum: [flight, hotel, car] }
        confirmation: { type: string, maxLength: 60 }
        isCancelled: { type: boolean }
        expenseId:
          type: string
          format: uuid
          nullable: true
          description: The expense that holds the price. It may have been deleted since.
        carrier: { type: string, maxLength: 80 }
        flightNumber: { type: string, maxLength: 20 }
        departAirport: { type: string, maxLength: 60 }
        departAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        departTimezone: { $ref: './common.yaml#/components/schemas/NullableTimezone' }
        arriveAirport: { type: string, maxLength: 60 }
        arriveAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        arriveTimezone: { $ref: './common.yaml#/components/schemas/NullableTimezone' }
        name: { type: string, maxLength: 120 }
        address: { type: string, maxLength: 300 }
        checkIn: { $ref: './common.yaml#/components/schemas/NullableDate' }
        checkOut: { $ref: './common.yaml#/components/schemas/NullableDate' }
        company: { type: string, maxLength: 80 }
        pickupAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        pickupTimezone: { $ref: './common.yaml#/components/schemas/NullableTimezone' }
        dropoffAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        dropoffTimezone: { $ref: './common.yaml#/components/schemas/NullableTimezone' }
        freeCancelUntil: { $ref: './common.yaml#/components/schemas/NullableInstant' }
        freeCancelTimezone: { $ref: './common.yaml#/components/schemas/NullableTimezone' }
    TravelItemCreate:
      type: object
      additionalProperties: false
      required: [id, tournamentId, type]
      properties: *travelItemProperties
    TravelItemPatch:
      type: object
      additionalProperties: false
      properties: *travelItemProperties
