// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export const ENUMS = {
  "Invite": {
    "status": [
      "pending",
      "accepted",
      "revoked",
      "expired"
    ]
  },
  "Member": {
    "role": [
      "owner",
      "member"
    ]
  },
  "Account": {
    "role": [
      "owner",
      "member"
    ],
    "access": [
      "full",
      "calendar"
    ]
  },
  "Player": {
    "playStyle": [
      "baseline",
      "all_court",
      "serve_and_volley",
      "counterpuncher"
    ],
    "hand": [
      "left",
      "right"
    ]
  },
  "Tournament": {
    "status": [
      "planned",
      "entered",
      "withdrawn",
      "completed"
    ],
    "circuit": [
      "usta",
      "itf",
      "utr",
      "other"
    ]
  },
  "Reminder": {
    "kind": [
      "entry_deadline",
      "withdrawal_deadline",
      "cancellation_deadline",
      "custom",
      "match",
      "tournament_change"
    ],
    "status": [
      "scheduled",
      "sent",
      "cancelled"
    ],
    "createdBy": [
      "system",
      "assistant",
      "user"
    ]
  },
  "ChecklistItem": {
    "category": [
      "registration",
      "travel",
      "equipment",
      "documents"
    ]
  },
  "MealSuggestion": {
    "timing": [
      "pre_match",
      "between_matches",
      "post_match"
    ]
  },
  "ChecklistTemplate": {
    "category": [
      "registration",
      "travel",
      "equipment",
      "documents"
    ]
  },
  "TravelItem": {
    "type": [
      "flight",
      "hotel",
      "car"
    ]
  },
  "MatchResult": {
    "ending": [
      "played_out",
      "retired",
      "walkover",
      "default"
    ]
  },
  "Match": {
    "event": [
      "singles",
      "doubles"
    ],
    "round": [
      "qualifying",
      "round_robin",
      "round_of_128",
      "round_of_64",
      "round_of_32",
      "round_of_16",
      "quarterfinal",
      "semifinal",
      "final",
      "playoff"
    ]
  },
  "Expense": {
    "category": [
      "entry_fee",
      "travel",
      "equipment",
      "coaching",
      "food",
      "other"
    ],
    "payer": [
      "first",
      "second"
    ]
  },
  "Repayment": {
    "fromPayer": [
      "first",
      "second"
    ],
    "toPayer": [
      "first",
      "second"
    ]
  },
  "Rating": {
    "system": [
      "utr",
      "wtn",
      "usta_ranking",
      "itf_ranking",
      "tennis_recruiting"
    ]
  },
  "CoachContact": {
    "method": [
      "email",
      "call",
      "camp",
      "visit"
    ]
  },
  "PlayerCreate": {
    "playStyle": [
      "baseline",
      "all_court",
      "serve_and_volley",
      "counterpuncher"
    ],
    "hand": [
      "left",
      "right"
    ]
  },
  "PlayerPatch": {
    "playStyle": [
      "baseline",
      "all_court",
      "serve_and_volley",
      "counterpuncher"
    ],
    "hand": [
      "left",
      "right"
    ]
  },
  "InitialChecklistItem": {
    "category": [
      "registration",
      "travel",
      "equipment",
      "documents"
    ]
  },
  "TournamentCreate": {
    "status": [
      "planned",
      "entered",
      "withdrawn",
      "completed"
    ],
    "circuit": [
      "usta",
      "itf",
      "utr",
      "other"
    ]
  },
  "TournamentPatch": {
    "status": [
      "planned",
      "entered",
      "withdrawn",
      "completed"
    ],
    "circuit": [
      "usta",
      "itf",
      "utr",
      "other"
    ]
  },
  "ChecklistItemCreate": {
    "category": [
      "registration",
      "travel",
      "equipment",
      "documents"
    ]
  },
  "ChecklistItemPatch": {
    "category": [
      "registration",
      "travel",
      "equipment",
      "documents"
    ]
  },
  "ChecklistTemplateCreate": {
    "category": [
      "registration",
      "travel",
      "equipment",
      "documents"
    ]
  },
  "ChecklistTemplatePatch": {
    "category": [
      "registration",
      "travel",
      "equipment",
      "documents"
    ]
  },
  "TravelItemCreate": {
    "type": [
      "flight",
      "hotel",
      "car"
    ]
  },
  "TravelItemPatch": {
    "type": [
      "flight",
      "hotel",
      "car"
    ]
  },
  "MatchCreate": {
    "event": [
      "singles",
      "doubles"
    ],
    "round": [
      "qualifying",
      "round_robin",
      "round_of_128",
      "round_of_64",
      "round_of_32",
      "round_of_16",
      "quarterfinal",
      "semifinal",
      "final",
      "playoff"
    ]
  },
  "MatchPatch": {
    "event": [
      "singles",
      "doubles"
    ],
    "round": [
      "qualifying",
      "round_robin",
      "round_of_128",
      "round_of_64",
      "round_of_32",
      "round_of_16",
      "quarterfinal",
      "semifinal",
      "final",
      "playoff"
    ]
  },
  "ExpenseCreate": {
    "category": [
      "entry_fee",
      "travel",
      "equipment",
      "coaching",
      "food",
      "other"
    ],
    "payer": [
      "first",
      "second"
    ]
  },
  "ExpensePatch": {
    "category": [
      "entry_fee",
      "travel",
      "equipment",
      "coaching",
      "food",
      "other"
    ],
    "payer": [
      "first",
      "second"
    ]
  },
  "PurchaseCreate": {
    "category": [
      "entry_fee",
      "travel",
      "equipment",
      "coaching",
      "food",
      "other"
    ],
    "payer": [
      "first",
      "second"
    ]
  },
  "PurchasePatch": {
    "category": [
      "entry_fee",
      "travel",
      "equipment",
      "coaching",
      "food",
      "other"
    ],
    "payer": [
      "first",
      "second"
    ]
  },
  "RepaymentCreate": {
    "fromPayer": [
      "first",
      "second"
    ],
    "toPayer": [
      "first",
      "second"
    ]
  },
  "RepaymentPatch": {
    "fromPayer": [
      "first",
      "second"
    ],
    "toPayer": [
      "first",
      "second"
    ]
  },
  "RatingCreate": {
    "system": [
      "utr",
      "wtn",
      "usta_ranking",
      "itf_ranking",
      "tennis_recruiting"
    ]
  },
  "RatingPatch": {
    "system": [
      "utr",
      "wtn",
      "usta_ranking",
      "itf_ranking",
      "tennis_recruiting"
    ]
  },
  "CoachContactCreate": {
    "method": [
      "email",
      "call",
      "camp",
      "visit"
    ]
  },
  "CoachContactPatch": {
    "method": [
      "email",
      "call",
      "camp",
      "visit"
    ]
  },
  "ImportOptions": {
    "collection": [
      "tournaments",
      "expenses"
    ]
  },
  "ImportRow": {
    "status": [
      "new",
      "duplicate",
      "invalid",
      "skipped"
    ]
  },
  "ImportPreview": {
    "suggestedCollection": [
      "tournaments",
      "expenses"
    ]
  },
  "ReminderCreate": {
    "kind": [
      "custom"
    ]
  },
  "ReminderPatch": {
    "status": [
      "cancelled"
    ]
  },
  "BookingDraft": {
    "type": [
      "flight",
      "hotel",
      "car"
    ]
  },
  "ChatLink": {
    "target": [
      "tournament",
      "expenses",
      "season",
      "calendar",
      "reminders",
      "meals"
    ]
  },
  "ChatAction": {
    "type": [
      "tournament_draft",
      "reminder",
      "reminder_question",
      "disclaimer",
      "medical",
      "emergency",
      "booking_draft",
      "link"
    ]
  },
  "ChatMessage": {
    "role": [
      "user",
      "assistant"
    ]
  }
};

export const MAX_LENGTHS = {
  "SignInCodeRequest": {
    "email": 320
  },
  "SessionRequest": {
    "email": 320,
    "code": 20,
    "timezone": 64
  },
  "PushTokenRequest": {
    "pushToken": 4096
  },
  "UserPatch": {
    "displayName": 40
  },
  "User": {
    "displayName": 40
  },
  "FamilyPatch": {
    "timezone": 64
  },
  "Family": {
    "timezone": 64
  },
  "Player": {
    "name": 40,
    "allergies": 80,
    "nonFoodAllergies": 80
  },
  "Tournament": {
    "name": 80,
    "venueName": 120,
    "address": 300,
    "city": 80,
    "timezone": 64,
    "venueTimezone": 64,
    "division": 80,
    "notes": 5000,
    "sourceUrl": 2000,
    "level": 40,
    "chaperoneName": 80
  },
  "Reminder": {
    "title": 200
  },
  "ChecklistItem": {
    "label": 120
  },
  "ChecklistTemplate": {
    "label": 120
  },
  "TravelItem": {
    "confirmation": 60,
    "carrier": 80,
    "flightNumber": 20,
    "departAirport": 60,
    "departTimezone": 64,
    "arriveAirport": 60,
    "arriveTimezone": 64,
    "name": 120,
    "address": 300,
    "company": 80,
    "pickupTimezone": 64,
    "dropoffTimezone": 64,
    "freeCancelTimezone": 64
  },
  "Match": {
    "siteName": 120,
    "siteAddress": 300,
    "court": 40,
    "opponentName": 80,
    "partnerName": 80,
    "notes": 5000
  },
  "Expense": {
    "note": 5000
  },
  "CostAgreement": {
    "firstPayerName": 40,
    "secondPayerName": 40
  },
  "Repayment": {
    "note": 200
  },
  "CollegeStep": {
    "stepKey": 60
  },
  "Rating": {
    "value": 20
  },
  "CoachContact": {
    "school": 120,
    "coachName": 80,
    "notes": 5000
  },
  "PlayerCreate": {
    "name": 40,
    "allergies": 80,
    "nonFoodAllergies": 80
  },
  "PlayerPatch": {
    "name": 40,
    "nonFoodAllergies": 80,
    "addAllergies": 80,
    "removeAllergies": 80
  },
  "InitialChecklistItem": {
    "label": 120
  },
  "TournamentCreate": {
    "name": 80,
    "venueName": 120,
    "address": 300,
    "city": 80,
    "timezone": 64,
    "venueTimezone": 64,
    "division": 80,
    "notes": 5000,
    "sourceUrl": 2000,
    "level": 40,
    "chaperoneName": 80
  },
  "TournamentPatch": {
    "name": 80,
    "venueName": 120,
    "address": 300,
    "city": 80,
    "timezone": 64,
    "venueTimezone": 64,
    "division": 80,
    "notes": 5000,
    "sourceUrl": 2000,
    "level": 40,
    "chaperoneName": 80
  },
  "ChecklistItemCreate": {
    "label": 120
  },
  "ChecklistItemPatch": {
    "label": 120
  },
  "ChecklistTemplateCreate": {
    "label": 120
  },
  "ChecklistTemplatePatch": {
    "label": 120
  },
  "TravelItemCreate": {
    "confirmation": 60,
    "carrier": 80,
    "flightNumber": 20,
    "departAirport": 60,
    "departTimezone": 64,
    "arriveAirport": 60,
    "arriveTimezone": 64,
    "name": 120,
    "address": 300,
    "company": 80,
    "pickupTimezone": 64,
    "dropoffTimezone": 64,
    "freeCancelTimezone": 64
  },
  "TravelItemPatch": {
    "confirmation": 60,
    "carrier": 80,
    "flightNumber": 20,
    "departAirport": 60,
    "departTimezone": 64,
    "arriveAirport": 60,
    "arriveTimezone": 64,
    "name": 120,
    "address": 300,
    "company": 80,
    "pickupTimezone": 64,
    "dropoffTimezone": 64,
    "freeCancelTimezone": 64
  },
  "MatchCreate": {
    "siteName": 120,
    "siteAddress": 300,
    "court": 40,
    "opponentName": 80,
    "partnerName": 80,
    "notes": 5000
  },
  "MatchPatch": {
    "siteName": 120,
    "siteAddress": 300,
    "court": 40,
    "opponentName": 80,
    "partnerName": 80,
    "notes": 5000
  },
  "ExpenseCreate": {
    "note": 5000
  },
  "ExpensePatch": {
    "note": 5000
  },
  "PurchaseCreate": {
    "note": 5000
  },
  "PurchasePatch": {
    "note": 5000
  },
  "CostAgreementCreate": {
    "firstPayerName": 40,
    "secondPayerName": 40
  },
  "CostAgreementPatch": {
    "firstPayerName": 40,
    "secondPayerName": 40
  },
  "RepaymentCreate": {
    "note": 200
  },
  "RepaymentPatch": {
    "note": 200
  },
  "CollegeStepCreate": {
    "stepKey": 60
  },
  "CollegeStepPatch": {
    "stepKey": 60
  },
  "RatingCreate": {
    "value": 20
  },
  "RatingPatch": {
    "value": 20
  },
  "CoachContactCreate": {
    "school": 120,
    "coachName": 80,
    "notes": 5000
  },
  "CoachContactPatch": {
    "school": 120,
    "coachName": 80,
    "notes": 5000
  },
  "ImportOptions": {
    "sheetName": 200,
    "previewHash": 64
  },
  "ReminderCreate": {
    "title": 200
  },
  "ReminderPatch": {
    "title": 200
  },
  "BookingDraft": {
    "confirmation": 60,
    "carrier": 80,
    "flightNumber": 20,
    "departAirport": 60,
    "arriveAirport": 60,
    "name": 120,
    "address": 300,
    "company": 80,
    "departTimezone": 64,
    "arriveTimezone": 64,
    "pickupTimezone": 64,
    "dropoffTimezone": 64,
    "freeCancelTimezone": 64,
    "price": 20
  },
  "ChatMessageCreate": {
    "text": 10000,
    "timezone": 64
  },
  "PastedText": {
    "text": 20000
  }
};
