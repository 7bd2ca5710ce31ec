openapi: 3.0.3
info:
  title: Moyna API
  version: 1.0.0
  description: >-
    Dates are Asia/Dhaka calendar dates. Instants are RFC 3339. Text lengths count code points.
    Every failure has the ErrorResponse body. An operation tagged editor requires the editor role.
security:
  - bearerAuth: []
paths:
  /auth/guest:
    post:
      operationId: createGuest
      summary: Creates an anonymous user for the teacher, word requests, reports and purchases.
      security: []
      responses:
        '200': { $ref: '#/components/responses/SessionResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/code:
    post:
      operationId: requestCode
      summary: Mails a one-time code. Earlier unexpired codes stay valid.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Signs in. A guest's bearer token moves that guest's records to the account.
      description: A wrong, expired or exhausted code is 400 invalid_code. An invalid bearer token is ignored.
      security: [{}, { bearerAuth: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VerifyRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/SessionResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Extends the session and returns a new token. The old token stays valid until it expires.
      responses:
        '200': { $ref: '#/components/responses/SessionResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the session and all its tokens.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    get:
      operationId: getAccount
      responses:
        '200': { $ref: '#/components/responses/UserResult' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      x-requires-account: true
      summary: Sets the display name, of 2 to 30 characters after trimming. A guest gets 403.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountUpdate' } } }
      responses:
        '200': { $ref: '#/components/responses/UserResult' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      summary: Deletes the user with every record and session.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /attempts:
    post:
      operationId: submitAttempts
      x-accepts-deflate: true
      x-requires-account: true
      summary: Stores each attempt once and returns the totals. An empty batch refreshes them. A guest gets 403.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttemptsRequest' } } }
      responses:
        '200':
          description: One result per attempt, in request order.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttemptsResponse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /records:
    post:
      operationId: exchangeRecords
      x-accepts-deflate: true
      x-requires-account: true
      summary: Returns a page of the changes after the cursor or, if there are none, stores the records sent. A guest gets 403.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecordsRequest' } } }
      responses:
        '200':
          description: The outcome of the exchange.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecordsResponse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /sync:
    post:
      operationId: syncRecords
      x-requires-account: true
      summary: For version 1.0 of the app. Merges records by updatedAt. At most 500 mistakes and bookmarks together. A guest gets 403.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SyncRequest' } } }
      responses:
        '200':
          description: Up to 1,000 records changed since the cursor, and the winner of each record sent.
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncResponse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /league/week:
    get:
      operationId: getLeagueWeek
      x-requires-account: true
      summary: The week's top 50 and the caller's rank. A guest gets 403.
      responses:
        '200':
          description: The current week.
          content: { application/json: { schema: { $ref: '#/components/schemas/LeagueWeek' } } }
        default: { $ref: '#/components/responses/Failure' }
  /league/live:
    get:
      operationId: watchLeague
      x-requires-account: true
      tags: [websocket]
      summary: A websocket that pushes the week on connection and on change, at under 200 bytes a second.
      description: A browser passes the token as the subprotocols ["bearer", token].
      parameters:
        - { name: format, in: query, description: With changes each message is a LeagueChange., schema: { type: string, enum: [changes] } }
      responses:
        '101':
          description: The connection is upgraded. The schema is that of its messages.
          content:
            application/json:
              schema: { anyOf: [{ $ref: '#/components/schemas/LeagueWeek' }, { $ref: '#/components/schemas/LeagueChange' }] }
        default: { $ref: '#/components/responses/Failure' }
  /content/manifest:
    get:
      operationId: getManifest
      security: []
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string } }
        - name: since
          in: query
          description: An earlier manifest's version.
          schema: { type: string, pattern: '^[0-9a-f]{1,512}$' }
      responses:
        '200':
          description: Every published chunk or, with since, at least those that have changed.
          headers:
            ETag: { required: true, schema: { type: string } }
            Cache-Control: { required: true, schema: { type: string } }
          content: { application/json: { schema: { $ref: '#/components/schemas/Manifest' } } }
        '304': { description: The manifest is unchanged. }
        default: { $ref: '#/components/responses/Failure' }
  /content/{collection}:
    get:
      operationId: getContent
      tags: [raw]
      summary: A collection's published items, whole or one chunk. With hash, the response is immutable.
      security: []
      parameters:
        - name: collection
          in: path
          required: true
          description: A kind's collection or index, such as units or outline.
          schema: { type: string, pattern: '^[a-z0-9-]{1,100}$' }
        - { name: chunk, in: query, schema: { type: string, pattern: '^[a-z0-9-]{1,100}$' } }
        - { name: hash, in: query, schema: { type: string, pattern: '^[0-9a-f]{64}$' } }
        - name: part
          in: query
          description: With chunk and hash, selects 40 KB of the body, which is then sent as text/plain.
          schema: { type: integer, minimum: 0, maximum: 100 }
      responses:
        '200':
          description: A JSON array, gzip-encoded when the client accepts it.
          content:
            text/plain: { schema: { type: string } }
            application/json:
              schema:
                anyOf:
                  - $ref: '#/components/schemas/OutlineChunk'
                  - $ref: '#/components/schemas/UnitChunk'
                  - $ref: '#/components/schemas/WordChunk'
                  - $ref: '#/components/schemas/ModelAnswerChunk'
                  - $ref: '#/components/schemas/GrammarIndexChunk'
                  - $ref: '#/components/schemas/GrammarChunk'
                  - $ref: '#/components/schemas/ListeningChunk'
                  - $ref: '#/components/schemas/TongueTwisterChunk'
                  - $ref: '#/components/schemas/AdChunk'
                  - $ref: '#/components/schemas/PictureSetChunk'
                  - $ref: '#/components/schemas/PictureSetIndexChunk'
                  - $ref: '#/components/schemas/PhrasePackChunk'
                  - $ref: '#/components/schemas/PhrasePackIndexChunk'
                  - $ref: '#/components/schemas/RolePlayChunk'
                  - $ref: '#/components/schemas/RolePlayIndexChunk'
                  - $ref: '#/components/schemas/LetterLessonChunk'
                  - $ref: '#/components/schemas/LetterLessonIndexChunk'
                  - $ref: '#/components/schemas/SpeakingQuestionChunk'
                  - $ref: '#/components/schemas/ExamPatternChunk'
                  - $ref: '#/components/schemas/ExamPaperChunk'
                  - $ref: '#/components/schemas/ExamPaperIndexChunk'
                  - $ref: '#/components/schemas/BankTopicChunk'
                  - $ref: '#/components/schemas/BankTopicIndexChunk'
                  - $ref: '#/components/schemas/ReadingChunk'
                  - $ref: '#/components/schemas/ReadingIndexChunk'
        default: { $ref: '#/components/responses/Failure' }
  /word-patch:
    get:
      operationId: getWordPatch
      summary: One page of the dictionary entries that have changed. Empty if more than 1,500 have.
      security: []
      parameters:
        - name: since
          in: query
          required: true
          description: An earlier manifest's contentVersion.
          schema: { type: integer, minimum: 0, maximum: 2147483647 }
        - name: after
          in: query
          description: The last id of the previous page.
          schema: { type: string, maxLength: 300, pattern: '^[^\x00]*$' }
      responses:
        '200':
          description: Up to 100 changes, ordered by id.
          content: { application/json: { schema: { $ref: '#/components/schemas/WordPatch' } } }
        default: { $ref: '#/components/responses/Failure' }
  /words:
    get:
      operationId: lookUpWords
      summary: The entries with this headword, American spelling or inflected form, in any letter case.
      security: []
      parameters:
        - name: spelling
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 300, pattern: '^[^\x00]*$' }
      responses:
        '200':
          description: The entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/WordLookup' } } }
        default: { $ref: '#/components/responses/Failure' }
  /phrases:
    get:
      operationId: lookUpPhrases
      summary: Up to 80 entries of several words that contain this spelling in any of their forms, the most basic first.
      security: []
      parameters:
        - name: spelling
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 300, pattern: '^[^\x00]*$' }
      responses:
        '200':
          description: The phrases.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhraseLookup' } } }
        default: { $ref: '#/components/responses/Failure' }
  /entry-picture:
    get:
      operationId: getEntryPicture
      summary: One entry's picture, from the unit that the chunk picture-index names for it.
      security: []
      parameters:
        - { name: unitId, in: query, required: true, schema: { type: integer, minimum: 1 } }
        - { name: wordId, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 300 } }
      responses:
        '200':
          description: The picture.
          content: { application/json: { schema: { $ref: '#/components/schemas/EntryPicture' } } }
        default: { $ref: '#/components/responses/Failure' }
  /media/{name}:
    get:
      operationId: getMedia
      tags: [raw]
      summary: An immutable audio clip or image. Supports a single byte range.
      security: []
      parameters:
        - { name: name, in: path, required: true, schema: { type: string, pattern: '^[0-9a-f]{64}\.[a-z0-9]{3,4}$' } }
      responses:
        '200': { description: The file. }
        '206': { description: The requested range. }
        default: { $ref: '#/components/responses/Failure' }
  /daily-words:
    get:
      operationId: listDailyWords
      summary: The Word of the Day for today and the next 29 days.
      security: []
      parameters:
        - name: known
          in: query
          description: The versions of the days to omit, separated by full stops.
          schema: { type: string, maxLength: 1000 }
      responses:
        '200':
          description: In date order. Empty while the dictionary has no eligible word.
          content: { application/json: { schema: { $ref: '#/components/schemas/DailyWordList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /word-requests:
    get:
      operationId: listWordRequests
      responses:
        '200':
          description: The caller's latest 200 requests, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/WordRequestList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createWordRequest
      summary: Requests a word of 1 to 40 characters after trimming. Limited to 10 a day.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WordRequestInput' } } }
      responses:
        '200':
          description: The dictionary has the word, so no request was created.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExistingWord' } } }
        '201':
          description: The pending request. Repeating a word returns the earlier request, opened again if it was closed.
          content: { application/json: { schema: { $ref: '#/components/schemas/WordRequest' } } }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    post:
      operationId: createReport
      summary: Reports content, an ad, a League name or one of the caller's teacher replies. Idempotent by id.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /chat:
    get:
      operationId: getChat
      responses:
        '200':
          description: The caller's latest 200 messages, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatHistory' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: askTeacher
      summary: Answers a question. A repeated id returns the stored reply. That, a failure and a reply of type `redirect` or `unknown` consume no quota.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChatRequest' } } }
      responses:
        '200':
          description: The teacher's reply.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatResponse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /writing/check:
    post:
      operationId: checkWriting
      summary: >-
        Finds errors in English text. A user has 200 checks per Dhaka day. Repeating the latest
        text consumes none.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WritingCheckRequest' } } }
      responses:
        '200':
          description: The findings, in text order. An empty list does not mean that the text is correct.
          content: { application/json: { schema: { $ref: '#/components/schemas/WritingCheckResponse' } } }
        default: { $ref: '#/components/responses/Failure' }
  /ads/events:
    post:
      operationId: recordAdEvents
      x-own-rate-limit: true
      summary: Adds anonymous counts, up to 100 impressions and one click for each. Unknown campaigns are ignored.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AdEventsRequest' } } }
      responses:
        '204': { description: The counts are added. }
        default: { $ref: '#/components/responses/Failure' }
  /subscription:
    get:
      operationId: getSubscription
      responses:
        '200': { $ref: '#/components/responses/SubscriptionResult' }
        default: { $ref: '#/components/responses/Failure' }
  /subscription/purchases:
    post:
      operationId: verifyPurchase
      summary: Verifies a purchase with its store and assigns it to the caller. Also restores one.
      description: Fails with 400 invalid_purchase, 409 purchase_pending, 409 purchase_owned (with keepsOwner) or 503 store_unavailable.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/SubscriptionResult' }
        default: { $ref: '#/components/responses/Failure' }
  /subscription/notifications/google:
    post:
      operationId: receiveGoogleNotification
      summary: Google Play's Pub/Sub push endpoint, authenticated by Pub/Sub's OIDC token.
      security: []
      parameters:
        - { name: Authorization, in: header, schema: { type: string } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoogleNotification' } } }
      responses:
        '204': { description: The notification is processed. }
        default: { $ref: '#/components/responses/Failure' }
  /subscription/notifications/apple:
    post:
      operationId: receiveAppleNotification
      summary: The App Store Server Notifications V2 endpoint, authenticated by the payload's signature.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppleNotification' } } }
      responses:
        '204': { description: The notification is processed. }
        default: { $ref: '#/components/responses/Failure' }
  /editor/dashboard:
    get:
      operationId: getDashboard
      tags: [editor]
      summary: The open work, and the active learners of the last 30 dates.
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/choices:
    get:
      operationId: listChoices
      tags: [editor]
      summary: The allowed values of each kind's fields.
      responses:
        '200':
          description: By kind, then by field name.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChoicesByKind' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/campaign-results:
    get:
      operationId: listCampaignResults
      tags: [editor]
      summary: The state and totals of each campaign that was ever published.
      responses:
        '200':
          description: In id order.
          content: { application/json: { schema: { $ref: '#/components/schemas/CampaignResultList' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/items:
    get:
      operationId: listItems
      tags: [editor]
      summary: Searches published, unpublished and draft items.
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/ItemKind' } }
        - { name: status, in: query, schema: { type: string, enum: [published, unpublished, draft] } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page, best match first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ItemPage' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/item:
    get:
      operationId: getItem
      tags: [editor]
      summary: One item with its publications. The body is the draft, if there is one.
      parameters:
        - { name: kind, in: query, required: true, schema: { $ref: '#/components/schemas/ItemKind' } }
        - { name: id, in: query, required: true, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorItem' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/item/save:
    post:
      operationId: saveDraft
      tags: [editor]
      summary: Stores a draft, which may be incomplete. Learners see no change.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemEdit' } } }
      responses:
        '200':
          description: The item after the change.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorItem' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/item/publish:
    post:
      operationId: publishItem
      tags: [editor]
      summary: Validates and publishes the body, and removes the draft.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemEdit' } } }
      responses:
        '200':
          description: The item after the change.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorItem' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/item/unpublish:
    post:
      operationId: unpublishItem
      tags: [editor]
      summary: Removes an item from the app. A unit is refused.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemReference' } } }
      responses:
        '200':
          description: The item after the change.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorItem' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/item/revert:
    post:
      operationId: revertPublication
      tags: [editor]
      summary: Restores what learners saw before a publication. A draft keeps only its own changes.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RevertRequest' } } }
      responses:
        '200':
          description: The item after the change.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorItem' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/item/discard:
    post:
      operationId: discardDraft
      tags: [editor]
      summary: Deletes the draft, and with it an item that was never published.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ItemReference' } } }
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/media:
    post:
      operationId: uploadMedia
      tags: [editor, raw]
      summary: Stores a clip or an image of up to 2 MB. Its type is read from its content.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/MediaUpload' } } }
      responses:
        '200':
          description: The stored file.
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadedMedia' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/word-requests:
    get:
      operationId: listRequestedWords
      tags: [editor]
      summary: Word requests grouped by word, most requested first.
      parameters:
        - { name: status, in: query, required: true, schema: { type: string, enum: [pending, added, rejected] } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/RequestedWordPage' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/word-requests/reject:
    post:
      operationId: rejectRequestedWord
      tags: [editor]
      summary: Rejects the word's pending requests.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WordRejection' } } }
      responses:
        '204': { description: The requests are rejected. }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/word-requests/link:
    post:
      operationId: linkRequestedWord
      tags: [editor]
      summary: Marks the word's requests added by a published entry, such as its base word.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WordLink' } } }
      responses:
        '204': { description: The requests are added. }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/reports:
    get:
      operationId: listReportGroups
      tags: [editor]
      summary: Reports grouped by target. The default is the open ones, most reported first.
      parameters:
        - { name: targetType, in: query, schema: { type: string, maxLength: 200 } }
        - { name: status, in: query, schema: { type: string, enum: [open, closed] } }
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportGroupPage' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/reports/resolve:
    post:
      operationId: resolveReports
      tags: [editor]
      summary: Closes the open reports that a target's group listed.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportTarget' } } }
      responses:
        '204': { description: The reports are closed. }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/reports/reopen:
    post:
      operationId: reopenReports
      tags: [editor]
      summary: Opens a target's closed reports again.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportTarget' } } }
      responses:
        '204': { description: The reports are open. }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/reports/accept-answer:
    post:
      operationId: acceptAnswer
      tags: [editor]
      summary: Adds an answer to the exercise in its item's draft. Publishing closes the reports of that answer.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnswerAcceptance' } } }
      responses:
        '200':
          description: The item after the change.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorItem' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/learners:
    get:
      operationId: listLearners
      tags: [editor]
      summary: Learners in league order. Without q, only this week's top 500 and the excluded.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Offset'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/LearnerPage' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/learners/reset-name:
    post:
      operationId: resetDisplayName
      tags: [editor]
      summary: Empties a display name, unless the learner has changed it, and blocks it for that learner for 30 days.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NameReset' } } }
      responses:
        '204': { description: The name is empty. }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/learners/exclusion:
    post:
      operationId: setLeagueExclusion
      tags: [editor]
      summary: Takes a learner out of the League, or returns one to it with the XP earned meanwhile.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LeagueExclusion' } } }
      responses:
        '204': { description: The change is made. }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/daily-words:
    get:
      operationId: listScheduledWords
      tags: [editor]
      summary: Every Word of the Day from today on.
      responses:
        '200':
          description: In date order.
          content: { application/json: { schema: { $ref: '#/components/schemas/DailyWordList' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
    put:
      operationId: scheduleWord
      tags: [editor]
      summary: Sets the word of a date from tomorrow to a year ahead.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WordSchedule' } } }
      responses:
        '204': { description: The word is set. }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/dictionary/export:
    get:
      operationId: exportDictionary
      tags: [editor, raw]
      summary: The published entries as a spreadsheet.
      parameters:
        - { name: format, in: query, required: true, schema: { type: string, enum: [csv, xlsx] } }
      responses:
        '200': { description: The file. }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/dictionary/import:
    post:
      operationId: importDictionary
      tags: [editor, raw]
      summary: Previews a spreadsheet. With that preview's hash, publishes its changes.
      description: 'The work runs as a job. With the header "Prefer: respond-async", the response is 202 at once.'
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/SpreadsheetUpload' } } }
      responses:
        '200':
          description: The changes and errors by row.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } }
        '202':
          description: The job is still running.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportJob' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /editor/dictionary/import-job:
    get:
      operationId: getImportJob
      tags: [editor]
      summary: The progress or result of one of the editor's imports of the last day.
      parameters:
        - { name: id, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The job.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportJob' } } }
        default: { $ref: '#/components/responses/EditorFailure' }
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '204': { description: The process is running. }
  /readyz:
    get:
      operationId: getReadiness
      security: []
      responses:
        '204': { description: PostgreSQL is reachable. }
        default: { $ref: '#/components/responses/Failure' }
  /privacy:
    get:
      operationId: getPrivacyPage
      tags: [raw]
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /terms:
    get:
      operationId: getTermsPage
      tags: [raw]
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /delete-account:
    get:
      operationId: getDeletionPage
      tags: [raw]
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
    post:
      operationId: submitDeletionForm
      tags: [raw]
      summary: With email alone, mails a code. With email and code, deletes the account.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string }
                code: { type: string, nullable: true }
      responses:
        default: { $ref: '#/components/responses/Page' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Search: { name: q, in: query, x-go-type-skip-optional-pointer: true, schema: { type: string, maxLength: 200 } }
    Offset: { name: offset, in: query, required: true, schema: { type: integer, minimum: 0, maximum: 10000000 } }
    Limit: { name: limit, in: query, required: true, schema: { type: integer, minimum: 1, maximum: 100 } }
  responses:
    EditorFailure:
      description: A failure. A 422 lists its problems by field.
      content: { application/json: { schema: { $ref: '#/components/schemas/EditorErrorResponse' } } }
    Failure:
      description: A failure. A 429 has a Retry-After header.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
    SessionResult:
      description: A token and its user.
      content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
    UserResult:
      description: The caller.
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    SubscriptionResult:
      description: The caller's subscription.
      content: { application/json: { schema: { $ref: '#/components/schemas/Subscription' } } }
    Page:
      description: An HTML page in Bangla and English.
      content: { text/html: { schema: { type: string } } }
  schemas:
    DhakaDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' }
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
    ErrorDetail:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: One of the codes in docs/api.md. }
        reason: { type: string, x-go-type-skip-optional-pointer: true, description: Refines the code. See docs/api.md. }
        message: { type: string }
    User:
      type: object
      required: [id, email, displayName, isGuest, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, nullable: true }
        displayName: { type: string, description: Empty until the learner chooses one. }
        isGuest: { type: boolean }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 32, description: Bangla digits and spaces are accepted. }
    AccountUpdate:
      type: object
      required: [displayName]
      properties:
        displayName: { type: string, maxLength: 200 }
    Attempt:
      type: object
      required: [id, type, lessonId, correct, total, dailyGoalXp, completedAt]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [lesson, unit_test, mistakes_drill, practice] }
        lessonId: { type: string, nullable: true, description: 'unit-<n>-test for a unit test; null for a drill; null or a label of up to 120 characters for practice.' }
        correct: { type: integer, description: From 0 to total. }
        total: { type: integer, description: 'From 1 to 15, or to 20 for a drill. From 0 to 200 for practice, where 0 records only the goal.' }
        dailyGoalXp: { type: integer, description: '10, 20, 30 or 50.' }
        completedAt: { type: string, format: date-time }
    AttemptsRequest:
      type: object
      required: [attempts]
      properties:
        attempts:
          type: array
          maxItems: 100
          items:
            description: An Attempt. Any other value is rejected individually.
            nullable: true
            x-go-type: json.RawMessage
            # The first alternative matches any value, so only the service validates each attempt.
            anyOf:
              - { nullable: true }
              - $ref: '#/components/schemas/Attempt'
        cursor: { type: integer, minimum: 0, x-go-type: int64, x-go-type-skip-optional-pointer: true, description: Only totals that changed after it are listed. }
        sentAt: { type: string, format: date-time, description: 'The device''s clock. With it, completedAt is corrected, and attempts must be in the order played.' }
        lastAttemptId: { type: string, format: uuid, description: The latest attempt that was acknowledged to the device. }
    AttemptResult:
      type: object
      required: [id, status, xpEarned]
      properties:
        id: { type: string }
        status: { type: string, enum: [accepted, duplicate, rejected] }
        xpEarned: { type: integer }
        reason: { type: string, x-go-type-skip-optional-pointer: true, description: The cause of a rejection. }
        correctedAt: { type: string, format: date-time, description: 'The completion time, if it differs from the one sent.' }
    DailyTotal:
      type: object
      required: [date, xp, dailyGoalXp]
      properties:
        date: { $ref: '#/components/schemas/DhakaDate' }
        xp: { type: integer }
        dailyGoalXp: { type: integer, description: The lowest goal among the date's attempts. }
    BestResult:
      type: object
      required: [lessonId, correct, total, attemptCount]
      properties:
        lessonId: { type: string }
        correct: { type: integer }
        total: { type: integer }
        attemptCount: { type: integer }
    Progress:
      type: object
      required: [totalXp, weeklyXp, dailyTotals, bestResults]
      properties:
        totalXp: { type: integer }
        weeklyXp: { type: integer }
        dailyTotals: { type: array, items: { $ref: '#/components/schemas/DailyTotal' } }
        bestResults: { type: array, items: { $ref: '#/components/schemas/BestResult' } }
    AttemptsResponse:
      type: object
      required: [results, progress, cursor]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/AttemptResult' } }
        progress: { $ref: '#/components/schemas/Progress' }
        cursor: { type: integer, x-go-type: int64 }
        clockOffsetMs: { type: integer, x-go-type: int64, x-go-type-skip-optional-pointer: true, description: 'The server''s clock minus sentAt, if they are over five minutes apart.' }
        isLastAttemptMissing: { type: boolean, x-go-type-skip-optional-pointer: true, description: 'The database has gone back, so the device resends recent attempts.' }
    SyncedRecord:
      type: object
      required: [collection, key, value]
      properties:
        collection: { type: string, pattern: '^[a-z][A-Za-z0-9]{0,39}$' }
        key: { type: string, description: Up to 200 characters. }
        value: { type: object, additionalProperties: true, x-go-type: json.RawMessage, description: Up to 64 KB. Only the app interprets it. }
    RecordsRequest:
      type: object
      required: [deviceId, cursor]
      properties:
        deviceId: { type: string, format: uuid }
        cursor: { type: integer, minimum: 0, x-go-type: int64, description: 0 on the first exchange. }
        records: { type: array, maxItems: 500, x-go-type-skip-optional-pointer: true, items: { $ref: '#/components/schemas/SyncedRecord' } }
    RecordsResponse:
      type: object
      required: [status, cursor, totalsCursor, displayName, serverTime]
      properties:
        status:
          type: string
          enum: [stored, behind, reset]
          description: Only with stored was anything written. With reset, the device starts again from cursor 0.
        cursor: { type: integer, x-go-type: int64 }
        records: { type: array, x-go-type-skip-optional-pointer: true, items: { $ref: '#/components/schemas/SyncedRecord' } }
        hasMore: { type: boolean, x-go-type-skip-optional-pointer: true }
        rejectedIndexes: { type: array, x-go-type-skip-optional-pointer: true, items: { type: integer }, description: The records sent that exceed a limit. }
        hasOtherDevices: { type: boolean, x-go-type-skip-optional-pointer: true, description: Another device has synced within seven days. }
        totalsCursor: { type: integer, x-go-type: int64, description: The cursor that POST /attempts would return. }
        displayName: { type: string }
        serverTime: { type: string, format: date-time }
    Mistake:
      type: object
      required: [exerciseId, chunkId, wrongCount, correctStreak, dueAt, resolved, updatedAt]
      properties:
        exerciseId: { type: string, minLength: 1, maxLength: 120 }
        chunkId: { type: string, minLength: 1, maxLength: 120 }
        wrongCount: { type: integer, minimum: 0, maximum: 1000000 }
        correctStreak: { type: integer, minimum: 0, maximum: 1000000 }
        dueAt: { type: string, format: date-time }
        resolved: { type: boolean }
        updatedAt: { type: string, format: date-time }
    Bookmark:
      type: object
      required: [targetType, targetId, isDeleted, updatedAt]
      properties:
        targetType: { type: string, enum: [word, model, teacher_reply] }
        targetId: { type: string, minLength: 1, maxLength: 120 }
        isDeleted: { type: boolean }
        updatedAt: { type: string, format: date-time }
    Hearts:
      type: object
      required: [count, refillAt, rewardDate, rewardCount, updatedAt]
      properties:
        count: { type: integer, minimum: 0, maximum: 5 }
        refillAt: { type: string, format: date-time, nullable: true }
        rewardDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$', nullable: true }
        rewardCount: { type: integer, minimum: 0, maximum: 5 }
        updatedAt: { type: string, format: date-time }
    Settings:
      type: object
      required: [uiLanguage, theme, dailyGoalXp, reminderTime, isSoundOn, updatedAt]
      properties:
        uiLanguage: { type: string, enum: [bn, en] }
        theme: { type: string, enum: [light, dark, system] }
        dailyGoalXp: { type: integer, minimum: 10, maximum: 50 }
        reminderTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$', nullable: true }
        isSoundOn: { type: boolean }
        updatedAt: { type: string, format: date-time }
    Streak:
      type: object
      required: [streakDays, longestStreak, streakFreezes, lastActiveDate]
      properties:
        streakDays: { type: integer, minimum: 0, maximum: 100000 }
        longestStreak: { type: integer, minimum: 0, maximum: 100000 }
        streakFreezes: { type: integer, minimum: 0, maximum: 2 }
        lastActiveDate: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$', nullable: true }
    UserBadge:
      type: object
      required: [badgeId, earnedAt]
      properties:
        badgeId: { type: string, minLength: 1, maxLength: 60 }
        earnedAt: { type: string, format: date-time, description: The earliest reported instant wins. }
    SyncRequest:
      type: object
      required: [cursor, mistakes, bookmarks, badges]
      properties:
        cursor: { type: integer, minimum: 0, maximum: 2147483647, description: 0 on the first sync. }
        mistakes: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Mistake' } }
        bookmarks: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Bookmark' } }
        badges: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/UserBadge' } }
        hearts: { $ref: '#/components/schemas/Hearts' }
        settings: { $ref: '#/components/schemas/Settings' }
        streak: { $ref: '#/components/schemas/Streak' }
    SyncResponse:
      type: object
      description: hearts and settings are absent until a device has sent them.
      required: [cursor, mistakes, bookmarks, badges]
      properties:
        cursor: { type: integer }
        hasMore: { type: boolean, x-go-type-skip-optional-pointer: true }
        mistakes: { type: array, items: { $ref: '#/components/schemas/Mistake' } }
        bookmarks: { type: array, items: { $ref: '#/components/schemas/Bookmark' } }
        badges: { type: array, items: { $ref: '#/components/schemas/UserBadge' } }
        hearts: { $ref: '#/components/schemas/Hearts' }
        settings: { $ref: '#/components/schemas/Settings' }
    LeagueEntry:
      type: object
      required: [rank, displayName, weeklyXp, isCurrentUser]
      properties:
        rank: { type: integer }
        displayName: { type: string }
        weeklyXp: { type: integer }
        isCurrentUser: { type: boolean }
    LeagueStanding:
      type: object
      required: [rank, weeklyXp, xpToNextRank]
      properties:
        rank: { type: integer, nullable: true, description: Null without XP this week. }
        weeklyXp: { type: integer }
        xpToNextRank: { type: integer, nullable: true, description: Null at rank 1 and without a rank. }
        isExcluded: { type: boolean, x-go-type-skip-optional-pointer: true, description: An editor has taken the caller out of the League. }
    LeagueResult:
      type: object
      nullable: true
      required: [rank, weeklyXp]
      properties:
        rank: { type: integer }
        weeklyXp: { type: integer }
    LeagueWeek:
      type: object
      required: [weekId, endsAt, entries, currentUser, lastWeek]
      properties:
        weekId: { type: string }
        endsAt: { type: string, format: date-time }
        entries: { type: array, items: { $ref: '#/components/schemas/LeagueEntry' } }
        currentUser: { $ref: '#/components/schemas/LeagueStanding' }
        lastWeek: { $ref: '#/components/schemas/LeagueResult' }
    LeagueChange:
      type: object
      description: A LeagueWeek whose entries refer to those of the connection's previous message.
      required: [weekId, endsAt, currentUser, lastWeek, previousRanks, weeklyXps, newNames, ownEntryRank]
      properties:
        weekId: { type: string }
        endsAt: { type: string, format: date-time }
        currentUser: { $ref: '#/components/schemas/LeagueStanding' }
        lastWeek: { $ref: '#/components/schemas/LeagueResult' }
        previousRanks: { type: array, items: { type: integer }, description: "For each entry, the rank that had its name, or 0 for the next of newNames." }
        weeklyXps: { type: array, items: { type: integer } }
        newNames: { type: array, items: { type: string } }
        ownEntryRank: { type: integer, description: The rank of the caller's entry. 0 if there is none. }
    ManifestChunk:
      type: object
      required: [id, url, hash, byteCount]
      properties:
        id: { type: string }
        url: { type: string, description: Relative to the server. }
        hash: { type: string, description: SHA-256 of the uncompressed body in hexadecimal. }
        byteCount: { type: integer, description: The gzipped size. }
    Manifest:
      type: object
      required: [formatVersion, chunks]
      properties:
        formatVersion: { type: integer }
        version: { type: string }
        contentVersion: { type: integer, description: Rises with each publication. }
        chunkIds:
          type: array
          items: { type: string }
          description: Every chunk's id, where since names another version.
        chunks: { type: array, items: { $ref: '#/components/schemas/ManifestChunk' } }
    Exercise:
      type: object
      required: [id, type, promptEn, promptBn, options, answer, audioUrl]
      properties:
        id: { type: string }
        type: { type: string, enum: [mcq, translate, fill, listen, match] }
        promptEn: { type: string }
        promptBn: { type: string }
        options: { type: array, items: { type: string }, description: Empty when the learner types the answer. }
        emojis: { type: array, items: { type: string } }
        answer: { type: array, items: { type: string }, description: Always an array when served. }
        isStrict: { type: boolean }
        audioUrl: { type: string, nullable: true }
        explanationBn: { type: string }
    NewWord:
      type: object
      required: [textEn, meaningBn]
      properties:
        textEn: { type: string }
        wordId: { type: string, description: The dictionary entry of the word or of its headword. }
        meaningBn: { type: string }
        pronunciationBn: { type: string }
        emoji: { type: string }
    DialogueLine:
      type: object
      required: [speaker, textEn, textBn]
      properties:
        speaker: { type: string }
        textEn: { type: string }
        textBn: { type: string }
    Lesson:
      type: object
      required: [id, order, kind, titleEn, titleBn, newWords, exercises]
      properties:
        id: { type: string }
        order: { type: integer }
        kind: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        newWords: { type: array, items: { $ref: '#/components/schemas/NewWord' } }
        dialogue: { type: array, items: { $ref: '#/components/schemas/DialogueLine' } }
        exercises: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
    Unit:
      type: object
      required: [id, titleEn, titleBn, cefr, explanationBn, lessons, testExercises]
      properties:
        id: { type: integer }
        titleEn: { type: string }
        titleBn: { type: string }
        cefr: { type: string }
        explanationBn: { type: string }
        lessons: { type: array, items: { $ref: '#/components/schemas/Lesson' } }
        testExercises: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
    LessonOutline:
      type: object
      required: [id, order, kind, titleEn, titleBn, exerciseCount]
      properties:
        id: { type: string }
        order: { type: integer }
        kind: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        exerciseCount: { type: integer }
    UnitOutline:
      type: object
      required: [id, titleEn, titleBn, cefr, lessons]
      properties:
        id: { type: integer }
        titleEn: { type: string }
        titleBn: { type: string }
        cefr: { type: string }
        lessons: { type: array, items: { $ref: '#/components/schemas/LessonOutline' } }
    Example:
      type: object
      required: [textEn, textBn]
      properties:
        textEn: { type: string }
        textBn: { type: string }
    Word:
      type: object
      required: [id, headword, pos, cefr, ipa, meaningBn, examples, inflectedForms, frequencyBand, audioUrl]
      properties:
        id: { type: string }
        headword: { type: string }
        pos: { type: string }
        cefr: { type: string }
        ipa: { type: string }
        meaningBn: { type: string }
        examples: { type: array, items: { $ref: '#/components/schemas/Example' } }
        inflectedForms: { type: array, items: { type: string } }
        americanSpelling: { type: string }
        synonyms: { type: array, items: { type: string }, description: Headwords. }
        antonyms: { type: array, items: { type: string }, description: Headwords. }
        relatedWords: { type: array, items: { type: string }, description: The headwords of the word's family. }
        frequencyBand: { type: integer, description: Lower is more common. }
        audioUrl: { type: string, nullable: true }
    WordLookup:
      type: array
      items:
        allOf: [$ref: '#/components/schemas/Word']
        x-go-type: catalog.Word
        x-go-type-import: { path: moyna/server/internal/catalog }
    PhraseSummary:
      type: object
      description: What a list shows of a Word, and the spellings by which the app finds it in a sentence.
      required: [id, headword, pos, cefr, meaningBn, inflectedForms, frequencyBand]
      properties:
        id: { type: string }
        headword: { type: string }
        pos: { type: string }
        cefr: { type: string }
        meaningBn: { type: string }
        inflectedForms: { type: array, items: { type: string }, description: Only those that contain the requested spelling. }
        americanSpelling: { type: string }
        frequencyBand: { type: integer }
    PhraseLookup: { type: array, items: { $ref: '#/components/schemas/PhraseSummary' } }
    EntryPicture:
      type: object
      required: [svg]
      properties:
        svg: { type: string }
    WordChange:
      type: object
      required: [id]
      description: An entry without chunkId and body is unpublished.
      properties:
        id: { type: string }
        chunkId: { type: string }
        body: { type: string, description: The Word exactly as its chunk has it. }
    WordPatch:
      type: object
      required: [changes, hasMore]
      properties:
        changes: { type: array, items: { $ref: '#/components/schemas/WordChange' } }
        hasMore: { type: boolean }
    Envelope:
      type: object
      required: [from, to]
      properties:
        from: { type: string }
        to: { type: string }
    WritingHint:
      type: object
      required: [textEn, meaningBn]
      properties:
        textEn: { type: string }
        meaningBn: { type: string }
    ChartPoint:
      type: object
      required: [label, value]
      properties:
        label: { type: string }
        value: { type: number }
    Chart:
      type: object
      required: [chartType, title, unit, points]
      properties:
        chartType: { type: string, description: 'bar, line or pie' }
        title: { type: string }
        unit: { type: string }
        points: { type: array, items: { $ref: '#/components/schemas/ChartPoint' } }
    WritingTask:
      type: object
      required: [promptEn, promptBn, targetWordCount, questions, phrases]
      properties:
        promptEn: { type: string }
        promptBn: { type: string }
        sourceEn: { type: string }
        chart: { $ref: '#/components/schemas/Chart' }
        targetWordCount: { type: integer }
        questions: { type: array, items: { $ref: '#/components/schemas/WritingHint' } }
        phrases: { type: array, items: { $ref: '#/components/schemas/WritingHint' } }
    ModelAnswer:
      type: object
      required: [id, category, title, titleBn, exams, bodyEn, noteBn]
      properties:
        id: { type: string }
        category: { type: string, enum: [paragraph, composition, dialogue, application, letter, report, story] }
        title: { type: string }
        titleBn: { type: string }
        exams: { type: array, items: { type: string } }
        bodyEn: { type: string }
        envelope: { $ref: '#/components/schemas/Envelope' }
        cvEn: { type: string }
        noteBn: { type: string }
        form: { type: string, description: 'A type of writing within the category, such as email' }
        bodyBn: { type: string, description: The same blocks and lines as bodyEn }
        task: { $ref: '#/components/schemas/WritingTask' }
    GrammarSummary:
      type: object
      required: [id, order, titleEn, titleBn, exams, exerciseCount]
      properties:
        id: { type: string }
        order: { type: integer }
        titleEn: { type: string }
        titleBn: { type: string }
        exams: { type: array, items: { type: string } }
        exerciseCount: { type: integer }
    GrammarTopic:
      type: object
      required: [id, order, titleEn, titleBn, exams, keywords, summaryEn, explanationBn, exercises]
      properties:
        id: { type: string }
        order: { type: integer }
        titleEn: { type: string }
        titleBn: { type: string }
        exams: { type: array, items: { type: string } }
        keywords: { type: array, items: { type: string } }
        summaryEn: { type: string }
        explanationBn: { type: string }
        exercises: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
    PatternSlot:
      type: object
      required: [label, skill, marks]
      properties:
        label: { type: string }
        skill: { type: string }
        marks: { type: integer }
    ExamPattern:
      type: object
      required: [id, order, exam, titleEn, titleBn, year, noteBn, durationSeconds, passMark, slots, questionCount, literatureCount, wrongAnswerPenalty]
      properties:
        id: { type: string }
        order: { type: integer }
        exam: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        year: { type: integer }
        noteBn: { type: string }
        durationSeconds: { type: integer }
        passMark: { type: integer }
        slots: { type: array, items: { $ref: '#/components/schemas/PatternSlot' } }
        questionCount: { type: integer }
        literatureCount: { type: integer }
        wrongAnswerPenalty: { type: number }
    Passage:
      type: object
      required: [id, titleEn, textEn]
      properties:
        id: { type: string }
        titleEn: { type: string }
        textEn: { type: string }
    PaperItem:
      type: object
      required: [id]
      properties:
        id: { type: string }
        promptEn: { type: string }
        hintEn: { type: string }
        options: { type: array, items: { type: string } }
        answers: { type: array, items: { type: string } }
        explanationBn: { type: string }
        modelEn: { type: string }
        keyPoints: { type: array, items: { type: string } }
        grammarTopicId: { type: string }
    PaperQuestion:
      type: object
      required: [id, label, skill, type, marks, instructionEn, items]
      properties:
        id: { type: string }
        label: { type: string }
        skill: { type: string }
        type: { type: string }
        marks: { type: integer }
        instructionEn: { type: string }
        passageId: { type: string }
        textEn: { type: string }
        wordBox: { type: array, items: { type: string } }
        headings: { type: array, items: { type: string } }
        rows: { type: array, items: { type: array, items: { type: string } } }
        columns: { type: array, items: { type: array, items: { type: string } } }
        orders: { type: array, items: { type: string } }
        answerCount: { type: integer }
        isOpen: { type: boolean }
        grammarTopicId: { type: string }
        category: { type: string }
        form: { type: string }
        chart: { $ref: '#/components/schemas/Chart' }
        targetWordCount: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/PaperItem' } }
    ExamPaper:
      type: object
      required: [id, pattern, number, passages, questions, practiceQuestions]
      properties:
        id: { type: string }
        pattern: { type: string }
        number: { type: integer }
        passages: { type: array, items: { $ref: '#/components/schemas/Passage' } }
        questions: { type: array, items: { $ref: '#/components/schemas/PaperQuestion' } }
        practiceQuestions: { type: array, items: { $ref: '#/components/schemas/PaperQuestion' } }
    PaperQuestionSummary:
      type: object
      required: [id, skill, marks]
      properties:
        id: { type: string }
        skill: { type: string }
        marks: { type: integer }
    ExamPaperSummary:
      type: object
      required: [id, pattern, number, questions]
      properties:
        id: { type: string }
        pattern: { type: string }
        number: { type: integer }
        questions: { type: array, items: { $ref: '#/components/schemas/PaperQuestionSummary' } }
    RevisionNote:
      type: object
      required: [id, titleEn, titleBn, bodyBn]
      properties:
        id: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        bodyBn: { type: string }
    BankTopic:
      type: object
      required: [id, order, area, titleEn, titleBn, notes, exercises]
      properties:
        id: { type: string }
        order: { type: integer }
        area: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        notes: { type: array, items: { $ref: '#/components/schemas/RevisionNote' } }
        grammarTopicId: { type: string }
        exercises: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
    BankTopicSummary:
      type: object
      required: [id, area, titleEn, titleBn, exerciseCount, noteCount]
      properties:
        id: { type: string }
        area: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        exerciseCount: { type: integer }
        noteCount: { type: integer }
    Reading:
      type: object
      required: [id, unitId, genre, titleEn, titleBn, bodyEn, bodyBn, exercises]
      properties:
        id: { type: string }
        unitId: { type: integer }
        genre: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        bodyEn: { type: string }
        bodyBn: { type: string }
        exercises: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
    ReadingSummary:
      type: object
      required: [id, unitId, genre, titleEn, titleBn, wordCount]
      properties:
        id: { type: string }
        unitId: { type: integer }
        genre: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        wordCount: { type: integer }
    ListeningItem:
      type: object
      required: [id, contrast, level, audioUrl, audioByteCount, options, answerIndex, meaningBn, explanationBn]
      properties:
        id: { type: string }
        contrast: { type: string }
        level: { type: integer }
        audioUrl: { type: string }
        audioByteCount: { type: integer }
        options: { type: array, items: { type: string } }
        answerIndex: { type: integer }
        meaningBn: { type: string }
        explanationBn: { type: string }
    PictureSet:
      type: object
      description: The pictures of one unit's new words. The id is the unit's.
      required: [id, words]
      properties:
        id: { type: integer }
        words: { type: array, items: { $ref: '#/components/schemas/WordPicture' } }
    WordPicture:
      type: object
      required: [textEn, svg]
      properties:
        textEn: { type: string }
        wordId: { type: string, description: The dictionary entry whose first sense the picture shows. }
        picture: { type: string }
        svg: { type: string }
    PictureSetSummary:
      type: object
      required: [id, wordIds]
      properties:
        id: { type: integer }
        wordIds: { type: array, items: { type: string } }
    TongueTwister:
      type: object
      required: [id, lines, level, sound, tipBn]
      properties:
        id: { type: string }
        lines: { type: array, items: { type: string } }
        level: { type: integer }
        sound: { type: string }
        tipBn: { type: string }
    Clip:
      type: object
      required: [text, audioUrl]
      properties:
        text: { type: string }
        audioUrl: { type: string }
    DialogueRole:
      type: object
      required: [speaker, nameBn, cast]
      properties:
        speaker: { type: string }
        nameBn: { type: string }
        cast: { type: string }
    ActedLine:
      type: object
      required: [speaker, textEn, textBn]
      properties:
        speaker: { type: string }
        textEn: { type: string }
        textBn: { type: string }
        pronunciationBn: { type: string }
        stressedPronunciationBn: { $ref: '#/components/schemas/StressedPronunciation' }
        cueBn: { type: string }
    ActedDialogue:
      type: object
      required: [situationBn, roles, lines]
      properties:
        situationBn: { type: string }
        roles: { type: array, items: { $ref: '#/components/schemas/DialogueRole' } }
        lines: { type: array, items: { $ref: '#/components/schemas/ActedLine' } }
    Phrase:
      type: object
      required: [id, textEn, meaningBn, pronunciationBn]
      properties:
        id: { type: string }
        textEn: { type: string }
        meaningBn: { type: string }
        pronunciationBn: { type: string }
        stressedPronunciationBn: { $ref: '#/components/schemas/StressedPronunciation' }
        noteBn: { type: string }
    StressedPronunciation:
      type: string
      description: pronunciationBn with each stressed syllable between two pairs of asterisks.
    HeardPhrase:
      type: object
      required: [id, meaningBn, wordings]
      properties:
        id: { type: string }
        meaningBn: { type: string }
        wordings: { type: array, items: { type: string } }
        replyId: { type: string }
    PhrasePack:
      type: object
      required: [id, group, order, titleEn, titleBn, svg, scene, phrases, dialogue, listening, clips, audioByteCount]
      properties:
        id: { type: string }
        group: { type: string }
        order: { type: integer }
        titleEn: { type: string }
        titleBn: { type: string }
        svg: { type: string }
        scene: { type: integer }
        phrases: { type: array, items: { $ref: '#/components/schemas/Phrase' } }
        dialogue: { $ref: '#/components/schemas/ActedDialogue' }
        listening: { type: array, items: { $ref: '#/components/schemas/HeardPhrase' } }
        clips: { type: array, items: { $ref: '#/components/schemas/Clip' } }
        audioByteCount: { type: integer }
    PhrasePackSummary:
      type: object
      required: [id, group, titleEn, titleBn, svg, scene, casts, phraseCount]
      properties:
        id: { type: string }
        group: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        svg: { type: string }
        scene: { type: integer }
        casts: { type: array, items: { type: string } }
        phraseCount: { type: integer }
    RolePlay:
      type: object
      required: [id, unitId, titleEn, titleBn, dialogue, clips, audioByteCount]
      properties:
        id: { type: string }
        unitId: { type: integer }
        titleEn: { type: string }
        titleBn: { type: string }
        dialogue: { $ref: '#/components/schemas/ActedDialogue' }
        clips: { type: array, items: { $ref: '#/components/schemas/Clip' } }
        audioByteCount: { type: integer }
    RolePlaySummary:
      type: object
      required: [id, unitId, titleEn, titleBn, casts]
      properties:
        id: { type: string }
        unitId: { type: integer }
        titleEn: { type: string }
        titleBn: { type: string }
        casts: { type: array, items: { type: string } }
    LetterPart:
      type: object
      required: [letters, soundBn]
      properties:
        letters: { type: string }
        soundBn: { type: string }
    LetterCard:
      type: object
      required: [id, type, textEn, pronunciationBn, parts, meaningBn, noteBn]
      properties:
        id: { type: string }
        type: { type: string }
        textEn: { type: string }
        pronunciationBn: { type: string }
        parts: { type: array, items: { $ref: '#/components/schemas/LetterPart' } }
        exampleEn: { type: string }
        examplePronunciationBn: { type: string }
        meaningBn: { type: string }
        noteBn: { type: string }
        svg: { type: string }
    LetterLesson:
      type: object
      required: [id, order, titleEn, titleBn, introBn, cards, clips, audioByteCount]
      properties:
        id: { type: string }
        order: { type: integer }
        titleEn: { type: string }
        titleBn: { type: string }
        introBn: { type: string }
        cards: { type: array, items: { $ref: '#/components/schemas/LetterCard' } }
        clips: { type: array, items: { $ref: '#/components/schemas/Clip' } }
        audioByteCount: { type: integer }
    LetterLessonSummary:
      type: object
      required: [id, titleEn, titleBn, firstText]
      properties:
        id: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        firstText: { type: string }
    SpeakingPoint:
      type: object
      required: [textBn, starterEn]
      properties:
        textBn: { type: string }
        starterEn: { type: string }
    SpeakingQuestion:
      type: object
      required: [id, group, order, questionEn, questionBn, durationSeconds, points, sampleEn, sampleBn, clips, audioByteCount]
      properties:
        id: { type: string }
        group: { type: string }
        order: { type: integer }
        questionEn: { type: string }
        questionBn: { type: string }
        durationSeconds: { type: integer }
        points: { type: array, items: { $ref: '#/components/schemas/SpeakingPoint' } }
        sampleEn: { type: string }
        sampleBn: { type: string }
        clips: { type: array, items: { $ref: '#/components/schemas/Clip' } }
        audioByteCount: { type: integer }
    AdCampaign:
      type: object
      required: [id, isHouseAd, sponsorName, titleEn, titleBn, bodyEn, bodyBn, actionEn, actionBn, imageUrl, linkUrl, feature, startsAt, endsAt, weight]
      properties:
        id: { type: string }
        isHouseAd: { type: boolean }
        sponsorName: { type: string }
        titleEn: { type: string }
        titleBn: { type: string }
        bodyEn: { type: string }
        bodyBn: { type: string }
        actionEn: { type: string }
        actionBn: { type: string }
        imageUrl: { type: string, nullable: true }
        linkUrl: { type: string, nullable: true }
        feature: { type: string, nullable: true, description: 'A house ad opens dictionary, writing, listening, exams or teacher.' }
        startsAt: { type: string, format: date-time, nullable: true }
        endsAt: { type: string, format: date-time, nullable: true }
        weight: { type: integer }
    OutlineChunk: { type: array, items: { $ref: '#/components/schemas/UnitOutline' } }
    UnitChunk: { type: array, items: { $ref: '#/components/schemas/Unit' } }
    WordChunk: { type: array, items: { $ref: '#/components/schemas/Word' } }
    ModelAnswerChunk: { type: array, items: { $ref: '#/components/schemas/ModelAnswer' } }
    GrammarIndexChunk: { type: array, items: { $ref: '#/components/schemas/GrammarSummary' } }
    GrammarChunk: { type: array, items: { $ref: '#/components/schemas/GrammarTopic' } }
    ListeningChunk: { type: array, items: { $ref: '#/components/schemas/ListeningItem' } }
    TongueTwisterChunk: { type: array, items: { $ref: '#/components/schemas/TongueTwister' } }
    PictureSetChunk: { type: array, items: { $ref: '#/components/schemas/PictureSet' } }
    PictureSetIndexChunk: { type: array, items: { $ref: '#/components/schemas/PictureSetSummary' } }
    PhrasePackChunk: { type: array, items: { $ref: '#/components/schemas/PhrasePack' } }
    PhrasePackIndexChunk: { type: array, items: { $ref: '#/components/schemas/PhrasePackSummary' } }
    RolePlayChunk: { type: array, items: { $ref: '#/components/schemas/RolePlay' } }
    RolePlayIndexChunk: { type: array, items: { $ref: '#/components/schemas/RolePlaySummary' } }
    LetterLessonChunk: { type: array, items: { $ref: '#/components/schemas/LetterLesson' } }
    LetterLessonIndexChunk: { type: array, items: { $ref: '#/components/schemas/LetterLessonSummary' } }
    SpeakingQuestionChunk: { type: array, items: { $ref: '#/components/schemas/SpeakingQuestion' } }
    ExamPatternChunk: { type: array, items: { $ref: '#/components/schemas/ExamPattern' } }
    ExamPaperChunk: { type: array, items: { $ref: '#/components/schemas/ExamPaper' } }
    ExamPaperIndexChunk: { type: array, items: { $ref: '#/components/schemas/ExamPaperSummary' } }
    BankTopicChunk: { type: array, items: { $ref: '#/components/schemas/BankTopic' } }
    BankTopicIndexChunk: { type: array, items: { $ref: '#/components/schemas/BankTopicSummary' } }
    ReadingChunk: { type: array, items: { $ref: '#/components/schemas/Reading' } }
    ReadingIndexChunk: { type: array, items: { $ref: '#/components/schemas/ReadingSummary' } }
    AdChunk: { type: array, items: { $ref: '#/components/schemas/AdCampaign' } }
    DailyWord:
      type: object
      required: [date, word]
      properties:
        date: { $ref: '#/components/schemas/DhakaDate' }
        version: { type: string, description: Changes with the date's word or its entry. }
        word:
          allOf: [$ref: '#/components/schemas/Word']
          x-go-type: catalog.Word
          x-go-type-import: { path: moyna/server/internal/catalog }
    DailyWordList: { type: array, items: { $ref: '#/components/schemas/DailyWord' } }
    WordRequestInput:
      type: object
      required: [word]
      properties:
        word: { type: string, maxLength: 200 }
        note: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
    ExistingWord:
      type: object
      required: [wordId]
      properties:
        wordId: { type: string }
    WordRequest:
      type: object
      required: [id, word, note, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        word: { type: string }
        note: { type: string }
        status: { type: string, enum: [pending, added, rejected] }
        wordId: { type: string, x-go-type-skip-optional-pointer: true, description: The entry of an added word. }
        createdAt: { type: string, format: date-time }
    WordRequestList: { type: array, items: { $ref: '#/components/schemas/WordRequest' } }
    ReportInput:
      type: object
      required: [id, targetType, targetId, reason]
      properties:
        id: { type: string, format: uuid }
        targetType:
          x-go-type: string
          anyOf:
            - { type: string, enum: [exercise, teacher_reply, ad, display_name] }
            - $ref: '#/components/schemas/ItemKind'
        targetId:
          type: string
          minLength: 1
          maxLength: 120
          description: An ad's campaign id, a display name itself, or the target's id. For an ItemKind, "#" and the id of a part may follow.
        reason: { type: string, minLength: 1, maxLength: 500 }
        answerText: { type: string, maxLength: 500 }
    ChatTurn:
      type: object
      required: [role, text]
      properties:
        role: { type: string, enum: [user, teacher] }
        text: { type: string, maxLength: 1200 }
    ChatRequest:
      type: object
      required: [id, question, history]
      properties:
        id: { type: string, format: uuid }
        question: { type: string, minLength: 1, maxLength: 500 }
        history: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/ChatTurn' } }
    ChatLink:
      type: object
      required: [type, id, title]
      properties:
        type: { type: string, enum: [word, grammar, model] }
        id: { type: string }
        title: { type: string }
    ChatExtraLink:
      description: A link that a client ignores unless it knows the type, such as `plan`. ChatLink's types cannot grow, because clients reject a reply with another one.
      type: object
      required: [type, id, title]
      properties:
        type: { type: string }
        id: { type: string }
        title: { type: string }
    ChatReply:
      type: object
      required: [id, type, text, links]
      properties:
        id: { type: string, format: uuid }
        type: { type: string }
        text: { type: string }
        links: { type: array, items: { $ref: '#/components/schemas/ChatLink' } }
        extraLinks: { type: array, items: { $ref: '#/components/schemas/ChatExtraLink' } }
    ChatResponse:
      type: object
      required: [reply, remainingMessageCount]
      properties:
        reply: { $ref: '#/components/schemas/ChatReply' }
        remainingMessageCount: { type: integer }
    ChatMessage:
      type: object
      required: [id, role, text, links, createdAt]
      properties:
        id: { type: string, format: uuid }
        role: { type: string, enum: [user, teacher] }
        type: { type: string, description: Present on the teacher's messages. }
        text: { type: string }
        links: { type: array, items: { $ref: '#/components/schemas/ChatLink' } }
        extraLinks: { type: array, items: { $ref: '#/components/schemas/ChatExtraLink' } }
        createdAt: { type: string, format: date-time }
    ChatHistory:
      type: object
      required: [messages, remainingMessageCount]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        remainingMessageCount: { type: integer }
    WritingCheckRequest:
      type: object
      required: [text]
      properties:
        text: { type: string, maxLength: 4000 }
    WritingFinding:
      type: object
      description: A span of the text, in code points. Spans are never empty and do not overlap.
      required: [start, end, replacement, ruleId, reasonBn, topicId]
      properties:
        start: { type: integer }
        end: { type: integer, description: Exclusive. }
        replacement: { type: string, nullable: true, description: Replaces the span. Null where none is certain. }
        ruleId: { type: string }
        reasonBn: { type: string, description: Plain text. }
        topicId: { type: string, nullable: true, description: The grammar topic to practise. Null for spelling. }
    WritingCheckResponse:
      type: object
      required: [findings, remainingCheckCount, dailyCheckLimit]
      properties:
        findings: { type: array, items: { $ref: '#/components/schemas/WritingFinding' } }
        remainingCheckCount: { type: integer }
        dailyCheckLimit: { type: integer }
    AdEvent:
      type: object
      required: [campaignId, impressionCount, clickCount]
      properties:
        campaignId: { type: string, minLength: 1, maxLength: 120 }
        impressionCount: { type: integer, minimum: 0, maximum: 1000 }
        clickCount: { type: integer, minimum: 0, maximum: 1000 }
    AdEventsRequest:
      type: object
      required: [events]
      properties:
        events: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/AdEvent' } }
    Subscription:
      type: object
      required: [status, productId, expiresAt, isRevoked]
      properties:
        status: { type: string, enum: [active, grace, expired, none] }
        productId: { type: string, nullable: true }
        expiresAt: { type: string, format: date-time, nullable: true, description: The end of the paid period. Grace lasts 3 more days. }
        isRevoked: { type: boolean, description: A refund ends the benefits without grace. }
    PurchaseRequest:
      type: object
      required: [store, productId, evidence]
      properties:
        store: { type: string, enum: [google, apple] }
        productId: { type: string, minLength: 1, maxLength: 200 }
        evidence: { type: string, minLength: 1, maxLength: 20000, description: Google's purchase token or Apple's signed transaction. }
        keepsOwner: { type: boolean, x-go-type-skip-optional-pointer: true, description: Leaves another user's purchase with that user. }
    GoogleNotification:
      type: object
      required: [message]
      properties:
        message:
          type: object
          required: [data]
          properties:
            data: { type: string, maxLength: 20000 }
    AppleNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, maxLength: 100000 }
    ItemKind: { type: string, enum: [unit, word, model_answer, grammar_topic, listening_item, tongue_twister, teacher_answer, conversation, ad_campaign, picture_set, word_list, phrase_pack, role_play, letter_lesson, speaking_question, exam_pattern, exam_paper, bank_topic, reading] }
    FieldProblem:
      type: object
      required: [field, message]
      properties:
        field: { type: string, description: 'A dotted path in the body, or empty for the whole item.' }
        message: { type: string }
    EditorErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
        problems: { type: array, items: { $ref: '#/components/schemas/FieldProblem' } }
    DailyCount:
      type: object
      required: [date, learnerCount]
      properties:
        date: { $ref: '#/components/schemas/DhakaDate' }
        learnerCount: { type: integer }
    Dashboard:
      type: object
      required: [pendingWordCount, openReportCount, draftCount, activeLearners]
      properties:
        pendingWordCount: { type: integer }
        openReportCount: { type: integer }
        draftCount: { type: integer }
        activeLearners: { type: array, items: { $ref: '#/components/schemas/DailyCount' } }
    ItemSummary:
      type: object
      required: [kind, id, title, subtitle, category, isPublished, wasPublished, hasDraft]
      properties:
        kind: { $ref: '#/components/schemas/ItemKind' }
        id: { type: string }
        title: { type: string }
        subtitle: { type: string }
        category: { type: string }
        isPublished: { type: boolean }
        wasPublished: { type: boolean }
        hasDraft: { type: boolean }
        updatedAt: { type: string, format: date-time }
    ItemPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ItemSummary' } }
        totalCount: { type: integer }
    Publication:
      type: object
      required: [id, action, editorEmail, hasPreviousVersion, createdAt]
      properties:
        id: { type: integer }
        action: { type: string, enum: [publish, unpublish, revert, import] }
        editorEmail: { type: string, nullable: true, description: Null once the account is deleted. }
        hasPreviousVersion: { type: boolean }
        createdAt: { type: string, format: date-time }
    EditorItem:
      type: object
      required: [kind, id, title, revision, body, isPublished, wasPublished, hasDraft, isPermanent, publications]
      properties:
        kind: { $ref: '#/components/schemas/ItemKind' }
        id: { type: string }
        revision: { type: string }
        body: { type: object, x-go-type: json.RawMessage, description: The fields of the kind's content schema. }
        isPublished: { type: boolean }
        wasPublished: { type: boolean }
        hasDraft: { type: boolean }
        title: { type: string }
        isPermanent: { type: boolean, description: The item cannot be unpublished. }
        publishedBody: { type: object, x-go-type: json.RawMessage, x-go-type-skip-optional-pointer: true, description: The last published body. }
        editorEmail: { type: string }
        updatedAt: { type: string, format: date-time }
        publications: { type: array, items: { $ref: '#/components/schemas/Publication' } }
    ChangeId:
      type: string
      format: uuid
      description: Repeated on a retry, which then does not conflict with the change whose response was lost.
    ChoicesByKind:
      type: object
      additionalProperties: { type: object, additionalProperties: { type: array, items: { type: string } } }
    CampaignResult:
      type: object
      required: [campaignId, state, impressionCount, clickCount]
      properties:
        campaignId: { type: string }
        state: { type: string, enum: [unpublished, scheduled, running, ended] }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        impressionCount: { type: integer }
        clickCount: { type: integer }
    CampaignResultList: { type: array, items: { $ref: '#/components/schemas/CampaignResult' } }
    ItemEdit:
      type: object
      required: [kind, body]
      properties:
        kind: { $ref: '#/components/schemas/ItemKind' }
        id: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true, description: Absent for a new item. }
        revision: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        changeId: { $ref: '#/components/schemas/ChangeId' }
        body: { type: object, x-go-type: json.RawMessage, description: The fields of the kind's content schema. }
    ItemReference:
      type: object
      required: [kind, id, revision]
      properties:
        kind: { $ref: '#/components/schemas/ItemKind' }
        id: { type: string, minLength: 1, maxLength: 200 }
        revision: { type: string, minLength: 1, maxLength: 200 }
        changeId: { $ref: '#/components/schemas/ChangeId' }
    RevertRequest:
      type: object
      required: [item, publicationId]
      properties:
        item: { $ref: '#/components/schemas/ItemReference' }
        publicationId: { type: integer }
    MediaUpload:
      type: object
      required: [type, file]
      properties:
        type: { type: string, enum: [audio, image] }
        file: { type: string, format: binary }
    UploadedMedia:
      type: object
      required: [url]
      properties:
        url: { type: string }
    RequestedWord:
      type: object
      required: [word, requestCount, notes, lastRequestedAt]
      properties:
        word: { type: string }
        requestCount: { type: integer }
        notes: { type: array, items: { type: string }, description: The latest 20. }
        lastRequestedAt: { type: string, format: date-time }
        draftId: { type: string, description: An entry with this headword that is not published. }
        linkedWordId: { type: string, description: The entry that an editor chose for the word. }
    RequestedWordPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RequestedWord' } }
        totalCount: { type: integer }
    WordRejection:
      type: object
      required: [word]
      properties:
        word: { type: string, minLength: 1, maxLength: 200 }
    WordLink:
      type: object
      required: [word, wordId]
      properties:
        word: { type: string, minLength: 1, maxLength: 200 }
        wordId: { type: string, minLength: 1, maxLength: 200 }
    TextCount:
      type: object
      required: [text, count]
      properties:
        text: { type: string }
        count: { type: integer }
    ReportedItem:
      type: object
      required: [kind, id, title, field, hasDraft]
      properties:
        kind: { $ref: '#/components/schemas/ItemKind' }
        id: { type: string }
        title: { type: string }
        field: { type: string, description: The path of the reported exercise or part. }
        hasDraft: { type: boolean }
        exercise: { type: object, x-go-type: json.RawMessage, x-go-type-skip-optional-pointer: true }
    ReportGroup:
      type: object
      required: [targetType, targetId, reporterCount, lastReportedAt, reasons, answers]
      properties:
        targetType: { type: string }
        targetId: { type: string }
        reporterCount: { type: integer }
        lastReportedAt: { type: string, format: date-time }
        reasons: { type: array, items: { $ref: '#/components/schemas/TextCount' } }
        answers: { type: array, items: { $ref: '#/components/schemas/TextCount' } }
        item: { $ref: '#/components/schemas/ReportedItem' }
        question: { type: string }
        replyText: { type: string }
    ReportGroupPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportGroup' } }
        totalCount: { type: integer }
    ReportTarget:
      type: object
      required: [targetType, targetId]
      properties:
        targetType: { type: string, minLength: 1, maxLength: 200 }
        targetId: { type: string, minLength: 1, maxLength: 200 }
        lastReportedAt: { type: string, format: date-time, description: From the group that the editor saw. Later reports stay open. }
    AnswerAcceptance:
      type: object
      required: [exerciseId, answerText]
      properties:
        exerciseId: { type: string, minLength: 1, maxLength: 200 }
        answerText: { type: string, minLength: 1, maxLength: 500 }
    Learner:
      type: object
      required: [id, displayName, isInLeague, isExcluded, weeklyXp, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        isInLeague: { type: boolean }
        isExcluded: { type: boolean }
        weeklyXp: { type: integer }
        createdAt: { type: string, format: date-time }
    LearnerPage:
      type: object
      required: [items, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Learner' } }
        totalCount: { type: integer }
    LeagueExclusion:
      type: object
      required: [id, isExcluded]
      properties:
        id: { type: string, format: uuid }
        isExcluded: { type: boolean }
    NameReset:
      type: object
      required: [id, displayName]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, minLength: 1, maxLength: 200 }
    WordSchedule:
      type: object
      required: [date, wordId, replacedWordId]
      properties:
        date: { $ref: '#/components/schemas/DhakaDate' }
        wordId: { type: string, minLength: 1, maxLength: 200 }
        replacedWordId: { type: string, maxLength: 200, description: 'The word that the editor saw on the date, or empty.' }
    SpreadsheetUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
        previewHash: { type: string }
    CellChange:
      type: object
      required: [column, before, after]
      properties:
        column: { type: string }
        before: { type: string }
        after: { type: string }
    ImportRow:
      type: object
      required: [rowNumber, headword, status, changes, problems]
      properties:
        rowNumber: { type: integer }
        headword: { type: string }
        status: { type: string, enum: [added, changed, invalid] }
        changes: { type: array, items: { $ref: '#/components/schemas/CellChange' } }
        problems: { type: array, items: { $ref: '#/components/schemas/FieldProblem' } }
    ImportJob:
      type: object
      required: [id, stage, progress]
      properties:
        id: { type: string, format: uuid }
        stage: { type: string, enum: [reading, checking, publishing, done, failed] }
        progress: { type: number, format: double, description: 'The finished fraction of publishing, from 0 to 1.' }
        preview: { allOf: [$ref: '#/components/schemas/ImportPreview'], x-go-type: json.RawMessage, x-go-type-skip-optional-pointer: true }
        error: { $ref: '#/components/schemas/ErrorDetail' }
    ImportPreview:
      type: object
      required: [hash, addedCount, changedCount, unchangedCount, invalidCount, ignoredColumns, rows]
      properties:
        hash: { type: string }
        addedCount: { type: integer }
        changedCount: { type: integer }
        unchangedCount: { type: integer }
        invalidCount: { type: integer }
        ignoredColumns: { type: array, items: { type: string } }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' }, description: 'Every row but the unchanged, invalid ones first.' }
