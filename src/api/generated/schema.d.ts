// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description E-mails a code. Known and unknown addresses get the same response. */
        post: operations["sendSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description The first sign-in creates a family with the given timezone and currency. */
        post: operations["createSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sessions/current": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/auth/sessions/current/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["setPushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Deleting the owner deletes the family, and each member gets a new empty one. */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch: operations["updateUser"];
        trace?: never;
    };
    "/v1/family": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateFamily"];
        trace?: never;
    };
    "/v1/me/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description The member gets a new empty family. The owner gets owner_cannot_leave. */
        delete: operations["leaveFamily"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Owner only. `id` is the member's userId. The member gets a new empty family. */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        /** @description Owner only. `id` is the member's userId. The owner's own gets owner_has_full_access. */
        patch: operations["updateMember"];
        trace?: never;
    };
    "/v1/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Owner only. E-mails the invite. An address with an open invite gets that one again, with a new expiry. Problems: already_member, limit_exceeded, rate_limited. */
        post: operations["createInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/invites/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Replaces the user's own family, which must be empty. Problems: invite_not_found, invite_wrong_address, invite_used, invite_revoked, invite_expired, already_member, in_other_family, family_has_players, family_has_members, family_has_subscription. */
        post: operations["acceptInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/invites/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Owner only. */
        delete: operations["revokeInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Owner only. Never shortens the subscription. Problems: receipt_invalid, receipt_expired, receipt_in_use, store_unavailable. */
        put: operations["submitReceipt"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/calendar-feeds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Any member. The caller's feed of the whole family; an existing one is returned. */
        post: operations["createFamilyFeed"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/calendar-feeds/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description A feed that another user created is a 404. */
        delete: operations["revokeCalendarFeed"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/players/{id}/calendar-feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Owner only. A feed of this player alone; an existing one is returned. */
        post: operations["createPlayerFeed"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/calendars/{secret}/changeover.ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The secret is the only credential. An unknown or revoked one is a 404, and more than 120 downloads in an hour are a 429. */
        get: operations["getCalendarFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Opens the app and shows the code. Loading it does not use the invite. */
        get: operations["getInvitePage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/unsubscribe/{id}/{signature}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Asks before turning off the reminder e-mails of the user with this id. */
        get: operations["getUnsubscribePage"];
        put?: never;
        /** @description Turns off notifyByEmail (RFC 8058). The body is ignored. */
        post: operations["unsubscribeUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTermsPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPrivacyPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["pullChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/players": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPlayers"];
        put?: never;
        post: operations["createPlayer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/players/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deletePlayer"];
        options?: never;
        head?: never;
        patch: operations["updatePlayer"];
        trace?: never;
    };
    "/v1/tournaments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTournaments"];
        put?: never;
        /** @description Without checklistItems, the tournament gets the default checklist. withdrawalDeadline must not be after endDate in timezone. entryDeadline may be, because app 1.0.0 could queue that. */
        post: operations["createTournament"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/tournaments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteTournament"];
        options?: never;
        head?: never;
        patch: operations["updateTournament"];
        trace?: never;
    };
    "/v1/checklist-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listChecklistItems"];
        put?: never;
        /** @description Creating an existing id returns the stored record. */
        post: operations["createChecklistItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/checklist-items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteChecklistItem"];
        options?: never;
        head?: never;
        patch: operations["updateChecklistItem"];
        trace?: never;
    };
    "/v1/meal-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMealSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/meal-suggestions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteMealSuggestion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/players/{id}/meal-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Saves and returns the proposed meals that pass the filter, which may be none. The model proposes them, or the catalog does when the model is not configured, not permitted, over its quota or failing. Answers 422 unresolved_allergies while an allergy is not understood; each of its errors has one such allergy as its detail. */
        post: operations["suggestMeals"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/checklist-templates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listChecklistTemplates"];
        put?: never;
        post: operations["createChecklistTemplate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/checklist-templates/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteChecklistTemplate"];
        options?: never;
        head?: never;
        patch: operations["updateChecklistTemplate"];
        trace?: never;
    };
    "/v1/travel-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTravelItems"];
        put?: never;
        /** @description A flight requires carrier, departAt and arriveAt; a hotel name, checkIn and checkOut; a car company, pickupAt and dropoffAt. An omitted zone defaults to the tournament's venueTimezone, or else to its timezone. */
        post: operations["createTravelItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/travel-items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteTravelItem"];
        options?: never;
        head?: never;
        patch: operations["updateTravelItem"];
        trace?: never;
    };
    "/v1/matches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMatches"];
        put?: never;
        /** @description A tournament holds at most 40 matches, each within 7 days of its dates. */
        post: operations["createMatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/matches/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteMatch"];
        options?: never;
        head?: never;
        patch: operations["updateMatch"];
        trace?: never;
    };
    "/v1/expenses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listExpenses"];
        put?: never;
        /** @description Creating an existing id returns the stored record, or with a splitId updates it. */
        post: operations["createExpense"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/expenses/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteExpense"];
        options?: never;
        head?: never;
        patch: operations["updateExpense"];
        trace?: never;
    };
    "/v1/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description A purchase is one expense, or the expenses with one splitId, and its id is that splitId or else the expense's id. These routes write all of its shares or none. Creating an existing id returns the stored shares, or a 409 when their total or currency differs. */
        post: operations["createPurchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/purchases/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deletePurchase"];
        options?: never;
        head?: never;
        patch: operations["updatePurchase"];
        trace?: never;
    };
    "/v1/budgets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBudgets"];
        put?: never;
        /** @description id is the UUID v5 of season in the namespace playerId. Creating an existing id updates the record. */
        post: operations["createBudget"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/budgets/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteBudget"];
        options?: never;
        head?: never;
        patch: operations["updateBudget"];
        trace?: never;
    };
    "/v1/cost-agreements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCostAgreements"];
        put?: never;
        /** @description Turns shared costs on. id is the UUID v5 of "cost-agreement" in the namespace of the family's id. Creating an existing id updates the record. */
        post: operations["createCostAgreement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/cost-agreements/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateCostAgreement"];
        trace?: never;
    };
    "/v1/repayments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listRepayments"];
        put?: never;
        post: operations["createRepayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/repayments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteRepayment"];
        options?: never;
        head?: never;
        patch: operations["updateRepayment"];
        trace?: never;
    };
    "/v1/college-steps": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCollegeSteps"];
        put?: never;
        /** @description id is the UUID v5 of stepKey in the namespace playerId. Creating an existing id updates the record. */
        post: operations["createCollegeStep"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/college-steps/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteCollegeStep"];
        options?: never;
        head?: never;
        patch: operations["updateCollegeStep"];
        trace?: never;
    };
    "/v1/ratings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listRatings"];
        put?: never;
        post: operations["createRating"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/ratings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteRating"];
        options?: never;
        head?: never;
        patch: operations["updateRating"];
        trace?: never;
    };
    "/v1/coach-contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCoachContacts"];
        put?: never;
        post: operations["createCoachContact"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/coach-contacts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteCoachContact"];
        options?: never;
        head?: never;
        patch: operations["updateCoachContact"];
        trace?: never;
    };
    "/v1/imports/previews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reads a spreadsheet and saves nothing. Problem codes: file_too_large, workbook_too_large, too_many_rows, too_many_columns, no_rows, malformed_csv (errors[0].field is rows.N), unreadable_workbook, legacy_workbook, unsupported_file, preview_timeout, family_busy. */
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Takes the preview's request with previewHash, and saves its rows in one transaction. 409 preview_outdated when the rows differ from the previewed ones. */
        post: operations["confirmImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description 404 nothing_to_export when no record matches. */
        post: operations["exportSeason"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listReminders"];
        put?: never;
        /** @description Creates a custom reminder. A fireAt up to 24 hours ago is sent at once. */
        post: operations["createReminder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/reminders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description 403 unless the reminder is custom. */
        delete: operations["deleteReminder"];
        options?: never;
        head?: never;
        /** @description 403 unless the reminder is custom. */
        patch: operations["updateReminder"];
        trace?: never;
    };
    "/v1/assistant/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listChatMessages"];
        put?: never;
        /** @description Stores the message and the reply, and returns the latest page. A repeated id changes nothing. A failed request stores nothing. A message that needs the model needs hasAiConsent. */
        post: operations["sendChatMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/assistant/booking-drafts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reads a pasted confirmation and stores nothing. Needs hasAiConsent. */
        post: operations["createBookingDraft"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/v1/assistant/tournament-drafts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reads a tournament's pasted page and stores nothing. Needs hasAiConsent. */
        post: operations["createTournamentDraft"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        FieldError: {
            field: string;
            code: string;
            detail: string;
        };
        /** @description An RFC 9457 problem document. */
        Problem: {
            type: string;
            title: string;
            status: number;
            /** @description Stable and in snake_case. */
            code: string;
            detail: string;
            errors?: components["schemas"]["FieldError"][];
            /** @description The limit that the request exceeded. */
            limit?: number;
        };
        SignInCodeRequest: {
            email: string;
        };
        /**
         * Format: time-zone
         * @description An IANA zone name.
         */
        Timezone: string;
        /** @description An ISO 4217 code. */
        Currency: string;
        SessionRequest: {
            email: string;
            code: string;
            timezone?: components["schemas"]["Timezone"];
            currency?: components["schemas"]["Currency"];
        };
        Session: {
            token: string;
        };
        PushTokenRequest: {
            pushToken: string | null;
        };
        /**
         * Format: uuid
         * @description Lowercase.
         */
        Uuid: string;
        displayName: string;
        UserPatch: {
            displayName?: components["schemas"]["displayName"];
            hasAiConsent?: boolean;
            notifyByPush?: boolean;
            notifyByEmail?: boolean;
            remindEntry?: boolean;
            remindWithdrawal?: boolean;
            remindCustom?: boolean;
            remindCancellation?: boolean;
            remindFinal?: boolean;
            remindMatch?: boolean;
            remindChanges?: boolean;
        };
        User: {
            id: components["schemas"]["Uuid"];
            email: string;
            displayName: string;
            hasAiConsent: boolean;
            notifyByPush: boolean;
            notifyByEmail: boolean;
            remindEntry: boolean;
            remindWithdrawal: boolean;
            remindCustom: boolean;
            remindCancellation: boolean;
            remindFinal: boolean;
            remindMatch: boolean;
            remindChanges: boolean;
        };
        FamilyPatch: {
            timezone?: components["schemas"]["Timezone"];
            currency?: components["schemas"]["Currency"];
        };
        /** Format: date-time */
        NullableInstant: string | null;
        Family: {
            id: components["schemas"]["Uuid"];
            ownerUserId: components["schemas"]["Uuid"];
            timezone: components["schemas"]["Timezone"];
            currency: components["schemas"]["Currency"];
            subscriptionActive: boolean;
            subscriptionExpiresAt: components["schemas"]["NullableInstant"];
        };
        /** Format: date-time */
        Instant: string;
        Invite: {
            id: components["schemas"]["Uuid"];
            email: string;
            code: string;
            url: string;
            /** @enum {string} */
            status: "pending" | "accepted" | "revoked" | "expired";
            expiresAt: components["schemas"]["Instant"];
            isScheduleOnly: boolean;
            /** @description Only in the response of createInvite. */
            isMailSent?: boolean;
        };
        /** Format: uuid */
        NullableUuid: string | null;
        CalendarFeed: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["NullableUuid"];
            url: string;
        };
        Member: {
            userId: components["schemas"]["Uuid"];
            displayName: string;
            /** @enum {string} */
            role: "owner" | "member";
            /** @description View-only whatever the subscription. */
            isScheduleOnly: boolean;
            /** @description Only with full access. */
            email?: string;
        };
        ReceivedInvite: {
            id: components["schemas"]["Uuid"];
            code: string;
            ownerName: string;
            ownerEmail: string;
            expiresAt: components["schemas"]["Instant"];
        };
        Account: {
            user: components["schemas"]["User"];
            family: components["schemas"]["Family"];
            /** @enum {string} */
            role: "owner" | "member";
            /** @enum {string} */
            access: "full" | "calendar";
            members: components["schemas"]["Member"][];
            /** @description Empty for a member. */
            invites: components["schemas"]["Invite"][];
            /** @description Empty for a member. */
            receivedInvites: components["schemas"]["ReceivedInvite"][];
            /** @description Only those that the user created. */
            calendarFeeds: components["schemas"]["CalendarFeed"][];
        };
        /**
         * Format: date
         * @description A calendar date from 1900 to 2199.
         */
        Date: string;
        AllergyList: string[];
        /** @description Calendar access receives only the required fields. */
        Player: {
            id: components["schemas"]["Uuid"];
            name: string;
            birthDate?: components["schemas"]["Date"];
            /** @enum {string} */
            playStyle?: "baseline" | "all_court" | "serve_and_volley" | "counterpuncher";
            /** @enum {string} */
            hand?: "left" | "right";
            allergies?: components["schemas"]["AllergyList"];
            nonFoodAllergies?: components["schemas"]["AllergyList"];
            colorIndex: number;
            graduationYear?: number | null;
            createdAt?: components["schemas"]["Instant"];
        };
        /** Format: time-zone */
        NullableTimezone: string | null;
        /** @description Calendar access receives only the required fields. timezone is the zone of the deadlines; venueTimezone is the zone of the venue, and null until it is known. */
        Tournament: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            name: string;
            startDate: components["schemas"]["Date"];
            endDate: components["schemas"]["Date"];
            venueName: string;
            address: string;
            city: string;
            timezone: components["schemas"]["Timezone"];
            venueTimezone: components["schemas"]["NullableTimezone"];
            /** @enum {string} */
            status: "planned" | "entered" | "withdrawn" | "completed";
            entryDeadline: components["schemas"]["NullableInstant"];
            withdrawalDeadline: components["schemas"]["NullableInstant"];
            lat: number | null;
            lng: number | null;
            division?: string;
            notes?: string;
            sourceUrl?: string;
            isAlternate: boolean;
            /** @enum {string|null} */
            circuit: "usta" | "itf" | "utr" | "other" | null;
            /** @description Such as L4 or J60, or free text. */
            level: string;
            /** @description The adult who goes along. */
            chaperoneName: string;
        };
        Reminder: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            tournamentId: components["schemas"]["NullableUuid"];
            travelItemId: components["schemas"]["NullableUuid"];
            matchId: components["schemas"]["NullableUuid"];
            /** @enum {string} */
            kind: "entry_deadline" | "withdrawal_deadline" | "cancellation_deadline" | "custom" | "match" | "tournament_change";
            title: string;
            fireAt: components["schemas"]["Instant"];
            deadlineAt: components["schemas"]["NullableInstant"];
            isFinal: boolean;
            /** @enum {string} */
            status: "scheduled" | "sent" | "cancelled";
            /** @enum {string} */
            createdBy: "system" | "assistant" | "user";
            changedByUserId: components["schemas"]["NullableUuid"];
            sentAt: components["schemas"]["NullableInstant"];
        };
        ChecklistItem: {
            id: components["schemas"]["Uuid"];
            tournamentId: components["schemas"]["Uuid"];
            /** @enum {string} */
            category: "registration" | "travel" | "equipment" | "documents";
            label: string;
            done: boolean;
            sortOrder: number;
        };
        MealSuggestion: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            title: string;
            ingredients: string[];
            /** @enum {string} */
            timing: "pre_match" | "between_matches" | "post_match";
            /** @description The checked allergies that are foods. */
            avoidedAllergens: string[];
            /** @description A client must hide the meal while this lacks one of the player's allergies. */
            checkedAllergies: string[];
            /** @description The family's other players for whom the meal does not pass the filter. */
            unsafeSiblingIds: components["schemas"]["Uuid"][];
            createdAt: components["schemas"]["Instant"];
        };
        /** @description An item that is added to the default checklist of the family's future tournaments. */
        ChecklistTemplate: {
            id: components["schemas"]["Uuid"];
            /** @enum {string} */
            category: "registration" | "travel" | "equipment" | "documents";
            label: string;
        };
        /** Format: date */
        NullableDate: string | null;
        /** @description The fields of the other types are empty. */
        TravelItem: {
            id: components["schemas"]["Uuid"];
            tournamentId: components["schemas"]["Uuid"];
            /** @enum {string} */
            type: "flight" | "hotel" | "car";
            confirmation: string;
            isCancelled: boolean;
            /**
             * Format: uuid
             * @description The expense that holds the price. It may have been deleted since.
             */
            expenseId: string | null;
            carrier: string;
            flightNumber: string;
            departAirport: string;
            departAt: components["schemas"]["NullableInstant"];
            departTimezone: components["schemas"]["NullableTimezone"];
            arriveAirport: string;
            arriveAt: components["schemas"]["NullableInstant"];
            arriveTimezone: components["schemas"]["NullableTimezone"];
            name: string;
            address: string;
            checkIn: components["schemas"]["NullableDate"];
            checkOut: components["schemas"]["NullableDate"];
            company: string;
            pickupAt: components["schemas"]["NullableInstant"];
            pickupTimezone: components["schemas"]["NullableTimezone"];
            dropoffAt: components["schemas"]["NullableInstant"];
            dropoffTimezone: components["schemas"]["NullableTimezone"];
            freeCancelUntil: components["schemas"]["NullableInstant"];
            freeCancelTimezone: components["schemas"]["NullableTimezone"];
        };
        /** @description Games, or points in a match tiebreak. */
        MatchSet: {
            playerScore: number;
            opponentScore: number;
            isMatchTiebreak: boolean;
        };
        /** @description One field, so that two people's scores are never merged into a third. */
        MatchResult: {
            isWin: boolean;
            /** @enum {string} */
            ending: "played_out" | "retired" | "walkover" | "default";
            sets: components["schemas"]["MatchSet"][];
        } | null;
        /** @description Calendar access receives every field except notes. */
        Match: {
            id: components["schemas"]["Uuid"];
            tournamentId: components["schemas"]["Uuid"];
            /** @enum {string} */
            event: "singles" | "doubles";
            date: components["schemas"]["Date"];
            /** @description HH:mm at the venue, or null while it is to be announced. */
            time: string | null;
            isNotBefore: boolean;
            /** @enum {string|null} */
            round: "qualifying" | "round_robin" | "round_of_128" | "round_of_64" | "round_of_32" | "round_of_16" | "quarterfinal" | "semifinal" | "final" | "playoff" | null;
            isConsolation: boolean;
            /** @description A site other than the venue. */
            siteName: string;
            siteAddress: string;
            court: string;
            opponentName: string;
            partnerName: string;
            result: components["schemas"]["MatchResult"];
            notes?: string;
        };
        /** @description Amounts are hundredths of the currency unit, in every currency. */
        Expense: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            tournamentId: components["schemas"]["NullableUuid"];
            amountCents: number;
            refundCents: number;
            currency: components["schemas"]["Currency"];
            /** @enum {string} */
            category: "entry_fee" | "travel" | "equipment" | "coaching" | "food" | "other";
            date: components["schemas"]["Date"];
            note: string;
            /**
             * Format: uuid
             * @description The same on each player's share of one purchase. The shares have one currency, category, date, note, payer and percentage: a new share takes them from the others, and an update changes them on all. An update to null deletes the other shares.
             */
            splitId: string | null;
            /**
             * @description Who paid, of the two payers in the family's cost agreement.
             * @enum {string|null}
             */
            payer: "first" | "second" | null;
            /** @description What the first payer bears. null when the expense is not shared. */
            firstPayerPercent: number | null;
        };
        Budget: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            season: number;
            amountCents: number;
            currency: components["schemas"]["Currency"];
        };
        /** @description Who shares the family's costs, and how. A family has at most one. */
        CostAgreement: {
            id: components["schemas"]["Uuid"];
            /** @description Whether forms ask who paid. */
            isEnabled: boolean;
            firstPayerName: string;
            firstPayerUserId: components["schemas"]["NullableUuid"];
            secondPayerName: string;
            secondPayerUserId: components["schemas"]["NullableUuid"];
            /** @description What the first payer bears of a new expense. The second bears the rest. */
            firstPayerPercent: number;
        };
        /**
         * @description One of the two payers of the family's cost agreement.
         * @enum {string}
         */
        Payer: "first" | "second";
        /** @description Money that one payer gave the other. It is never spending. */
        Repayment: {
            id: components["schemas"]["Uuid"];
            fromPayer: components["schemas"]["Payer"];
            toPayer: components["schemas"]["Payer"];
            amountCents: number;
            currency: components["schemas"]["Currency"];
            date: components["schemas"]["Date"];
            note: string;
        };
        CollegeStep: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            stepKey: string;
            done: boolean;
        };
        /** @description value is a number in the range of its system, or blue_chip for tennis_recruiting. */
        Rating: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            /** @enum {string} */
            system: "utr" | "wtn" | "usta_ranking" | "itf_ranking" | "tennis_recruiting";
            value: string;
            recordedOn: components["schemas"]["Date"];
        };
        CoachContact: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            school: string;
            coachName: string;
            contactedOn: components["schemas"]["Date"];
            /** @enum {string} */
            method: "email" | "call" | "camp" | "visit";
            notes: string;
        };
        Changes: {
            players?: components["schemas"]["Player"][];
            tournaments?: components["schemas"]["Tournament"][];
            reminders?: components["schemas"]["Reminder"][];
            checklistItems?: components["schemas"]["ChecklistItem"][];
            mealSuggestions?: components["schemas"]["MealSuggestion"][];
            checklistTemplates?: components["schemas"]["ChecklistTemplate"][];
            travelItems?: components["schemas"]["TravelItem"][];
            matches?: components["schemas"]["Match"][];
            expenses?: components["schemas"]["Expense"][];
            budgets?: components["schemas"]["Budget"][];
            costAgreements?: components["schemas"]["CostAgreement"][];
            repayments?: components["schemas"]["Repayment"][];
            collegeSteps?: components["schemas"]["CollegeStep"][];
            ratings?: components["schemas"]["Rating"][];
            coachContacts?: components["schemas"]["CoachContact"][];
        };
        /** @description account is present on a reset and when it changed. Empty collections are omitted. */
        Pull: {
            cursor: string;
            /** @description The changes replace all cached records. */
            isReset: boolean;
            /** @description True when the client must pull again with this cursor. The pages up to the first one without it, applied in order, give the family's state at one instant. */
            hasMore?: boolean;
            account?: components["schemas"]["Account"];
            changes: components["schemas"]["Changes"];
            /** @description Ids of deleted records by collection. */
            deletions: {
                [key: string]: components["schemas"]["Uuid"][];
            };
        };
        PlayerCreate: {
            id: components["schemas"]["Uuid"];
            name: string;
            birthDate: components["schemas"]["Date"];
            /** @enum {string} */
            playStyle: "baseline" | "all_court" | "serve_and_volley" | "counterpuncher";
            /** @enum {string} */
            hand: "left" | "right";
            allergies?: components["schemas"]["AllergyList"];
            nonFoodAllergies?: components["schemas"]["AllergyList"];
            colorIndex?: number;
            graduationYear?: number | null;
            createdAt?: components["schemas"]["Instant"];
        };
        name: string;
        /** @enum {string} */
        playStyle: "baseline" | "all_court" | "serve_and_volley" | "counterpuncher";
        /** @enum {string} */
        hand: "left" | "right";
        colorIndex: number;
        graduationYear: number | null;
        PlayerPatch: {
            name?: components["schemas"]["name"];
            birthDate?: components["schemas"]["Date"];
            playStyle?: components["schemas"]["playStyle"];
            hand?: components["schemas"]["hand"];
            colorIndex?: components["schemas"]["colorIndex"];
            graduationYear?: components["schemas"]["graduationYear"];
            nonFoodAllergies?: components["schemas"]["AllergyList"];
            addAllergies?: components["schemas"]["AllergyList"];
            removeAllergies?: components["schemas"]["AllergyList"];
        };
        "properties-name": string;
        venueName: string;
        address: string;
        city: string;
        /** @enum {string} */
        status: "planned" | "entered" | "withdrawn" | "completed";
        lat: number | null;
        lng: number | null;
        division: string;
        notes: string;
        sourceUrl: string;
        isAlternate: boolean;
        /** @enum {string|null} */
        circuit: "usta" | "itf" | "utr" | "other" | null;
        /** @description Such as L4 or J60, or free text. */
        level: string;
        /** @description The adult who goes along. */
        chaperoneName: string;
        /** @description An item that is created with its tournament. */
        InitialChecklistItem: {
            id: components["schemas"]["Uuid"];
            tournamentId?: components["schemas"]["Uuid"];
            /** @enum {string} */
            category: "registration" | "travel" | "equipment" | "documents";
            label: string;
            done?: boolean;
            sortOrder?: number;
        };
        TournamentCreate: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            name: components["schemas"]["properties-name"];
            startDate: components["schemas"]["Date"];
            endDate: components["schemas"]["Date"];
            venueName?: components["schemas"]["venueName"];
            address?: components["schemas"]["address"];
            city?: components["schemas"]["city"];
            timezone?: components["schemas"]["Timezone"];
            venueTimezone?: components["schemas"]["NullableTimezone"];
            status?: components["schemas"]["status"];
            entryDeadline?: components["schemas"]["NullableInstant"];
            withdrawalDeadline?: components["schemas"]["NullableInstant"];
            lat?: components["schemas"]["lat"];
            lng?: components["schemas"]["lng"];
            division?: components["schemas"]["division"];
            notes?: components["schemas"]["notes"];
            sourceUrl?: components["schemas"]["sourceUrl"];
            isAlternate?: components["schemas"]["isAlternate"];
            circuit?: components["schemas"]["circuit"];
            level?: components["schemas"]["level"];
            chaperoneName?: components["schemas"]["chaperoneName"];
            checklistItems?: components["schemas"]["InitialChecklistItem"][];
        };
        TournamentPatch: {
            id?: components["schemas"]["Uuid"];
            playerId?: components["schemas"]["Uuid"];
            name?: string;
            startDate?: components["schemas"]["Date"];
            endDate?: components["schemas"]["Date"];
            venueName?: string;
            address?: string;
            city?: string;
            timezone?: components["schemas"]["Timezone"];
            venueTimezone?: components["schemas"]["NullableTimezone"];
            /** @enum {string} */
            status?: "planned" | "entered" | "withdrawn" | "completed";
            entryDeadline?: components["schemas"]["NullableInstant"];
            withdrawalDeadline?: components["schemas"]["NullableInstant"];
            lat?: number | null;
            lng?: number | null;
            division?: string;
            notes?: string;
            sourceUrl?: string;
            isAlternate?: boolean;
            /** @enum {string|null} */
            circuit?: "usta" | "itf" | "utr" | "other" | null;
            /** @description Such as L4 or J60, or free text. */
            level?: string;
            /** @description The adult who goes along. */
            chaperoneName?: string;
        };
        ChecklistItemCreate: {
            id: components["schemas"]["Uuid"];
            tournamentId: components["schemas"]["Uuid"];
            /** @enum {string} */
            category: "registration" | "travel" | "equipment" | "documents";
            label: string;
            done?: boolean;
            sortOrder?: number;
        };
        ChecklistItemPatch: {
            id?: components["schemas"]["Uuid"];
            tournamentId?: components["schemas"]["Uuid"];
            /** @enum {string} */
            category?: "registration" | "travel" | "equipment" | "documents";
            label?: string;
            done?: boolean;
            sortOrder?: number;
        };
        ChecklistTemplateCreate: {
            id: components["schemas"]["Uuid"];
            /** @enum {string} */
            category: "registration" | "travel" | "equipment" | "documents";
            label: string;
        };
        ChecklistTemplatePatch: {
            id?: components["schemas"]["Uuid"];
            /** @enum {string} */
            category?: "registration" | "travel" | "equipment" | "documents";
            label?: string;
        };
        TravelItemCreate: {
            id: components["schemas"]["Uuid"];
            tournamentId: components["schemas"]["Uuid"];
            /** @enum {string} */
            type: "flight" | "hotel" | "car";
            confirmation?: string;
            isCancelled?: boolean;
            /**
             * Format: uuid
             * @description The expense that holds the price. It may have been deleted since.
             */
            expenseId?: string | null;
            carrier?: string;
            flightNumber?: string;
            departAirport?: string;
            departAt?: components["schemas"]["NullableInstant"];
            departTimezone?: components["schemas"]["NullableTimezone"];
            arriveAirport?: string;
            arriveAt?: components["schemas"]["NullableInstant"];
            arriveTimezone?: components["schemas"]["NullableTimezone"];
            name?: string;
            address?: string;
            checkIn?: components["schemas"]["NullableDate"];
            checkOut?: components["schemas"]["NullableDate"];
            company?: string;
            pickupAt?: components["schemas"]["NullableInstant"];
            pickupTimezone?: components["schemas"]["NullableTimezone"];
            dropoffAt?: components["schemas"]["NullableInstant"];
            dropoffTimezone?: components["schemas"]["NullableTimezone"];
            freeCancelUntil?: components["schemas"]["NullableInstant"];
            freeCancelTimezone?: components["schemas"]["NullableTimezone"];
        };
        TravelItemPatch: {
            id?: components["schemas"]["Uuid"];
            tournamentId?: components["schemas"]["Uuid"];
            /** @enum {string} */
            type?: "flight" | "hotel" | "car";
            confirmation?: string;
            isCancelled?: boolean;
            /**
             * Format: uuid
             * @description The expense that holds the price. It may have been deleted since.
             */
            expenseId?: string | null;
            carrier?: string;
            flightNumber?: string;
            departAirport?: string;
            departAt?: components["schemas"]["NullableInstant"];
            departTimezone?: components["schemas"]["NullableTimezone"];
            arriveAirport?: string;
            arriveAt?: components["schemas"]["NullableInstant"];
            arriveTimezone?: components["schemas"]["NullableTimezone"];
            name?: string;
            address?: string;
            checkIn?: components["schemas"]["NullableDate"];
            checkOut?: components["schemas"]["NullableDate"];
            company?: string;
            pickupAt?: components["schemas"]["NullableInstant"];
            pickupTimezone?: components["schemas"]["NullableTimezone"];
            dropoffAt?: components["schemas"]["NullableInstant"];
            dropoffTimezone?: components["schemas"]["NullableTimezone"];
            freeCancelUntil?: components["schemas"]["NullableInstant"];
            freeCancelTimezone?: components["schemas"]["NullableTimezone"];
        };
        MatchCreate: {
            id: components["schemas"]["Uuid"];
            tournamentId: components["schemas"]["Uuid"];
            /** @enum {string} */
            event: "singles" | "doubles";
            date: components["schemas"]["Date"];
            /** @description HH:mm at the venue, or null while it is to be announced. */
            time?: string | null;
            isNotBefore?: boolean;
            /** @enum {string|null} */
            round?: "qualifying" | "round_robin" | "round_of_128" | "round_of_64" | "round_of_32" | "round_of_16" | "quarterfinal" | "semifinal" | "final" | "playoff" | null;
            isConsolation?: boolean;
            /** @description A site other than the venue. */
            siteName?: string;
            siteAddress?: string;
            court?: string;
            opponentName?: string;
            partnerName?: string;
            result?: components["schemas"]["MatchResult"];
            notes?: string;
        };
        MatchPatch: {
            id?: components["schemas"]["Uuid"];
            tournamentId?: components["schemas"]["Uuid"];
            /** @enum {string} */
            event?: "singles" | "doubles";
            date?: components["schemas"]["Date"];
            /** @description HH:mm at the venue, or null while it is to be announced. */
            time?: string | null;
            isNotBefore?: boolean;
            /** @enum {string|null} */
            round?: "qualifying" | "round_robin" | "round_of_128" | "round_of_64" | "round_of_32" | "round_of_16" | "quarterfinal" | "semifinal" | "final" | "playoff" | null;
            isConsolation?: boolean;
            /** @description A site other than the venue. */
            siteName?: string;
            siteAddress?: string;
            court?: string;
            opponentName?: string;
            partnerName?: string;
            result?: components["schemas"]["MatchResult"];
            notes?: string;
        };
        ExpenseCreate: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            tournamentId?: components["schemas"]["NullableUuid"];
            amountCents: number;
            refundCents?: number;
            currency?: components["schemas"]["Currency"];
            /** @enum {string} */
            category: "entry_fee" | "travel" | "equipment" | "coaching" | "food" | "other";
            date: components["schemas"]["Date"];
            note?: string;
            /**
             * Format: uuid
             * @description The same on each player's share of one purchase. The shares have one currency, category, date, note, payer and percentage: a new share takes them from the others, and an update changes them on all. An update to null deletes the other shares.
             */
            splitId?: string | null;
            /**
             * @description Who paid, of the two payers in the family's cost agreement.
             * @enum {string|null}
             */
            payer?: "first" | "second" | null;
            /** @description What the first payer bears. null when the expense is not shared. */
            firstPayerPercent?: number | null;
        };
        ExpensePatch: {
            id?: components["schemas"]["Uuid"];
            playerId?: components["schemas"]["Uuid"];
            tournamentId?: components["schemas"]["NullableUuid"];
            amountCents?: number;
            refundCents?: number;
            currency?: components["schemas"]["Currency"];
            /** @enum {string} */
            category?: "entry_fee" | "travel" | "equipment" | "coaching" | "food" | "other";
            date?: components["schemas"]["Date"];
            note?: string;
            /**
             * Format: uuid
             * @description The same on each player's share of one purchase. The shares have one currency, category, date, note, payer and percentage: a new share takes them from the others, and an update changes them on all. An update to null deletes the other shares.
             */
            splitId?: string | null;
            /**
             * @description Who paid, of the two payers in the family's cost agreement.
             * @enum {string|null}
             */
            payer?: "first" | "second" | null;
            /** @description What the first payer bears. null when the expense is not shared. */
            firstPayerPercent?: number | null;
        };
        amountCents: number;
        refundCents: number;
        /** @enum {string} */
        category: "entry_fee" | "travel" | "equipment" | "coaching" | "food" | "other";
        note: string;
        /**
         * @description Who paid, of the two payers in the family's cost agreement.
         * @enum {string|null}
         */
        payer: "first" | "second" | null;
        /** @description What the first payer bears. null when the expense is not shared. */
        firstPayerPercent: number | null;
        PurchaseCreate: {
            /**
             * Format: uuid
             * @description An update ignores it.
             */
            id: string;
            amountCents: components["schemas"]["amountCents"];
            refundCents?: components["schemas"]["refundCents"];
            currency?: components["schemas"]["Currency"];
            category: components["schemas"]["category"];
            date: components["schemas"]["Date"];
            note?: components["schemas"]["note"];
            payer?: components["schemas"]["payer"];
            firstPayerPercent?: components["schemas"]["firstPayerPercent"];
            /** @description The players who share the purchase; any other share is deleted. A player who already has a share keeps its id and its tournament. */
            shares: {
                id: components["schemas"]["Uuid"];
                playerId: components["schemas"]["Uuid"];
                tournamentId: components["schemas"]["NullableUuid"];
            }[];
            /** @description The players whose shares the totals include. An update is a 404 when one has been deleted, because the others would take over that player's part. */
            playerIds?: components["schemas"]["Uuid"][];
            /** @description Moves these players' shares to a tournament. A player without a share is ignored. */
            shareTournaments?: {
                playerId: components["schemas"]["Uuid"];
                tournamentId: components["schemas"]["NullableUuid"];
            }[];
        };
        /** @description amountCents and refundCents are totals, which the server divides between the shares. */
        PurchasePatch: {
            /**
             * Format: uuid
             * @description An update ignores it.
             */
            id?: string;
            amountCents?: components["schemas"]["amountCents"];
            refundCents?: components["schemas"]["refundCents"];
            currency?: components["schemas"]["Currency"];
            category?: components["schemas"]["category"];
            date?: components["schemas"]["Date"];
            note?: components["schemas"]["note"];
            payer?: components["schemas"]["payer"];
            firstPayerPercent?: components["schemas"]["firstPayerPercent"];
            /** @description The players who share the purchase; any other share is deleted. A player who already has a share keeps its id and its tournament. */
            shares?: {
                id: components["schemas"]["Uuid"];
                playerId: components["schemas"]["Uuid"];
                tournamentId: components["schemas"]["NullableUuid"];
            }[];
            /** @description The players whose shares the totals include. An update is a 404 when one has been deleted, because the others would take over that player's part. */
            playerIds?: components["schemas"]["Uuid"][];
            /** @description Moves these players' shares to a tournament. A player without a share is ignored. */
            shareTournaments?: {
                playerId: components["schemas"]["Uuid"];
                tournamentId: components["schemas"]["NullableUuid"];
            }[];
        };
        BudgetCreate: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            season: number;
            amountCents: number;
            currency?: components["schemas"]["Currency"];
        };
        BudgetPatch: {
            id?: components["schemas"]["Uuid"];
            playerId?: components["schemas"]["Uuid"];
            season?: number;
            amountCents?: number;
            currency?: components["schemas"]["Currency"];
        };
        CostAgreementCreate: {
            id: components["schemas"]["Uuid"];
            /** @description Whether forms ask who paid. */
            isEnabled?: boolean;
            firstPayerName: string;
            firstPayerUserId?: components["schemas"]["NullableUuid"];
            secondPayerName: string;
            secondPayerUserId?: components["schemas"]["NullableUuid"];
            /** @description What the first payer bears of a new expense. The second bears the rest. */
            firstPayerPercent: number;
        };
        CostAgreementPatch: {
            id?: components["schemas"]["Uuid"];
            /** @description Whether forms ask who paid. */
            isEnabled?: boolean;
            firstPayerName?: string;
            firstPayerUserId?: components["schemas"]["NullableUuid"];
            secondPayerName?: string;
            secondPayerUserId?: components["schemas"]["NullableUuid"];
            /** @description What the first payer bears of a new expense. The second bears the rest. */
            firstPayerPercent?: number;
        };
        RepaymentCreate: {
            id: components["schemas"]["Uuid"];
            fromPayer: components["schemas"]["Payer"];
            toPayer: components["schemas"]["Payer"];
            amountCents: number;
            currency?: components["schemas"]["Currency"];
            date: components["schemas"]["Date"];
            note?: string;
        };
        RepaymentPatch: {
            id?: components["schemas"]["Uuid"];
            fromPayer?: components["schemas"]["Payer"];
            toPayer?: components["schemas"]["Payer"];
            amountCents?: number;
            currency?: components["schemas"]["Currency"];
            date?: components["schemas"]["Date"];
            note?: string;
        };
        CollegeStepCreate: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            stepKey: string;
            done: boolean;
        };
        CollegeStepPatch: {
            id?: components["schemas"]["Uuid"];
            playerId?: components["schemas"]["Uuid"];
            stepKey?: string;
            done?: boolean;
        };
        RatingCreate: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            /** @enum {string} */
            system: "utr" | "wtn" | "usta_ranking" | "itf_ranking" | "tennis_recruiting";
            value: string;
            recordedOn: components["schemas"]["Date"];
        };
        RatingPatch: {
            id?: components["schemas"]["Uuid"];
            playerId?: components["schemas"]["Uuid"];
            /** @enum {string} */
            system?: "utr" | "wtn" | "usta_ranking" | "itf_ranking" | "tennis_recruiting";
            value?: string;
            recordedOn?: components["schemas"]["Date"];
        };
        CoachContactCreate: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            school: string;
            coachName?: string;
            contactedOn: components["schemas"]["Date"];
            /** @enum {string} */
            method: "email" | "call" | "camp" | "visit";
            notes?: string;
        };
        CoachContactPatch: {
            id?: components["schemas"]["Uuid"];
            playerId?: components["schemas"]["Uuid"];
            school?: string;
            coachName?: string;
            contactedOn?: components["schemas"]["Date"];
            /** @enum {string} */
            method?: "email" | "call" | "camp" | "visit";
            notes?: string;
        };
        ImportOptions: {
            /** @enum {string} */
            collection: "tournaments" | "expenses";
            /**
             * Format: uuid
             * @description The player of rows that name no player.
             */
            playerId: string;
            sheetName?: string;
            /** @description Zero-based column by field name. Replaces the automatic match. */
            columnIndexes?: {
                [key: string]: number;
            };
            /** @description By question ID. The answer to player:NAME is a player's id, or "skip". The answer to currency:SYMBOL, payer and payer:NAME is one of the question's choices. The answer to timezone:ABBREVIATION is an IANA name. */
            answers?: {
                /** @enum {string} */
                dateOrder?: "month_first" | "day_first";
                year?: string;
                startMonth?: string;
                /** @enum {string} */
                emptyTournament?: "above" | "none";
                /** @enum {string} */
                negativeAmounts?: "spending" | "refunds";
                /** @enum {string} */
                dotInAmounts?: "thousands" | "decimals";
                /** @enum {string} */
                entryFees?: "entered" | "all" | "none";
                /** @enum {string} */
                midnight?: "start" | "end";
                dateTimezone?: components["schemas"]["Timezone"];
                deadlineTime?: string;
                timezone?: components["schemas"]["Timezone"];
            } & {
                [key: string]: string;
            };
            previewHash?: string;
            shouldSaveDuplicates?: boolean;
            /** @description Rows to treat against their default. By default, new rows are saved, duplicates follow shouldSaveDuplicates, and skipped rows are not saved. */
            toggledRowNumbers?: number[];
        };
        /** @description Zero-based column by field name. Replaces the automatic match. */
        columnIndexes: {
            [key: string]: number;
        };
        ImportRow: {
            /** @description As a spreadsheet program numbers it. */
            rowNumber: number;
            /** @enum {string} */
            status: "new" | "duplicate" | "invalid" | "skipped";
            /** @description Of a row that can be saved. A tournament or an expense, without an id. */
            record?: {
                [key: string]: unknown;
            };
            /** @description Of a tournament. The expense that is saved with it, without an id. */
            entryFee?: {
                [key: string]: unknown;
            };
            /** @description Of a row without a record. The text of its cells. */
            summary?: string;
            /** @description The saved record or the earlier row that this row repeats or resembles. */
            match?: {
                /** Format: uuid */
                recordId?: string;
                rowNumber?: number;
            };
            /** @description Why the row is not saved or, when it has a record, what was adjusted. */
            issues: {
                code: string;
                field?: string;
                value?: string;
                limit?: number;
            }[];
        };
        ImportPreview: {
            /** @description Empty for CSV. */
            sheetName: string;
            sheetNames: string[];
            /**
             * @description The other collection, when the headers fit it better than the requested one.
             * @enum {string|null}
             */
            suggestedCollection: "tournaments" | "expenses" | null;
            columns: {
                header: string;
                sample: string;
            }[];
            fields: {
                name: string;
                isRequired: boolean;
            }[];
            columnIndexes: components["schemas"]["columnIndexes"];
            questions: {
                id: string;
                /** @description The first cell that raised the question. */
                example: string;
                choices?: string[];
                /** @description Null while open. */
                answer: string | null;
            }[];
            /** @description Empty while a required column is unmatched or a question is open. */
            rows: components["schemas"]["ImportRow"][];
            previewHash: string;
        };
        /** @enum {string} */
        collection: "tournaments" | "expenses";
        ReminderCreate: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            tournamentId?: components["schemas"]["NullableUuid"];
            /** @enum {string} */
            kind?: "custom";
            title: string;
            fireAt: components["schemas"]["Instant"];
        };
        ReminderPatch: {
            title?: string;
            fireAt?: components["schemas"]["Instant"];
            /** @enum {string} */
            status?: "cancelled";
        };
        /** @description A local time as printed, without a zone. */
        WallClock: string;
        carrier: string;
        flightNumber: string;
        departAirport: string;
        arriveAirport: string;
        /** @description A zone is present only where the text states one. */
        BookingDraft: {
            /** @enum {string} */
            type: "flight" | "hotel" | "car";
            confirmation?: string;
            carrier?: string;
            flightNumber?: string;
            departAirport?: string;
            arriveAirport?: string;
            departAt?: components["schemas"]["WallClock"];
            arriveAt?: components["schemas"]["WallClock"];
            name?: string;
            address?: string;
            checkIn?: components["schemas"]["Date"];
            checkOut?: components["schemas"]["Date"];
            company?: string;
            pickupAt?: components["schemas"]["WallClock"];
            dropoffAt?: components["schemas"]["WallClock"];
            freeCancelUntil?: components["schemas"]["WallClock"];
            departTimezone?: components["schemas"]["Timezone"];
            arriveTimezone?: components["schemas"]["Timezone"];
            pickupTimezone?: components["schemas"]["Timezone"];
            dropoffTimezone?: components["schemas"]["Timezone"];
            freeCancelTimezone?: components["schemas"]["Timezone"];
            /** @description The total as written. */
            price?: string;
            /** @description The flights after the first. */
            laterLegs?: {
                carrier?: components["schemas"]["carrier"];
                flightNumber?: components["schemas"]["flightNumber"];
                departAirport?: components["schemas"]["departAirport"];
                arriveAirport?: components["schemas"]["arriveAirport"];
                departAt?: components["schemas"]["WallClock"];
                departTimezone?: components["schemas"]["Timezone"];
                arriveAt?: components["schemas"]["WallClock"];
                arriveTimezone?: components["schemas"]["Timezone"];
            }[];
        };
        /** @description A reminder that lacks a time. The client answers by creating a reminder with this id and title, at one of the choices or at another time. */
        ReminderQuestion: {
            id: components["schemas"]["Uuid"];
            title: string;
            choices: components["schemas"]["Instant"][];
        };
        /** @description A screen that shows the records behind a reply. */
        ChatLink: {
            /** @enum {string} */
            target: "tournament" | "expenses" | "season" | "calendar" | "reminders" | "meals";
            title: string;
            tournamentId?: components["schemas"]["Uuid"];
            season?: number;
            /** @description An expense category. */
            category?: string;
        };
        ChatAction: {
            /** @enum {string} */
            type: "tournament_draft" | "reminder" | "reminder_question" | "disclaimer" | "medical" | "emergency" | "booking_draft" | "link";
            /** @description The tournament fields that the source states. */
            draft?: components["schemas"]["TournamentPatch"];
            booking?: components["schemas"]["BookingDraft"];
            question?: components["schemas"]["ReminderQuestion"];
            link?: components["schemas"]["ChatLink"];
            /** @description The reminder as it was created. The reminders collection has its status. */
            reminder?: {
                id: components["schemas"]["Uuid"];
                title: string;
                fireAt: components["schemas"]["Instant"];
            };
        };
        ChatMessage: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            /** @enum {string} */
            role: "user" | "assistant";
            /** @description Empty when an action is the whole reply. */
            text: string;
            actions: components["schemas"]["ChatAction"][];
            createdAt: components["schemas"]["Instant"];
        };
        ChatMessageCreate: {
            id: components["schemas"]["Uuid"];
            playerId: components["schemas"]["Uuid"];
            text: string;
            timezone: components["schemas"]["Timezone"];
        };
        PastedText: {
            text: string;
        };
    };
    responses: {
        /** @description The request failed. */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description Done. */
        NoContent: {
            headers: {
                [name: string]: unknown;
            };
            content?: never;
        };
        /** @description The Idempotency-Key was used before; nothing changed. */
        Repeated: {
            headers: {
                [name: string]: unknown;
            };
            content?: never;
        };
        /** @description The feed. */
        CalendarFeed: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["CalendarFeed"];
            };
        };
        /** @description A page for a browser. */
        Page: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "text/html": string;
            };
        };
        /** @description Meal suggestions. */
        MealSuggestions: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["MealSuggestion"][];
            };
        };
        /** @description The stored shares. */
        Shares: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Expense"][];
            };
        };
        /** @description Up to 30 messages, newest first. */
        ChatPage: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": {
                    messages: components["schemas"]["ChatMessage"][];
                    hasMore: boolean;
                };
            };
        };
    };
    parameters: {
        /** @description A repeat with the same key changes nothing and answers 204. */
        IdempotencyKey: string;
        /** @description The family for which the write was queued. 409 when the user has left it. */
        FamilyId: components["schemas"]["Uuid"];
        Id: components["schemas"]["Uuid"];
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The database answers and the background jobs are running. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    sendSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionRequest"];
            };
        };
        responses: {
            /** @description The bearer token of the new session. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    setPushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenRequest"];
            };
        };
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateUser: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserPatch"];
            };
        };
        responses: {
            /** @description The updated user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    updateFamily: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FamilyPatch"];
            };
        };
        responses: {
            /** @description The updated family. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Family"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    leaveFamily: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isScheduleOnly: boolean;
                };
            };
        };
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    createInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    /** @description By default, that of the address's previous invite, or false. */
                    isScheduleOnly?: boolean;
                };
            };
        };
        responses: {
            /** @description The invite. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    acceptInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: string;
                };
            };
        };
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    revokeInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    submitReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    receipt: string;
                };
            };
        };
        responses: {
            /** @description The family with its subscription. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Family"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createFamilyFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            201: components["responses"]["CalendarFeed"];
            default: components["responses"]["Problem"];
        };
    };
    revokeCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    createPlayerFeed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            201: components["responses"]["CalendarFeed"];
            default: components["responses"]["Problem"];
        };
    };
    getCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                secret: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description An iCalendar document (RFC 5545). */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/calendar": string;
                };
            };
            /** @description If-None-Match holds the current ETag. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getInvitePage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Page"];
            404: components["responses"]["Page"];
            410: components["responses"]["Page"];
            default: components["responses"]["Problem"];
        };
    };
    getUnsubscribePage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                signature: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Page"];
            404: components["responses"]["Page"];
            default: components["responses"]["Problem"];
        };
    };
    unsubscribeUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                signature: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Page"];
            404: components["responses"]["Page"];
            default: components["responses"]["Problem"];
        };
    };
    getTermsPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Page"];
        };
    };
    getPrivacyPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Page"];
        };
    };
    pullChanges: {
        parameters: {
            query?: {
                /** @description From the previous pull. An absent or inapplicable cursor causes a full reset. */
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of what changed since the cursor. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pull"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listPlayers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Player"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createPlayer: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlayerCreate"];
            };
        };
        responses: {
            /** @description The stored player. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Player"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deletePlayer: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updatePlayer: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlayerPatch"];
            };
        };
        responses: {
            /** @description The updated player. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Player"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listTournaments: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tournament"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createTournament: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TournamentCreate"];
            };
        };
        responses: {
            /** @description The stored tournament. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tournament"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteTournament: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateTournament: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TournamentPatch"];
            };
        };
        responses: {
            /** @description The updated tournament. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tournament"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listChecklistItems: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistItem"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createChecklistItem: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChecklistItemCreate"];
            };
        };
        responses: {
            /** @description The stored item. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistItem"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteChecklistItem: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateChecklistItem: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChecklistItemPatch"];
            };
        };
        responses: {
            /** @description The updated item. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistItem"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listMealSuggestions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["MealSuggestions"];
            default: components["responses"]["Problem"];
        };
    };
    deleteMealSuggestion: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    suggestMeals: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["MealSuggestions"];
            default: components["responses"]["Problem"];
        };
    };
    listChecklistTemplates: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistTemplate"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createChecklistTemplate: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChecklistTemplateCreate"];
            };
        };
        responses: {
            /** @description The stored template. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistTemplate"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteChecklistTemplate: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateChecklistTemplate: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChecklistTemplatePatch"];
            };
        };
        responses: {
            /** @description The updated template. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistTemplate"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listTravelItems: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TravelItem"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createTravelItem: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TravelItemCreate"];
            };
        };
        responses: {
            /** @description The stored booking. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TravelItem"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteTravelItem: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateTravelItem: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TravelItemPatch"];
            };
        };
        responses: {
            /** @description The updated booking. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TravelItem"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listMatches: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Match"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createMatch: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MatchCreate"];
            };
        };
        responses: {
            /** @description The stored match. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Match"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteMatch: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateMatch: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MatchPatch"];
            };
        };
        responses: {
            /** @description The updated match. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Match"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listExpenses: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Expense"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createExpense: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExpenseCreate"];
            };
        };
        responses: {
            /** @description The stored expense. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Expense"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteExpense: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateExpense: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ExpensePatch"];
            };
        };
        responses: {
            /** @description The updated expense. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Expense"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    createPurchase: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseCreate"];
            };
        };
        responses: {
            201: components["responses"]["Shares"];
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deletePurchase: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updatePurchase: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchasePatch"];
            };
        };
        responses: {
            200: components["responses"]["Shares"];
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listBudgets: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Budget"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createBudget: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BudgetCreate"];
            };
        };
        responses: {
            /** @description The stored budget. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Budget"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteBudget: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateBudget: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BudgetPatch"];
            };
        };
        responses: {
            /** @description The updated budget. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Budget"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listCostAgreements: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CostAgreement"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createCostAgreement: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CostAgreementCreate"];
            };
        };
        responses: {
            /** @description The stored agreement. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CostAgreement"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    updateCostAgreement: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CostAgreementPatch"];
            };
        };
        responses: {
            /** @description The updated agreement. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CostAgreement"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listRepayments: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Repayment"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createRepayment: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RepaymentCreate"];
            };
        };
        responses: {
            /** @description The stored repayment. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Repayment"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteRepayment: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateRepayment: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RepaymentPatch"];
            };
        };
        responses: {
            /** @description The updated repayment. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Repayment"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listCollegeSteps: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollegeStep"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createCollegeStep: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CollegeStepCreate"];
            };
        };
        responses: {
            /** @description The stored step. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollegeStep"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteCollegeStep: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateCollegeStep: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CollegeStepPatch"];
            };
        };
        responses: {
            /** @description The updated step. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollegeStep"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listRatings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Rating"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createRating: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RatingCreate"];
            };
        };
        responses: {
            /** @description The stored rating. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Rating"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteRating: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateRating: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RatingPatch"];
            };
        };
        responses: {
            /** @description The updated rating. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Rating"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listCoachContacts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoachContact"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createCoachContact: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CoachContactCreate"];
            };
        };
        responses: {
            /** @description The stored contact. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoachContact"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteCoachContact: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateCoachContact: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CoachContactPatch"];
            };
        };
        responses: {
            /** @description The updated contact. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoachContact"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    previewImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    options: components["schemas"]["ImportOptions"];
                    /**
                     * Format: binary
                     * @description CSV or XLSX of at most 2 MB.
                     */
                    file?: string;
                    /** @description Pasted rows. Used when there is no file. */
                    text?: string;
                };
            };
        };
        responses: {
            /** @description What a confirmation would save. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    confirmImport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    options: components["schemas"]["ImportOptions"];
                    /**
                     * Format: binary
                     * @description CSV or XLSX of at most 2 MB.
                     */
                    file?: string;
                    /** @description Pasted rows. Used when there is no file. */
                    text?: string;
                };
            };
        };
        responses: {
            /** @description The rows are saved. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        savedCount: number;
                    };
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    exportSeason: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    collection: components["schemas"]["collection"];
                    season: number;
                    /**
                     * Format: uuid
                     * @description Null is all players.
                     */
                    playerId?: string | null;
                    /** @description Writes decimal commas and semicolons. */
                    hasDecimalComma?: boolean;
                };
            };
        };
        responses: {
            /** @description The CSV file, in the encoding that the share sheet takes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        base64: string;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listReminders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The family's reminders. A final reminder or a change notice is listed once it has been sent. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"][];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createReminder: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReminderCreate"];
            };
        };
        responses: {
            /** @description The stored reminder. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    deleteReminder: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    updateReminder: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeat with the same key changes nothing and answers 204. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
                /** @description The family for which the write was queued. 409 when the user has left it. */
                "Family-Id"?: components["parameters"]["FamilyId"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReminderPatch"];
            };
        };
        responses: {
            /** @description The updated reminder. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"];
                };
            };
            204: components["responses"]["Repeated"];
            default: components["responses"]["Problem"];
        };
    };
    listChatMessages: {
        parameters: {
            query: {
                playerId: components["schemas"]["Uuid"];
                /** @description The oldest message of the previous page. */
                beforeId?: components["schemas"]["Uuid"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["ChatPage"];
            default: components["responses"]["Problem"];
        };
    };
    sendChatMessage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChatMessageCreate"];
            };
        };
        responses: {
            200: components["responses"]["ChatPage"];
            default: components["responses"]["Problem"];
        };
    };
    createBookingDraft: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PastedText"];
            };
        };
        responses: {
            /** @description The values that the text contains. Without any, a 422 booking_not_found. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingDraft"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createTournamentDraft: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PastedText"];
            };
        };
        responses: {
            /** @description The values that the text contains. Without a name, a 422 tournament_not_found. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TournamentPatch"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
}
