paths:
  /v1/invites:
    post:
      operationId: createInvite
      description: >-
        Owner only. E-mails the invite. An address with an open invite gets that one again, with a
        new expiry. Problems: already_member, limit_exceeded, rate_limited.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { type: string, minLength: 1, maxLength: 320 }
                isScheduleOnly:
                  type: boolean
                  description: By default, that of the address's previous invite, or false.
      responses:
        '201':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/invites/accept:
    post:
      operationId: acceptInvite
      description: >-
        Replaces the user's own family, which must be empty. Problems: invite_not_found,
        invite_wrong_address, invite_used, invite_revoked, invite_expired, already_member,
        in_other_family, family_has_players, family_has_members, family_has_subscription.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code: { type: string, minLength: 1, maxLength: 500 }
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/invites/{id}:
    delete:
      operationId: revokeInvite
      description: Owner only.
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/members/{id}:
    patch:
      operationId: updateMember
      description: Owner only. `id` is the member's userId. The owner's own gets owner_has_full_access.
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [isScheduleOnly]
              properties:
                isScheduleOnly: { type: boolean }
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: removeMember
      description: Owner only. `id` is the member's userId. The member gets a new empty family.
      parameters:
        - $ref: './common.yaml#/components/parameters/Id'
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/me/membership:
    delete:
      operationId: leaveFamily
      description: The member gets a new empty family. The owner gets owner_cannot_leave.
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/subscription:
    put:
      operationId: submitReceipt
      description: >-
        Owner only. Never shortens the subscription. Problems: receipt_invalid, receipt_expired,
        receipt_in_use, store_unavailable.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [receipt]
              properties:
                receipt: { type: string, minLength: 1, maxLength: 50000 }
      responses:
        '200':
          description: The family with its subscription.
          content:
            application/json:
              schema: { $ref: './account.yaml#/components/schemas/Family' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    Invite:
      type: object
      additionalProperties: false
      required: [id, email, code, url, status, expiresAt, isScheduleOnly]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        email: { type: string }
        code: { type: string }
        url: { type: string }
        status: { type: string, enum: [pending, accepted, revoked, expired] }
        expiresAt: { $ref: './common.yaml#/components/schemas/Instant' }
        isScheduleOnly: { type: boolean }
        isMailSent: { type: boolean, description: Only in the response of createInvite. }
    ReceivedInvite:
      type: object
      additionalProperties: false
      required: [id, code, ownerName, ownerEmail, expiresAt]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        code: { type: string }
        ownerName: { type: string }
        ownerEmail: { type: string }
        expiresAt: { $ref: './common.yaml#/components/schemas/Instant' }
