paths:
  competitors:
    post:
      operationId: addCompetitors
      summary: Appends competitors.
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
              required: [competitors]
              properties:
                competitors:
                  type: array
                  minItems: 1
                  items:
                    type: object
                    additionalProperties: false
                    required: [id, name]
                    properties:
                      id: {$ref: 'common.yaml#/schemas/Id'}
                      name: {$ref: 'common.yaml#/schemas/Name'}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  competitor:
    delete:
      operationId: removeCompetitor
      summary: Removes a competitor who has no result.
      parameters:
        - {$ref: 'common.yaml#/parameters/ringId'}
        - {$ref: 'common.yaml#/parameters/competitorId'}
        - {$ref: 'common.yaml#/parameters/idempotencyKey'}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  competitorName:
    put:
      operationId: renameCompetitor
      summary: 'Renames a competitor. After close, only a placeholder.'
      parameters:
        - {$ref: 'common.yaml#/parameters/ringId'}
        - {$ref: 'common.yaml#/parameters/competitorId'}
        - {$ref: 'common.yaml#/parameters/idempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name]
              properties:
                name: {$ref: 'common.yaml#/schemas/Name'}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  competitorOrder:
    put:
      operationId: moveCompetitor
      summary: Moves a competitor to a zero-based index.
      parameters:
        - {$ref: 'common.yaml#/parameters/ringId'}
        - {$ref: 'common.yaml#/parameters/competitorId'}
        - {$ref: 'common.yaml#/parameters/idempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [order]
              properties:
                order: {type: integer, minimum: 0, maximum: 127}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  competitorWithdrawal:
    put:
      operationId: setWithdrawal
      summary: Withdraws or reinstates a competitor.
      parameters:
        - {$ref: 'common.yaml#/parameters/ringId'}
        - {$ref: 'common.yaml#/parameters/competitorId'}
        - {$ref: 'common.yaml#/parameters/idempotencyKey'}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [isWithdrawn]
              properties:
                isWithdrawn: {type: boolean}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  entries:
    post:
      operationId: addEntry
      summary: 'Enters scores. The author''s second entry is an edit. groupIds defaults to the current tied group.'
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
              required: [id, competitorId, round, judgeScores]
              properties:
                id: {$ref: 'common.yaml#/schemas/Id'}
                competitorId: {$ref: 'common.yaml#/schemas/Id'}
                round:
                  type: integer
                  minimum: 0
                  maximum: 1000
                  description: '0 is the main round and 1 to 20 are tiebreak rounds.'
                judgeScores:
                  type: array
                  maxItems: 100
                  items: {type: number}
                  description: One per judge. Each is 0.0 to 10.0 in steps of 0.1.
                groupIds: {$ref: 'common.yaml#/schemas/Ids'}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  entry:
    delete:
      operationId: retractEntry
      summary: 'Retracts the caller''s own entry or pick.'
      parameters:
        - {$ref: 'common.yaml#/parameters/ringId'}
        - {$ref: 'common.yaml#/parameters/idempotencyKey'}
        - {name: entryId, in: path, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  picks:
    post:
      operationId: addPick
      summary: 'Records a tiebreak round as the judges'' pick of one competitor.'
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
              required: [id, competitorId, round]
              properties:
                id: {$ref: 'common.yaml#/schemas/Id'}
                competitorId: {$ref: 'common.yaml#/schemas/Id'}
                round:
                  type: integer
                  minimum: 0
                  maximum: 1000
                  description: '0 is the main round and 1 to 20 are tiebreak rounds.'
                groupIds: {$ref: 'common.yaml#/schemas/Ids'}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  bouts:
    post:
      operationId: recordBout
      summary: 'Records a bout. It corrects replacedBoutId, or the author''s bout of the same pair and round, and retracts the dependent bouts among retractedBoutIds.'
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
              required: [id, roundNo, redId, blueId, redPoints, bluePoints]
              properties:
                id: {$ref: 'common.yaml#/schemas/Id'}
                roundNo: {type: integer, minimum: 1, maximum: 128}
                redId: {$ref: 'common.yaml#/schemas/Id'}
                blueId: {$ref: 'common.yaml#/schemas/Id'}
                redPoints: {type: integer, minimum: 0, maximum: 99}
                bluePoints: {type: integer, minimum: 0, maximum: 99}
                decision: {$ref: 'ringState.yaml#/schemas/BoutDecision'}
                winnerId: {$ref: 'common.yaml#/schemas/Id'}
                isThirdPlace: {type: boolean}
                replacedBoutId: {$ref: 'common.yaml#/schemas/Id'}
                retractedBoutIds: {$ref: 'common.yaml#/schemas/Ids'}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  bout:
    delete:
      operationId: retractBout
      summary: 'Retracts the caller''s own bout.'
      parameters:
        - {$ref: 'common.yaml#/parameters/ringId'}
        - {$ref: 'common.yaml#/parameters/idempotencyKey'}
        - {name: boutId, in: path, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  resolutions:
    post:
      operationId: resolveConflict
      summary: 'Resolves the conflict that holds exactly entryIds. chosenId is one of them or, with judgeScores, the id of a new entry.'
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
              required: [competitorId, round, entryIds, chosenId]
              properties:
                competitorId: {$ref: 'common.yaml#/schemas/Id'}
                round: {type: integer, minimum: 0, maximum: 1000}
                entryIds: {$ref: 'common.yaml#/schemas/Ids'}
                chosenId: {$ref: 'common.yaml#/schemas/Id'}
                judgeScores:
                  type: array
                  maxItems: 100
                  items: {type: number}
                  description: One per judge. Each is 0.0 to 10.0 in steps of 0.1.
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  close:
    post:
      operationId: closeRing
      summary: Closes the ring and freezes its placements.
      parameters:
        - {$ref: 'common.yaml#/parameters/ringId'}
        - {$ref: 'common.yaml#/parameters/idempotencyKey'}
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                expectedPlacements:
                  type: array
                  maxItems: 128
                  items:
                    type: object
                    additionalProperties: false
                    required: [competitorId, place]
                    properties:
                      competitorId: {$ref: 'common.yaml#/schemas/Id'}
                      place: {type: integer}
                      total: {type: number}
      responses:
        '200': {$ref: '#/responses/Events'}
        default: {$ref: 'common.yaml#/responses/Problem'}
responses:
  Events:
    description: The events of the command.
    content:
      application/json:
        schema:
          type: object
          required: [events]
          properties:
            events: {type: array, items: {$ref: 'ringEvents.yaml#/schemas/RingEvent'}}
