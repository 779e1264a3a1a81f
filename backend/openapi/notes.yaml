paths:
  note:
    put:
      operationId: saveNote
      summary: Creates or replaces the caller's private note on a competitor. Requires premium.
      description: >-
        The client generates noteId, and the request can be repeated. The ring may be closed, so that
        a queued note is not lost. Refusals: premium_required, premium_lapsed (403), ring_not_found (404),
        competitor_not_found, invalid_note, too_many_notes (422).
      parameters: [{$ref: '#/parameters/noteId'}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [ringId, competitorId, text]
              properties:
                ringId: {$ref: 'common.yaml#/schemas/Id'}
                competitorId: {$ref: 'common.yaml#/schemas/Id'}
                text:
                  type: string
                  maxLength: 2000
                  description: 1 to 500 characters after trimming.
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/schemas/Note'}}}}
        default: {$ref: 'common.yaml#/responses/Problem'}
    delete:
      operationId: deleteNote
      summary: Deletes the caller's note, and succeeds when there is none. Allowed after a lapse.
      parameters: [{$ref: '#/parameters/noteId'}]
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
parameters:
  noteId: {name: noteId, in: path, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
schemas:
  Note:
    type: object
    additionalProperties: false
    required: [id, ownerId, ringId, competitorId, text, createdAt, eventType, tournament]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      ownerId: {$ref: 'common.yaml#/schemas/Id'}
      ringId: {$ref: 'common.yaml#/schemas/Id'}
      competitorId: {$ref: 'common.yaml#/schemas/Id'}
      text: {type: string}
      createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
      eventType: {$ref: 'ringState.yaml#/schemas/EventType'}
      tournament: {$ref: 'ringState.yaml#/schemas/Tournament'}
  Notes: {type: array, description: Newest first., items: {$ref: '#/schemas/Note'}}
