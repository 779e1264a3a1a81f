paths:
  opponents:
    get:
      operationId: listOpponents
      summary: Returns all of the caller's opponents, the most recently seen first.
      description: >-
        Every opponent operation refuses a free user with premium_required. After a lapse, rename and
        merge are refused with premium_lapsed. The app searches this list itself.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [opponents]
                properties:
                  opponents: {type: array, items: {$ref: '#/schemas/Opponent'}}
        default: {$ref: 'common.yaml#/responses/Problem'}
  opponent:
    get:
      operationId: getOpponent
      summary: Returns an opponent with head-to-head records, shared results and notes.
      parameters: [{$ref: '#/parameters/opponentId'}]
      responses:
        '200': {$ref: '#/responses/OpponentDetails'}
        default: {$ref: 'common.yaml#/responses/Problem'}
    patch:
      operationId: renameOpponent
      summary: Renames an opponent. The earlier spellings still match.
      description: 'Refusals: invalid_name (422), and opponent_name_taken (409) when the two should be merged.'
      parameters: [{$ref: '#/parameters/opponentId'}]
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
        '200': {$ref: '#/responses/OpponentDetails'}
        default: {$ref: 'common.yaml#/responses/Problem'}
    delete:
      operationId: deleteOpponent
      summary: Deletes an opponent and the notes on them. A later ring saves them anew.
      parameters: [{$ref: '#/parameters/opponentId'}]
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  merge:
    post:
      operationId: mergeOpponent
      summary: Moves the spellings, results and notes of duplicateId to this opponent, and removes the duplicate.
      parameters: [{$ref: '#/parameters/opponentId'}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [duplicateId]
              properties:
                duplicateId: {$ref: 'common.yaml#/schemas/Id'}
      responses:
        '200': {$ref: '#/responses/OpponentDetails'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  ringOpponents:
    get:
      operationId: listRingOpponents
      summary: Returns the ring's competitors who are the caller's opponents or have a note by the caller.
      description: >-
        Competitors match by name, so fetch it again when one is added or renamed, and on
        user.updated with the topic opponents.
      parameters: [{$ref: 'common.yaml#/parameters/ringId'}]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [competitors]
                properties:
                  competitors: {type: array, items: {$ref: '#/schemas/RingOpponent'}}
        default: {$ref: 'common.yaml#/responses/Problem'}
parameters:
  opponentId: {name: opponentId, in: path, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
responses:
  OpponentDetails:
    description: OK
    content:
      application/json:
        schema:
          type: object
          required: [opponent, records, results, notes]
          properties:
            opponent: {$ref: '#/schemas/Opponent'}
            records: {type: array, items: {$ref: '#/schemas/AthleteRecord'}}
            results: {type: array, description: Newest first., items: {$ref: '#/schemas/SharedResult'}}
            notes: {$ref: 'notes.yaml#/schemas/Notes'}
schemas:
  HeadToHead:
    type: object
    description: Counted from the athlete's side. The last three compare places in closed rings.
    required: [ringCount, boutWinCount, boutLossCount, aheadCount, behindCount, levelCount]
    properties:
      ringCount: {type: integer}
      boutWinCount: {type: integer}
      boutLossCount: {type: integer}
      aheadCount: {type: integer}
      behindCount: {type: integer}
      levelCount: {type: integer}
  AthleteRecord:
    type: object
    required: [athleteId, athleteName, headToHead]
    properties:
      athleteId: {$ref: 'common.yaml#/schemas/Id'}
      athleteName: {type: string}
      headToHead: {$ref: '#/schemas/HeadToHead'}
  Opponent:
    type: object
    required: [id, ownerId, name, rank, lastSeen, headToHead]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      ownerId: {$ref: 'common.yaml#/schemas/Id'}
      name: {type: string}
      rank: {type: string, description: The rank band of the latest shared ring.}
      lastSeen: {$ref: 'common.yaml#/schemas/CalendarDate'}
      headToHead: {$ref: '#/schemas/HeadToHead'}
  SharedBout:
    type: object
    required: [roundNo, isThirdPlace, decision, isWin, athletePoints, opponentPoints]
    properties:
      roundNo: {type: integer}
      isThirdPlace: {type: boolean}
      decision: {$ref: 'ringState.yaml#/schemas/BoutDecision'}
      isWin: {type: boolean, description: True when the athlete won.}
      athletePoints: {type: integer}
      opponentPoints: {type: integer}
  SharedResult:
    type: object
    description: Places and totals are null while the ring is open.
    required: [ring, athleteId, athletePlace, athleteTotal, opponentPlace, opponentTotal, bouts]
    properties:
      ring:
        type: object
        additionalProperties: false
        required: [id, label, eventType, format, status, division, tournament]
        properties:
          id: {$ref: 'common.yaml#/schemas/Id'}
          label: {type: string}
          eventType: {$ref: 'ringState.yaml#/schemas/EventType'}
          format: {$ref: 'ringState.yaml#/schemas/RingFormat'}
          status: {type: string, enum: [open, closed]}
          division: {$ref: 'ringState.yaml#/schemas/Division'}
          tournament: {$ref: 'ringState.yaml#/schemas/Tournament'}
      athleteId: {$ref: 'common.yaml#/schemas/Id'}
      athletePlace: {type: integer, nullable: true}
      athleteTotal: {type: number, nullable: true}
      opponentPlace: {type: integer, nullable: true}
      opponentTotal: {type: number, nullable: true}
      bouts: {type: array, items: {$ref: '#/schemas/SharedBout'}}
  RingOpponent:
    type: object
    required: [competitorId, opponentId, records, notes, earlierNotes]
    properties:
      competitorId: {$ref: 'common.yaml#/schemas/Id'}
      opponentId: {type: string, nullable: true, description: Null for a competitor who only has notes.}
      records:
        type: array
        description: From other rings, so empty at a first meeting.
        items: {$ref: '#/schemas/AthleteRecord'}
      notes: {$ref: 'notes.yaml#/schemas/Notes'}
      earlierNotes:
        type: array
        description: Written on this person in other rings, newest first.
        items: {$ref: 'notes.yaml#/schemas/Note'}
