openapi: 3.0.3
info:
  title: Changeover API
  version: 1.0.0
  description: >-
    Each feature's operations and schemas are in openapi/. A record of another family is a 404, also
    when it is referenced as a parent; insufficient access is a 403; an invalid field is a 422.
security:
  - session: []
paths:
  /health:
    $ref: './openapi/health.yaml#/paths/~1health'
  /v1/auth/codes:
    $ref: './openapi/auth.yaml#/paths/~1v1~1auth~1codes'
  /v1/auth/sessions:
    $ref: './openapi/auth.yaml#/paths/~1v1~1auth~1sessions'
  /v1/auth/sessions/current:
    $ref: './openapi/auth.yaml#/paths/~1v1~1auth~1sessions~1current'
  /v1/auth/sessions/current/push-token:
    $ref: './openapi/auth.yaml#/paths/~1v1~1auth~1sessions~1current~1push-token'
  /v1/me:
    $ref: './openapi/account.yaml#/paths/~1v1~1me'
  /v1/family:
    $ref: './openapi/account.yaml#/paths/~1v1~1family'
  /v1/me/membership:
    $ref: './openapi/family.yaml#/paths/~1v1~1me~1membership'
  /v1/members/{id}:
    $ref: './openapi/family.yaml#/paths/~1v1~1members~1{id}'
  /v1/invites:
    $ref: './openapi/family.yaml#/paths/~1v1~1invites'
  /v1/invites/accept:
    $ref: './openapi/family.yaml#/paths/~1v1~1invites~1accept'
  /v1/invites/{id}:
    $ref: './openapi/family.yaml#/paths/~1v1~1invites~1{id}'
  /v1/subscription:
    $ref: './openapi/family.yaml#/paths/~1v1~1subscription'
  /v1/calendar-feeds:
    $ref: './openapi/calendarFeeds.yaml#/paths/~1v1~1calendar-feeds'
  /v1/calendar-feeds/{id}:
    $ref: './openapi/calendarFeeds.yaml#/paths/~1v1~1calendar-feeds~1{id}'
  /v1/players/{id}/calendar-feed:
    $ref: './openapi/calendarFeeds.yaml#/paths/~1v1~1players~1{id}~1calendar-feed'
  /calendars/{secret}/changeover.ics:
    $ref: './openapi/calendarFeeds.yaml#/paths/~1calendars~1{secret}~1changeover.ics'
  /invites/{code}:
    $ref: './openapi/pages.yaml#/paths/~1invites~1{code}'
  /unsubscribe/{id}/{signature}:
    $ref: './openapi/pages.yaml#/paths/~1unsubscribe~1{id}~1{signature}'
  /terms:
    $ref: './openapi/pages.yaml#/paths/~1terms'
  /privacy:
    $ref: './openapi/pages.yaml#/paths/~1privacy'
  /v1/sync:
    $ref: './openapi/sync.yaml#/paths/~1v1~1sync'
  /v1/players:
    $ref: './openapi/players.yaml#/paths/~1v1~1players'
  /v1/players/{id}:
    $ref: './openapi/players.yaml#/paths/~1v1~1players~1{id}'
  /v1/tournaments:
    $ref: './openapi/tournaments.yaml#/paths/~1v1~1tournaments'
  /v1/tournaments/{id}:
    $ref: './openapi/tournaments.yaml#/paths/~1v1~1tournaments~1{id}'
  /v1/checklist-items:
    $ref: './openapi/checklistItems.yaml#/paths/~1v1~1checklist-items'
  /v1/checklist-items/{id}:
    $ref: './openapi/checklistItems.yaml#/paths/~1v1~1checklist-items~1{id}'
  /v1/meal-suggestions:
    $ref: './openapi/mealSuggestions.yaml#/paths/~1v1~1meal-suggestions'
  /v1/meal-suggestions/{id}:
    $ref: './openapi/mealSuggestions.yaml#/paths/~1v1~1meal-suggestions~1{id}'
  /v1/players/{id}/meal-suggestions:
    $ref: './openapi/mealSuggestions.yaml#/paths/~1v1~1players~1{id}~1meal-suggestions'
  /v1/checklist-templates:
    $ref: './openapi/checklistTemplates.yaml#/paths/~1v1~1checklist-templates'
  /v1/checklist-templates/{id}:
    $ref: './openapi/checklistTemplates.yaml#/paths/~1v1~1checklist-templates~1{id}'
  /v1/travel-items:
    $ref: './openapi/travelItems.yaml#/paths/~1v1~1travel-items'
  /v1/travel-items/{id}:
    $ref: './openapi/travelItems.yaml#/paths/~1v1~1travel-items~1{id}'
  /v1/matches:
    $ref: './openapi/matches.yaml#/paths/~1v1~1matches'
  /v1/matches/{id}:
    $ref: './openapi/matches.yaml#/paths/~1v1~1matches~1{id}'
  /v1/expenses:
    $ref: './openapi/expenses.yaml#/paths/~1v1~1expenses'
  /v1/expenses/{id}:
    $ref: './openapi/expenses.yaml#/paths/~1v1~1expenses~1{id}'
  /v1/purchases:
    $ref: './openapi/purchases.yaml#/paths/~1v1~1purchases'
  /v1/purchases/{id}:
    $ref: './openapi/purchases.yaml#/paths/~1v1~1purchases~1{id}'
  /v1/budgets:
    $ref: './openapi/budgets.yaml#/paths/~1v1~1budgets'
  /v1/budgets/{id}:
    $ref: './openapi/budgets.yaml#/paths/~1v1~1budgets~1{id}'
  /v1/cost-agreements:
    $ref: './openapi/sharedCosts.yaml#/paths/~1v1~1cost-agreements'
  /v1/cost-agreements/{id}:
    $ref: './openapi/sharedCosts.yaml#/paths/~1v1~1cost-agreements~1{id}'
  /v1/repayments:
    $ref: './openapi/sharedCosts.yaml#/paths/~1v1~1repayments'
  /v1/repayments/{id}:
    $ref: './openapi/sharedCosts.yaml#/paths/~1v1~1repayments~1{id}'
  /v1/college-steps:
    $ref: './openapi/collegeSteps.yaml#/paths/~1v1~1college-steps'
  /v1/college-steps/{id}:
    $ref: './openapi/collegeSteps.yaml#/paths/~1v1~1college-steps~1{id}'
  /v1/ratings:
    $ref: './openapi/ratings.yaml#/paths/~1v1~1ratings'
  /v1/ratings/{id}:
    $ref: './openapi/ratings.yaml#/paths/~1v1~1ratings~1{id}'
  /v1/coach-contacts:
    $ref: './openapi/coachContacts.yaml#/paths/~1v1~1coach-contacts'
  /v1/coach-contacts/{id}:
    $ref: './openapi/coachContacts.yaml#/paths/~1v1~1coach-contacts~1{id}'
  /v1/imports/previews:
    $ref: './openapi/spreadsheets.yaml#/paths/~1v1~1imports~1previews'
  /v1/imports:
    $ref: './openapi/spreadsheets.yaml#/paths/~1v1~1imports'
  /v1/exports:
    $ref: './openapi/spreadsheets.yaml#/paths/~1v1~1exports'
  /v1/reminders:
    $ref: './openapi/reminders.yaml#/paths/~1v1~1reminders'
  /v1/reminders/{id}:
    $ref: './openapi/reminders.yaml#/paths/~1v1~1reminders~1{id}'
  /v1/assistant/messages:
    $ref: './openapi/assistant.yaml#/paths/~1v1~1assistant~1messages'
  /v1/assistant/booking-drafts:
    $ref: './openapi/assistant.yaml#/paths/~1v1~1assistant~1booking-drafts'
  /v1/assistant/tournament-drafts:
    $ref: './openapi/assistant.yaml#/paths/~1v1~1assistant~1tournament-drafts'
components:
  securitySchemes:
    session: { type: http, scheme: bearer }
