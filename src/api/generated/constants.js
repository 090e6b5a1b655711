// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export const ENUMS = {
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
  "Member": {
    "role": [
      "owner",
      "member"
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
    ]
  },
  "TournamentPatch": {
    "status": [
      "planned",
      "entered",
      "withdrawn",
      "completed"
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
  }
};

export const MAX_LENGTHS = {
  "User": {
    "displayName": 40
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
    "division": 80,
    "notes": 5000,
    "sourceUrl": 2000
  },
  "ChecklistItem": {
    "label": 120
  },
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
  "FamilyPatch": {
    "timezone": 64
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
    "division": 80,
    "notes": 5000,
    "sourceUrl": 2000
  },
  "TournamentPatch": {
    "name": 80,
    "venueName": 120,
    "address": 300,
    "city": 80,
    "timezone": 64,
    "division": 80,
    "notes": 5000,
    "sourceUrl": 2000
  },
  "ChecklistItemCreate": {
    "label": 120
  },
  "ChecklistItemPatch": {
    "label": 120
  }
};
