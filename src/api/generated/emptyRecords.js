// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export const EMPTY_RECORDS = {
  "account": {
    "user": null,
    "family": null,
    "role": null,
    "access": null,
    "members": [],
    "invites": [],
    "receivedInvites": [],
    "calendarFeeds": []
  },
  "account.user": {
    "id": null,
    "email": "",
    "displayName": "",
    "hasAiConsent": false,
    "notifyByPush": false,
    "notifyByEmail": false,
    "remindEntry": false,
    "remindWithdrawal": false,
    "remindCustom": false,
    "remindCancellation": false,
    "remindFinal": false,
    "remindMatch": false,
    "remindChanges": false
  },
  "account.family": {
    "id": null,
    "ownerUserId": null,
    "timezone": null,
    "currency": null,
    "subscriptionActive": false,
    "subscriptionExpiresAt": null
  },
  "account.members": {
    "userId": null,
    "displayName": "",
    "role": null,
    "isScheduleOnly": false,
    "email": ""
  },
  "account.invites": {
    "id": null,
    "email": "",
    "code": "",
    "url": "",
    "status": null,
    "expiresAt": null,
    "isScheduleOnly": false,
    "isMailSent": false
  },
  "account.receivedInvites": {
    "id": null,
    "code": "",
    "ownerName": "",
    "ownerEmail": "",
    "expiresAt": null
  },
  "account.calendarFeeds": {
    "id": null,
    "playerId": null,
    "url": ""
  },
  "players": {
    "id": null,
    "name": "",
    "birthDate": null,
    "playStyle": null,
    "hand": null,
    "allergies": [],
    "nonFoodAllergies": [],
    "colorIndex": null,
    "graduationYear": null,
    "createdAt": null
  },
  "tournaments": {
    "id": null,
    "playerId": null,
    "name": "",
    "startDate": null,
    "endDate": null,
    "venueName": "",
    "address": "",
    "city": "",
    "timezone": null,
    "venueTimezone": null,
    "status": null,
    "entryDeadline": null,
    "withdrawalDeadline": null,
    "lat": null,
    "lng": null,
    "division": "",
    "notes": "",
    "sourceUrl": "",
    "isAlternate": false,
    "circuit": null,
    "level": "",
    "chaperoneName": ""
  },
  "reminders": {
    "id": null,
    "playerId": null,
    "tournamentId": null,
    "travelItemId": null,
    "matchId": null,
    "kind": null,
    "title": "",
    "fireAt": null,
    "deadlineAt": null,
    "isFinal": false,
    "status": null,
    "createdBy": null,
    "changedByUserId": null,
    "sentAt": null
  },
  "checklistItems": {
    "id": null,
    "tournamentId": null,
    "category": null,
    "label": "",
    "done": false,
    "sortOrder": null
  },
  "mealSuggestions": {
    "id": null,
    "playerId": null,
    "title": "",
    "ingredients": [],
    "timing": null,
    "avoidedAllergens": [],
    "checkedAllergies": [],
    "unsafeSiblingIds": [],
    "createdAt": null
  },
  "checklistTemplates": {
    "id": null,
    "category": null,
    "label": ""
  },
  "travelItems": {
    "id": null,
    "tournamentId": null,
    "type": null,
    "confirmation": "",
    "isCancelled": false,
    "expenseId": null,
    "carrier": "",
    "flightNumber": "",
    "departAirport": "",
    "departAt": null,
    "departTimezone": null,
    "arriveAirport": "",
    "arriveAt": null,
    "arriveTimezone": null,
    "name": "",
    "address": "",
    "checkIn": null,
    "checkOut": null,
    "company": "",
    "pickupAt": null,
    "pickupTimezone": null,
    "dropoffAt": null,
    "dropoffTimezone": null,
    "freeCancelUntil": null,
    "freeCancelTimezone": null
  },
  "matches": {
    "id": null,
    "tournamentId": null,
    "event": null,
    "date": null,
    "time": null,
    "isNotBefore": false,
    "round": null,
    "isConsolation": false,
    "siteName": "",
    "siteAddress": "",
    "court": "",
    "opponentName": "",
    "partnerName": "",
    "result": null,
    "notes": ""
  },
  "matches.result": {
    "isWin": false,
    "ending": null,
    "sets": []
  },
  "matches.result.sets": {
    "playerScore": null,
    "opponentScore": null,
    "isMatchTiebreak": false
  },
  "expenses": {
    "id": null,
    "playerId": null,
    "tournamentId": null,
    "amountCents": null,
    "refundCents": null,
    "currency": null,
    "category": null,
    "date": null,
    "note": "",
    "splitId": null,
    "payer": null,
    "firstPayerPercent": null
  },
  "budgets": {
    "id": null,
    "playerId": null,
    "season": null,
    "amountCents": null,
    "currency": null
  },
  "costAgreements": {
    "id": null,
    "isEnabled": false,
    "firstPayerName": "",
    "firstPayerUserId": null,
    "secondPayerName": "",
    "secondPayerUserId": null,
    "firstPayerPercent": null
  },
  "repayments": {
    "id": null,
    "fromPayer": null,
    "toPayer": null,
    "amountCents": null,
    "currency": null,
    "date": null,
    "note": ""
  },
  "collegeSteps": {
    "id": null,
    "playerId": null,
    "stepKey": null,
    "done": false
  },
  "ratings": {
    "id": null,
    "playerId": null,
    "system": null,
    "value": "",
    "recordedOn": null
  },
  "coachContacts": {
    "id": null,
    "playerId": null,
    "school": "",
    "coachName": "",
    "contactedOn": null,
    "method": null,
    "notes": ""
  }
};
