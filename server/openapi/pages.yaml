paths:
  /invites/{code}:
    get:
      operationId: getInvitePage
      description: Opens the app and shows the code. Loading it does not use the invite.
      security: []
      parameters:
        - { name: code, in: path, required: true, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '404': { $ref: '#/components/responses/Page' }
        '410': { $ref: '#/components/responses/Page' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /unsubscribe/{id}/{signature}:
    get:
      operationId: getUnsubscribePage
      description: Asks before turning off the reminder e-mails of the user with this id.
      security: []
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - { name: signature, in: path, required: true, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '404': { $ref: '#/components/responses/Page' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: unsubscribeUser
      description: Turns off notifyByEmail (RFC 8058). The body is ignored.
      security: []
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
        - { name: signature, in: path, required: true, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '404': { $ref: '#/components/responses/Page' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /terms:
    get:
      operationId: getTermsPage
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /privacy:
    get:
      operationId: getPrivacyPage
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
components:
  responses:
    Page:
      description: A page for a browser.
      content:
        text/html:
          schema: { type: string }
