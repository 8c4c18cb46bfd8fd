openapi: 3.0.3
info:
  title: Tideleaf API
  version: 1.0.0
  description: |
    Accounts, Pro entitlement, sync, media, friends and letters. Guests never call this API.

    Timestamps are integer milliseconds since the Unix epoch. Text lengths count Unicode code
    points. Every failure has an `Error` body; clients branch on its `code`.

    The server enforces three extensions: `x-requires-pro`, `x-limited-by-ip`, and
    `x-max-body-bytes`, which raises the default limit of 128 KiB and leaves the validation of
    the body to the operation.
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether PostgreSQL and Redis are reachable
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable. `status` is `degraded` while Redis is not.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /auth/code:
    post:
      operationId: requestSignInCode
      x-limited-by-ip: true
      summary: Mail a 6-digit sign-in code
      description: |
        The response is the same whether or not the address has an account. A new code replaces
        the previous one. Errors: `invalid_email`, `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/EmailAddress' }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      x-limited-by-ip: true
      summary: Exchange a mailed code for a session
      description: |
        Creates the account at the first sign-in. A code lasts 10 minutes, works once and is
        invalid after 5 wrong attempts. Errors: `invalid_email`, `code_incorrect`, `code_expired`,
        `authorization_invalid` (for `linkToken`), `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { $ref: '#/components/schemas/EmailAddress' }
                code: { type: string, maxLength: 20, description: Whitespace is ignored. }
                linkToken:
                  type: string
                  maxLength: 200
                  description: From `POST /auth/token`. Joins that provider identity to the account.
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/{provider}/authorize:
    parameters:
      - $ref: '#/components/parameters/Provider'
    get:
      operationId: startProviderSignIn
      x-limited-by-ip: true
      summary: Start Apple or Google sign-in
      description: |
        The OAuth authorization endpoint for the app, opened in the system browser with PKCE.
        The flow ends with a redirect to `redirect_uri` that carries `state` and either `code` or
        `error` (`access_denied` or `server_error`). Errors: `invalid_request`,
        `provider_unavailable`, `rate_limited`.
      security: []
      parameters:
        - name: redirect_uri
          in: query
          required: true
          description: Must be on the server's allowlist.
          schema: { type: string, maxLength: 500 }
        - name: state
          in: query
          required: true
          schema: { type: string, pattern: '^[ -~]{1,500}$' }
        - name: code_challenge
          in: query
          required: true
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{43}$' }
        - name: code_challenge_method
          in: query
          required: true
          schema: { type: string, pattern: '^S256$' }
        - name: login_hint
          in: query
          description: Forwarded to the provider.
          schema: { type: string, maxLength: 254 }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }

  /auth/{provider}/callback:
    parameters:
      - $ref: '#/components/parameters/Provider'
    get:
      operationId: receiveProviderRedirect
      summary: Receive the provider's response in the query (Google)
      description: 'Errors: `authorization_invalid`.'
      security: []
      parameters:
        - { name: state, in: query, required: true, schema: { type: string, maxLength: 4096 } }
        - { name: code, in: query, schema: { type: string, maxLength: 4096 } }
        - { name: error, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: receiveProviderForm
      summary: Receive the provider's response as a form (Apple)
      description: 'Errors: `authorization_invalid`.'
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [state]
              properties:
                state: { type: string, maxLength: 4096 }
                code: { type: string, maxLength: 4096 }
                error: { type: string, maxLength: 200 }
      responses:
        '302': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Error' }

  /auth/token:
    post:
      operationId: exchangeAuthorizationCode
      x-limited-by-ip: true
      summary: Finish Apple or Google sign-in
      description: 'The code works once. Errors: `authorization_invalid`, `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [authorizationCode, codeVerifier]
              properties:
                authorizationCode: { type: string, maxLength: 200 }
                codeVerifier: { type: string, minLength: 43, maxLength: 128 }
      responses:
        '200':
          description: A session, or a request to confirm the email address first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProviderSignInResult' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke this session
      responses:
        '204': { description: The token no longer works and its sockets are closed. }
        default: { $ref: '#/components/responses/Error' }

  /.well-known/assetlinks.json:
    get:
      operationId: getAssetLinks
      summary: Let Android verify the app link that ends provider sign-in
      security: []
      responses:
        '200':
          description: Digital Asset Links statements.
          content:
            application/json:
              schema:
                type: array
                items: { type: object, additionalProperties: true }
        default: { $ref: '#/components/responses/Error' }

  /account:
    get:
      operationId: getAccount
      summary: Get the signed-in account
      responses:
        '200': { $ref: '#/components/responses/Account' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      summary: Change what friends see
      description: 'Absent fields are unchanged. Errors: `invalid_display_name`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                displayName: { type: string, description: 1 to 30 characters after trimming. }
                themeId: { type: string, pattern: '^[a-z0-9-]{1,40}$' }
      responses:
        '200': { $ref: '#/components/responses/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the account with all its rows and objects
      description: Revokes every session. It does not cancel a store subscription.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /account/island-code:
    post:
      operationId: replaceIslandCode
      summary: Replace the island code
      description: 'The old code stops working; friends stay. Errors: `rate_limited`.'
      responses:
        '200': { $ref: '#/components/responses/Account' }
        default: { $ref: '#/components/responses/Error' }

  /entitlement:
    get:
      operationId: getEntitlement
      summary: Get the account's Pro entitlement
      responses:
        '200': { $ref: '#/components/responses/Entitlement' }
        default: { $ref: '#/components/responses/Error' }

  /entitlement/receipts:
    post:
      operationId: submitReceipt
      summary: Verify a purchase with its store and bind it to the account
      description: |
        Idempotent; used for Buy and Restore. A valid receipt of a lapsed subscription returns
        `isPro: false`. Errors: `receipt_invalid`, `purchase_owned_by_another_account`,
        `store_unavailable`, `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [store, receipt]
              properties:
                store: { $ref: '#/components/schemas/Store' }
                receipt:
                  type: string
                  minLength: 1
                  maxLength: 32768
                  description: The StoreKit 2 signed transaction, or the Play purchase token.
      responses:
        '200': { $ref: '#/components/responses/Entitlement' }
        default: { $ref: '#/components/responses/Error' }

  /store-notifications/app-store:
    post:
      operationId: receiveAppStoreNotification
      summary: Receive an App Store Server Notification V2
      description: 'Schedules a recheck of the subscription. Errors: `receipt_invalid`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signedPayload]
              properties:
                signedPayload: { type: string }
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Error' }

  /store-notifications/play-store:
    post:
      operationId: receivePlayStoreNotification
      summary: Receive a Play real-time developer notification (Pub/Sub push)
      description: The content is not trusted; it only schedules a recheck of a known purchase.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [message]
              properties:
                message:
                  type: object
                  required: [data]
                  properties:
                    data: { type: string, format: byte }
      responses:
        '204': { description: Accepted. }
        default: { $ref: '#/components/responses/Error' }

  /sync:
    post:
      operationId: syncRecords
      x-max-body-bytes: 8388608
      x-requires-pro: true
      summary: Push changed records and pull one page of changes
      description: |
        Needs Pro. At most 500 records and 8 MiB. Retrying a request is harmless. Errors:
        `pro_required`, `too_many_records`, `payload_too_large`, `resync_required`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: One result for each pushed record, in order, and a page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        default: { $ref: '#/components/responses/Error' }

  /photos/{id}:
    parameters:
      - $ref: '#/components/parameters/MediaId'
    put:
      operationId: uploadPhoto
      x-max-body-bytes: 10485760
      x-requires-pro: true
      summary: Upload a journal photo
      description: |
        Needs Pro. Images are immutable: repeating an upload returns the stored one. Errors:
        `pro_required`, `payload_too_large`, `unsupported_image`, `quota_exceeded`.
      requestBody: { $ref: '#/components/requestBodies/Image' }
      responses:
        '200': { $ref: '#/components/responses/Upload' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: downloadPhoto
      summary: Download one of the account's photos
      description: 'Works without Pro. Errors: `not_found` (not uploaded yet, or purged).'
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Error' }

  /postcards/{id}:
    parameters:
      - $ref: '#/components/parameters/MediaId'
    put:
      operationId: uploadPostcard
      x-max-body-bytes: 10485760
      x-requires-pro: true
      summary: Upload a postcard before sending its letter
      description: The rules and errors are those of a photo upload.
      requestBody: { $ref: '#/components/requestBodies/Image' }
      responses:
        '200': { $ref: '#/components/responses/Upload' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: downloadPostcard
      summary: Download a postcard as its sender or recipient
      description: 'Works without Pro. Errors: `not_found`.'
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Error' }

  /friends:
    get:
      operationId: listFriends
      summary: List friends and blocked people
      description: Works without Pro.
      responses:
        '200':
          description: Sorted by display name.
          content:
            application/json:
              schema:
                type: object
                required: [friends]
                properties:
                  friends:
                    type: array
                    items: { $ref: '#/components/schemas/Friend' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addFriend
      x-requires-pro: true
      summary: Add a friend by island code; the friendship is mutual
      description: |
        Needs Pro. Errors: `pro_required`, `invalid_island_code`, `own_island_code`,
        `island_code_not_found` (also when its owner blocked the caller), `already_friends`,
        `friend_blocked` (the caller blocked its owner), `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [islandCode]
              properties:
                islandCode: { type: string, description: 'Case, whitespace and dashes are ignored.' }
      responses:
        '200':
          description: The new friend.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friend' }
        default: { $ref: '#/components/responses/Error' }

  /friends/{userId}:
    delete:
      operationId: removeFriend
      summary: End a friendship on both sides
      description: Idempotent; works without Pro. A block stays in place.
      parameters:
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The two are not friends. }
        default: { $ref: '#/components/responses/Error' }

  /friends/block:
    post:
      operationId: blockFriend
      summary: Block a friend, or a former friend who sent a letter
      description: |
        Idempotent; works without Pro. The blocked person sees no change, and their letters are
        dropped. Errors: `not_found`.
      requestBody: { $ref: '#/components/requestBodies/UserReference' }
      responses:
        '204': { description: The person is blocked. }
        default: { $ref: '#/components/responses/Error' }

  /friends/unblock:
    post:
      operationId: unblockFriend
      summary: Remove a block
      description: |
        Idempotent; works without Pro. The friendship resumes unless either side removed it.
        Dropped letters are not delivered.
      requestBody: { $ref: '#/components/requestBodies/UserReference' }
      responses:
        '204': { description: The person is not blocked. }
        default: { $ref: '#/components/responses/Error' }

  /letters:
    post:
      operationId: sendLetter
      x-requires-pro: true
      summary: Send a letter to a friend
      description: |
        Needs Pro. Repeating an `id` returns the stored letter and delivers nothing. Errors:
        `pro_required`, `not_friends`, `letter_empty`, `letter_too_long`, `postcard_not_found`,
        `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, toUserId, body]
              properties:
                id: { type: string, format: uuid, description: Chosen by the client. }
                toUserId: { type: string, format: uuid }
                body:
                  type: string
                  description: Plain text of up to 2,000 code points. Blank only with a postcard.
                postcardId:
                  type: string
                  nullable: true
                  pattern: '^[A-Za-z0-9_-]{1,100}$'
      responses:
        '200':
          description: The sender's copy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Letter' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listLetters
      summary: Pull sent and received letters that are new or changed
      description: |
        Works without Pro. Pages hold 50 letters, oldest change first; a letter appears again
        after it is marked read. A cursor that is no longer valid restarts from the beginning.
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. Omit it at first.
          allowEmptyValue: true
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [letters, cursor, hasMore]
                properties:
                  letters:
                    type: array
                    items: { $ref: '#/components/schemas/Letter' }
                  cursor: { type: string }
                  hasMore: { type: boolean }
        default: { $ref: '#/components/responses/Error' }

  /letters/{id}/read:
    post:
      operationId: markLetterRead
      summary: Mark a received letter as read
      description: 'Idempotent; works without Pro. The sender is not told. Errors: `not_found`.'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The letter is read. }
        default: { $ref: '#/components/responses/Error' }

  /events:
    get:
      operationId: openEventSocket
      summary: Open the WebSocket for live updates
      description: |
        The client sends one `SocketAuthentication` message within 10 s, then only receives
        `SocketEvent` messages. Close code 4401 means that the token is invalid or revoked; after
        any other close the client reconnects with backoff.
      security: []
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Provider:
      name: provider
      in: path
      required: true
      schema: { $ref: '#/components/schemas/IdentityProvider' }
    MediaId:
      name: id
      in: path
      required: true
      description: Chosen by the client.
      schema: { type: string, pattern: '^[A-Za-z0-9_-]{1,100}$' }

  requestBodies:
    Image:
      required: true
      description: A JPEG or PNG of up to 10 MiB. The bytes decide the type, not `Content-Type`.
      content:
        application/octet-stream:
          schema: { type: string, format: binary }
    UserReference:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [userId]
            properties:
              userId: { type: string, format: uuid }

  responses:
    Error:
      description: The request failed. `ErrorCode` lists the status of each code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Redirect:
      description: The next step of the sign-in flow.
      headers:
        Location:
          required: true
          schema: { type: string }
    Account:
      description: The account.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Account' }
    Entitlement:
      description: The account's entitlement.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Entitlement' }
    Upload:
      description: The image is stored.
      content:
        application/json:
          schema:
            type: object
            required: [remoteId]
            properties:
              remoteId: { type: string, description: Equal to the `id` in the path. }
    Image:
      description: The image, as `image/jpeg` or `image/png`.
      content:
        image/*:
          schema: { type: string, format: binary }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers; never shown to users. }
        retryAfterSec: { type: integer, description: Present with `rate_limited`. }
    ErrorCode:
      type: string
      description: |
        - 400: `invalid_request`, `invalid_email`, `code_incorrect`, `code_expired` (also used,
          replaced or attempted too often), `authorization_invalid`, `invalid_display_name`,
          `receipt_invalid`, `invalid_island_code`, `own_island_code`, `letter_empty`,
          `letter_too_long`, `postcard_not_found`
        - 401: `unauthorized` (sign in again)
        - 403: `pro_required`, `not_friends`
        - 404: `not_found`, `island_code_not_found`, `provider_unavailable`
        - 409: `resync_required`, `purchase_owned_by_another_account`, `already_friends`,
          `friend_blocked`
        - 413: `payload_too_large`, `too_many_records`, `quota_exceeded`
        - 415: `unsupported_image`
        - 429: `rate_limited`
        - 500: `internal`
        - 503: `unavailable`, `store_unavailable` (retry with backoff)
      enum:
        - invalid_request
        - invalid_email
        - code_incorrect
        - code_expired
        - authorization_invalid
        - invalid_display_name
        - receipt_invalid
        - invalid_island_code
        - own_island_code
        - letter_empty
        - letter_too_long
        - postcard_not_found
        - unauthorized
        - pro_required
        - not_friends
        - not_found
        - island_code_not_found
        - provider_unavailable
        - resync_required
        - purchase_owned_by_another_account
        - already_friends
        - friend_blocked
        - payload_too_large
        - too_many_records
        - quota_exceeded
        - unsupported_image
        - rate_limited
        - internal
        - unavailable
        - store_unavailable

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, degraded] }

    EmailAddress:
      type: string
      description: Case and surrounding whitespace are ignored.
    IdentityProvider:
      type: string
      enum: [apple, google]
    Session:
      type: object
      required: [token, account]
      properties:
        token: { type: string, description: A JWT for the bearer header; valid for one year. }
        account: { $ref: '#/components/schemas/Account' }
    ProviderSignInResult:
      type: object
      description: Holds exactly one of its properties.
      properties:
        session: { $ref: '#/components/schemas/Session' }
        link: { $ref: '#/components/schemas/PendingLink' }
    PendingLink:
      type: object
      description: |
        The identity is new, and its address has an account or the provider does not vouch for
        it. Call `POST /auth/code` for `email`, then `POST /auth/verify` with `linkToken`, within
        20 minutes.
      required: [email, linkToken]
      properties:
        email: { type: string }
        linkToken: { type: string }

    Account:
      type: object
      required: [id, email, displayName, themeId, islandCode, entitlement, storage]
      properties:
        id:
          type: string
          format: uuid
          description: Also the `appAccountToken` or obfuscated account ID of a purchase.
        email: { type: string }
        displayName: { type: string }
        themeId: { type: string }
        islandCode: { type: string, pattern: '^[2-9A-HJKMNP-Z]{8}$' }
        entitlement: { $ref: '#/components/schemas/Entitlement' }
        storage: { $ref: '#/components/schemas/Storage' }
    Storage:
      type: object
      description: Photos and postcards.
      required: [usedBytes, quotaBytes]
      properties:
        usedBytes: { type: integer, format: int64 }
        quotaBytes: { type: integer, format: int64 }
    Store:
      type: string
      enum: [appStore, playStore]
    Entitlement:
      type: object
      description: The nullable properties are null unless `isPro` is true.
      required: [isPro, expiresAt, productId]
      properties:
        isPro: { type: boolean }
        expiresAt: { type: integer, format: int64, nullable: true }
        productId: { type: string, nullable: true, description: '`pro_monthly` or `pro_annual`.' }

    RecordType:
      type: string
      enum: [entry, tag, favorite, collection, collectionItem, plant, setting, focusSession, entryConflict]
    RecordPayload:
      type: object
      nullable: true
      additionalProperties: true
      description: |
        At most 1 MiB of JSON. Null only on a deletion whose content is erased. The server reads
        only `title`, `body`, `templateId` and `photos` of an entry. It writes `entryConflict`
        payloads itself: `entryId`, and the losing version's `title`, `body`, `templateId`,
        `photos` and `updatedAt`.
    PushedRecord:
      type: object
      required: [type, id, updatedAt, payload]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string, minLength: 1, maxLength: 128 }
        updatedAt: { type: integer, format: int64, description: The latest wins. }
        deletedAt: { type: integer, format: int64, nullable: true }
        baseVersion:
          type: integer
          format: int64
          nullable: true
          description: The `version` that this change was made from; 0 or null for a new record.
        payload: { $ref: '#/components/schemas/RecordPayload' }
    StoredRecord:
      type: object
      required: [type, id, version, updatedAt, deletedAt, payload]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string }
        version: { type: integer, format: int64, description: Assigned by the server per account. }
        updatedAt: { type: integer, format: int64 }
        deletedAt: { type: integer, format: int64, nullable: true }
        payload: { $ref: '#/components/schemas/RecordPayload' }
    SyncRequest:
      type: object
      required: [deviceId, records]
      properties:
        deviceId: { type: string, minLength: 1, maxLength: 128, description: Random per install. }
        cursor:
          type: string
          nullable: true
          description: From the previous response. Null or empty for a first sync.
        records:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/PushedRecord' }
    PushResult:
      type: object
      required: [type, id, status]
      properties:
        type: { type: string }
        id: { type: string }
        status:
          type: string
          enum: [accepted, superseded, rejected, deferred]
          description: |
            - `accepted`: stored as sent, at `version`.
            - `superseded`: the server holds `record` instead; adopt it.
            - `rejected`: not stored, for the reason in `code`.
            - `deferred`: not processed because the response is full; send it again.
        version: { type: integer, format: int64 }
        record: { $ref: '#/components/schemas/StoredRecord' }
        code:
          type: string
          enum: [clock_ahead, invalid_record, record_too_large, quota_exceeded]
          description: '`clock_ahead`: over 5 minutes after `serverTime`; restamp and send again.'
    SyncResponse:
      type: object
      required: [results, changes, cursor, hasMore, remainingCount, serverTime]
      properties:
        results:
          type: array
          items: { $ref: '#/components/schemas/PushResult' }
        changes:
          type: array
          description: Up to 500 records or about 8 MiB, by ascending `version`.
          items: { $ref: '#/components/schemas/StoredRecord' }
        cursor: { type: string, description: Store it in one transaction with the results and changes. }
        hasMore: { type: boolean }
        remainingCount: { type: integer, format: int64, description: Approximate count of changes after this page. }
        serverTime: { type: integer, format: int64 }

    Friend:
      type: object
      required: [userId, displayName, themeId, status]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        themeId: { type: string }
        status: { type: string, enum: [active, blocked] }
    Letter:
      type: object
      required: [id, direction, fromUserId, toUserId, correspondent, body, postcardId, sentAt, readAt]
      properties:
        id: { type: string, format: uuid }
        direction: { type: string, enum: [sent, received] }
        fromUserId: { type: string, format: uuid }
        toUserId: { type: string, format: uuid }
        correspondent: { $ref: '#/components/schemas/Correspondent' }
        body: { type: string }
        postcardId: { type: string, nullable: true, description: 'For `GET /postcards/{id}`.' }
        sentAt: { type: integer, format: int64 }
        readAt: { type: integer, format: int64, nullable: true, description: Null on sent letters. }
    Correspondent:
      type: object
      description: The other person, who may no longer be a friend.
      required: [displayName, themeId]
      properties:
        displayName: { type: string }
        themeId: { type: string }

    SocketAuthentication:
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
        deviceId: { type: string, description: Suppresses `recordsChanged` for this device's own pushes. }
    SocketEvent:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [ready, recordsChanged, letterArrived, lettersChanged, friendsChanged, accountChanged]
          description: |
            Events carry no content; each names what to fetch.
            - `ready`: authenticated, or events may have been missed. Catch up on everything.
            - `recordsChanged`: `POST /sync`.
            - `letterArrived`, `lettersChanged` (one was sent or read): `GET /letters`.
            - `friendsChanged`: `GET /friends`.
            - `accountChanged` (profile or entitlement): `GET /account`.
        letterId: { type: string, format: uuid, description: Present with `letterArrived`. }
