paths:
  /v1/auth/codes:
    post:
      operationId: sendSignInCode
      description: E-mails a code. Known and unknown addresses get the same response.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/auth/sessions:
    post:
      operationId: createSession
      description: The first sign-in creates a family with the given timezone and currency.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionRequest' }
      responses:
        '201':
          description: The bearer token of the new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/auth/sessions/current:
    delete:
      operationId: deleteSession
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/auth/sessions/current/push-token:
    put:
      operationId: setPushToken
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
    SessionRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        code: { type: string, minLength: 1, maxLength: 20 }
        timezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        currency: { $ref: './common.yaml#/components/schemas/Currency' }
    Session:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string }
    PushTokenRequest:
      type: object
      additionalProperties: false
      required: [pushToken]
      properties:
        pushToken: { type: string, minLength: 1, maxLength: 4096, nullable: true }
