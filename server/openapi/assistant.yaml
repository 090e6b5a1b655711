paths:
  /v1/assistant/messages:
    get:
      operationId: listChatMessages
      parameters:
        - name: playerId
          in: query
          required: true
          schema: { $ref: './common.yaml#/components/schemas/Uuid' }
        - name: beforeId
          in: query
          description: The oldest message of the previous page.
          schema: { $ref: './common.yaml#/components/schemas/Uuid' }
      responses:
        '200': { $ref: '#/components/responses/ChatPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: sendChatMessage
      description: >-
        Stores the message and the reply, and returns the latest page. A repeated id changes nothing.
        A failed request stores nothing. A message that needs the model needs hasAiConsent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatMessageCreate' }
      responses:
        '200': { $ref: '#/components/responses/ChatPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/assistant/booking-drafts:
    post:
      operationId: createBookingDraft
      description: Reads a pasted confirmation and stores nothing. Needs hasAiConsent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PastedText' }
      responses:
        '200':
          description: The values that the text contains. Without any, a 422 booking_not_found.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingDraft' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/assistant/tournament-drafts:
    post:
      operationId: createTournamentDraft
      description: Reads a tournament's pasted page and stores nothing. Needs hasAiConsent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PastedText' }
      responses:
        '200':
          description: The values that the text contains. Without a name, a 422 tournament_not_found.
          content:
            application/json:
              schema: { $ref: './tournaments.yaml#/components/schemas/TournamentPatch' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  responses:
    ChatPage:
      description: Up to 30 messages, newest first.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [messages, hasMore]
            properties:
              messages:
                type: array
                items: { $ref: '#/components/schemas/ChatMessage' }
              hasMore: { type: boolean }
  schemas:
    ChatMessageCreate:
      type: object
      additionalProperties: false
      required: [id, playerId, text, timezone]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        text: { type: string, pattern: '\S', maxLength: 10000 }
        timezone: { $ref: './common.yaml#/components/schemas/Timezone' }
    ChatMessage:
      type: object
      additionalProperties: false
      required: [id, playerId, role, text, actions, createdAt]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        playerId: { $ref: './common.yaml#/components/schemas/Uuid' }
        role: { type: string, enum: [user, assistant] }
        text: { type: string, description: Empty when an action is the whole reply. }
        actions:
          type: array
          items: { $ref: '#/components/schemas/ChatAction' }
        createdAt: { $ref: './common.yaml#/components/schemas/Instant' }
    ChatAction:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type:
          {
            type: string,
            enum:
              [
                tournament_draft,
                reminder,
                reminder_question,
                disclaimer,
                medical,
                emergency,
                booking_draft,
                link,
              ],
          }
        draft:
          description: The tournament fields that the source states.
          allOf:
            - $ref: './tournaments.yaml#/components/schemas/TournamentPatch'
        booking: { $ref: '#/components/schemas/BookingDraft' }
        question: { $ref: '#/components/schemas/ReminderQuestion' }
        link: { $ref: '#/components/schemas/ChatLink' }
        reminder:
          description: The reminder as it was created. The reminders collection has its status.
          type: object
          additionalProperties: false
          required: [id, title, fireAt]
          properties:
            id: { $ref: './common.yaml#/components/schemas/Uuid' }
            title: { type: string }
            fireAt: { $ref: './common.yaml#/components/schemas/Instant' }
    ReminderQuestion:
      description: >-
        A reminder that lacks a time. The client answers by creating a reminder with this id and
        title, at one of the choices or at another time.
      type: object
      additionalProperties: false
      required: [id, title, choices]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        title: { type: string }
        choices:
          type: array
          items: { $ref: './common.yaml#/components/schemas/Instant' }
    ChatLink:
      description: A screen that shows the records behind a reply.
      type: object
      additionalProperties: false
      required: [target, title]
      properties:
        target: { type: string, enum: [tournament, expenses, season, calendar, reminders, meals] }
        title: { type: string }
        tournamentId: { $ref: './common.yaml#/components/schemas/Uuid' }
        season: { type: integer }
        category: { type: string, description: An expense category. }
    PastedText:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string, pattern: '\S', maxLength: 20000 }
    WallClock:
      description: A local time as printed, without a zone.
      type: string
      pattern: '^\d{4}-\d\d-\d\dT\d\d:\d\d$'
    BookingDraft:
      description: A zone is present only where the text states one.
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: { type: string, enum: [flight, hotel, car] }
        confirmation: { type: string, maxLength: 60 }
        carrier: { type: string, maxLength: 80 }
        flightNumber: { type: string, maxLength: 20 }
        departAirport: { type: string, maxLength: 60 }
        arriveAirport: { type: string, maxLength: 60 }
        departAt: { $ref: '#/components/schemas/WallClock' }
        arriveAt: { $ref: '#/components/schemas/WallClock' }
        name: { type: string, maxLength: 120 }
        address: { type: string, maxLength: 300 }
        checkIn: { $ref: './common.yaml#/components/schemas/Date' }
        checkOut: { $ref: './common.yaml#/components/schemas/Date' }
        company: { type: string, maxLength: 80 }
        pickupAt: { $ref: '#/components/schemas/WallClock' }
        dropoffAt: { $ref: '#/components/schemas/WallClock' }
        freeCancelUntil: { $ref: '#/components/schemas/WallClock' }
        departTimezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        arriveTimezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        pickupTimezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        dropoffTimezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        freeCancelTimezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        price: { type: string, maxLength: 20, description: The total as written. }
        laterLegs:
          description: The flights after the first.
          type: array
          items:
            type: object
            additionalProperties: false
            properties:
              carrier: { $ref: '#/components/schemas/BookingDraft/properties/carrier' }
              flightNumber: { $ref: '#/components/schemas/BookingDraft/properties/flightNumber' }
              departAirport: { $ref: '#/components/schemas/BookingDraft/properties/departAirport' }
              arriveAirport: { $ref: '#/components/schemas/BookingDraft/properties/arriveAirport' }
              departAt: { $ref: '#/components/schemas/WallClock' }
              departTimezone: { $ref: './common.yaml#/components/schemas/Timezone' }
              arriveAt: { $ref: '#/components/schemas/WallClock' }
              arriveTimezone: { $ref: './common.yaml#/components/schemas/Timezone' }
