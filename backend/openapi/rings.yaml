paths:
  rings:
    get:
      operationId: listRings
      summary: 'Lists the caller''s latest 100 rings or, with date, every ring of their tournaments on that day.'
      parameters: [{name: date, in: query, schema: {$ref: 'common.yaml#/schemas/CalendarDate'}}]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [rings]
                properties:
                  rings: {type: array, items: {$ref: 'ringState.yaml#/schemas/RingSummary'}}
        default: {$ref: 'common.yaml#/responses/Problem'}
    post:
      operationId: createRing
      summary: Creates a ring that the caller scores. Repeating it with the same id returns the ring.
      parameters: [{$ref: 'common.yaml#/parameters/idempotencyKey'}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, tournament, label, eventType, division, judgeCount, competitors]
              properties:
                id: {$ref: 'common.yaml#/schemas/Id'}
                tournament: {$ref: 'ringState.yaml#/schemas/Tournament'}
                label: {$ref: 'common.yaml#/schemas/Name'}
                eventType: {$ref: 'ringState.yaml#/schemas/EventType'}
                format: {$ref: 'ringState.yaml#/schemas/RingFormat'}
                division: {$ref: 'ringState.yaml#/schemas/Division'}
                judgeCount: {$ref: 'ringState.yaml#/schemas/JudgeCount'}
                competitors:
                  type: array
                  items:
                    type: object
                    additionalProperties: false
                    required: [id, name]
                    properties:
                      id: {$ref: 'common.yaml#/schemas/Id'}
                      name: {$ref: 'common.yaml#/schemas/Name'}
                switchRing:
                  type: boolean
                  description: 'At the free scoring limit, become a watcher of the other open rings instead of getting scoring_limit.'
      responses:
        '200': {$ref: '#/responses/Snapshot'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  ring:
    get:
      operationId: getRing
      summary: Returns the snapshot of a ring.
      parameters: [{$ref: 'common.yaml#/parameters/ringId'}]
      responses:
        '200': {$ref: '#/responses/Snapshot'}
        default: {$ref: 'common.yaml#/responses/Problem'}
    delete:
      operationId: deleteRing
      summary: Deletes an open ring that has no results. Only its creator can.
      parameters: [{$ref: 'common.yaml#/parameters/ringId'}]
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  authors:
    get:
      operationId: listAuthors
      summary: 'Returns the display names of the authors of a ring''s entries and bouts.'
      parameters: [{$ref: 'common.yaml#/parameters/ringId'}]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [authors]
                properties:
                  authors:
                    type: array
                    items:
                      type: object
                      required: [id, displayName]
                      properties:
                        id: {$ref: 'common.yaml#/schemas/Id'}
                        displayName: {type: string, description: Empty for a deleted account.}
        default: {$ref: 'common.yaml#/responses/Problem'}
  nextEvents:
    post:
      operationId: startNextEvent
      summary: 'Creates or joins the group''s ring for another event, as its scorer. It switches a free user.'
      parameters:
        - {$ref: 'common.yaml#/parameters/ringId'}
        - {$ref: 'common.yaml#/parameters/idempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [eventType, withdrawnIds]
              properties:
                eventType: {$ref: 'ringState.yaml#/schemas/EventType'}
                format: {$ref: 'ringState.yaml#/schemas/RingFormat'}
                withdrawnIds: {$ref: 'common.yaml#/schemas/Ids'}
      responses:
        '200': {$ref: '#/responses/Snapshot'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  membership:
    put:
      operationId: setRole
      summary: 'Follows a ring of one of the caller''s tournaments. Scoring needs an earlier join by code.'
      parameters: [{$ref: 'common.yaml#/parameters/ringId'}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [role]
              properties:
                role: {$ref: 'ringState.yaml#/schemas/Role'}
                switchRing:
                  type: boolean
                  description: 'At the free scoring limit, become a watcher of the other open rings instead of getting scoring_limit.'
      responses:
        '200': {$ref: '#/responses/Snapshot'}
        default: {$ref: 'common.yaml#/responses/Problem'}
    delete:
      operationId: leaveRing
      summary: Stops following a ring.
      parameters: [{$ref: 'common.yaml#/parameters/ringId'}]
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  memberships:
    post:
      operationId: joinRing
      summary: 'Joins an open ring. Case, spaces and hyphens in joinCode are ignored.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [joinCode, role]
              properties:
                joinCode: {type: string, maxLength: 40}
                role: {$ref: 'ringState.yaml#/schemas/Role'}
                switchRing:
                  type: boolean
                  description: 'At the free scoring limit, become a watcher of the other open rings instead of getting scoring_limit.'
      responses:
        '200': {$ref: '#/responses/Snapshot'}
        default: {$ref: 'common.yaml#/responses/Problem'}
responses:
  Snapshot:
    description: The ring as the caller sees it.
    content:
      application/json: {schema: {$ref: 'ringState.yaml#/schemas/RingSnapshot'}}
