paths:
  purchases:
    post:
      operationId: createPurchase
      summary: Verifies a new or restored receipt with its store, and sets the caller's premiumUntil.
      description: >-
        Can be repeated. An expired or refunded subscription succeeds with a premiumUntil in the past.
        Refusals: store_not_configured (422), invalid_receipt (422), purchase_pending (409),
        purchase_already_claimed (409), rate_limited (429), store_unavailable (503).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [store, receipt]
              properties:
                store: {$ref: '#/schemas/StoreName'}
                receipt:
                  type: string
                  minLength: 1
                  maxLength: 20000
                  description: StoreKit's signed transaction (JWS), or Google Play's purchase token.
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: 'users.yaml#/schemas/User'}}}}
        default: {$ref: 'common.yaml#/responses/Problem'}
schemas:
  StoreName: {type: string, enum: [app_store, play_store]}
