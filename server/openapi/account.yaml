paths:
  /v1/me:
    patch:
      operationId: updateUser
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      description: Deleting the owner deletes the family, and each member gets a new empty one.
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /v1/family:
    patch:
      operationId: updateFamily
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
        - $ref: './common.yaml#/components/parameters/FamilyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FamilyPatch' }
      responses:
        '200':
          description: The updated family.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Family' }
        '204': { $ref: './common.yaml#/components/responses/Repeated' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          email,
          displayName,
          hasAiConsent,
          notifyByPush,
          notifyByEmail,
          remindEntry,
          remindWithdrawal,
          remindCustom,
          remindCancellation,
          remindFinal,
          remindMatch,
          remindChanges,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        email: { type: string }
        displayName: { type: string, minLength: 1, maxLength: 40 }
        hasAiConsent: { type: boolean }
        notifyByPush: { type: boolean }
        notifyByEmail: { type: boolean }
        remindEntry: { type: boolean }
        remindWithdrawal: { type: boolean }
        remindCustom: { type: boolean }
        remindCancellation: { type: boolean }
        remindFinal: { type: boolean }
        remindMatch: { type: boolean }
        remindChanges: { type: boolean }
    UserPatch:
      type: object
      additionalProperties: false
      properties:
        displayName: { $ref: '#/components/schemas/User/properties/displayName' }
        hasAiConsent: { type: boolean }
        notifyByPush: { type: boolean }
        notifyByEmail: { type: boolean }
        remindEntry: { type: boolean }
        remindWithdrawal: { type: boolean }
        remindCustom: { type: boolean }
        remindCancellation: { type: boolean }
        remindFinal: { type: boolean }
        remindMatch: { type: boolean }
        remindChanges: { type: boolean }
    Family:
      type: object
      additionalProperties: false
      required: [id, ownerUserId, timezone, currency, subscriptionActive, subscriptionExpiresAt]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Uuid' }
        ownerUserId: { $ref: './common.yaml#/components/schemas/Uuid' }
        timezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        currency: { $ref: './common.yaml#/components/schemas/Currency' }
        subscriptionActive: { type: boolean }
        subscriptionExpiresAt: { $ref: './common.yaml#/components/schemas/NullableInstant' }
    FamilyPatch:
      type: object
      additionalProperties: false
      properties:
        timezone: { $ref: './common.yaml#/components/schemas/Timezone' }
        currency: { $ref: './common.yaml#/components/schemas/Currency' }
    Member:
      type: object
      additionalProperties: false
      required: [userId, displayName, role, isScheduleOnly]
      properties:
        userId: { $ref: './common.yaml#/components/schemas/Uuid' }
        displayName: { type: string }
        role: { type: string, enum: [owner, member] }
        isScheduleOnly: { type: boolean, description: View-only whatever the subscription. }
        email: { type: string, description: Only with full access. }
    Account:
      type: object
      additionalProperties: false
      required: [user, family, role, access, members, invites, receivedInvites, calendarFeeds]
      properties:
        user: { $ref: '#/components/schemas/User' }
        family: { $ref: '#/components/schemas/Family' }
        role: { type: string, enum: [owner, member] }
        access: { type: string, enum: [full, calendar] }
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
        invites:
          description: Empty for a member.
          type: array
          items: { $ref: './family.yaml#/components/schemas/Invite' }
        receivedInvites:
          description: Empty for a member.
          type: array
          items: { $ref: './family.yaml#/components/schemas/ReceivedInvite' }
        calendarFeeds:
          description: Only those that the user created.
          type: array
          items: { $ref: './calendarFeeds.yaml#/components/schemas/CalendarFeed' }
