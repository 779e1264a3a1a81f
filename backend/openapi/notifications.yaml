paths:
  notifications:
    get:
      operationId: listNotifications
      summary: Returns the caller's newest 100 unacknowledged notifications, oldest first.
      description: >-
        Call it on each socket connection and on user.updated with the topic notifications.
        Omits kinds that the caller has turned off, and subjects that the caller no longer follows.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [notifications]
                properties:
                  notifications: {type: array, items: {$ref: '#/schemas/Notification'}}
        default: {$ref: 'common.yaml#/responses/Problem'}
  acknowledgements:
    post:
      operationId: acknowledgeNotifications
      summary: Marks notifications as shown. Ids that are not the caller's are ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [ids]
              properties:
                ids: {$ref: 'common.yaml#/schemas/Ids'}
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
schemas:
  NotificationRing:
    type: object
    required: [id, label, eventType, tournament]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      label: {type: string}
      eventType: {$ref: 'ringState.yaml#/schemas/EventType'}
      tournament: {$ref: 'ringState.yaml#/schemas/Tournament'}
  Notification:
    oneOf:
      - type: object
        required: [id, kind, createdAt, ring]
        properties:
          id: {$ref: 'common.yaml#/schemas/Id'}
          kind: {type: string, enum: [ring_closed]}
          createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
          ring: {$ref: '#/schemas/NotificationRing'}
      - type: object
        required: [id, kind, createdAt, ring, athlete, place]
        properties:
          id: {$ref: 'common.yaml#/schemas/Id'}
          kind: {type: string, enum: [athlete_placed]}
          createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
          ring: {$ref: '#/schemas/NotificationRing'}
          athlete:
            type: object
            required: [id, name]
            properties:
              id: {$ref: 'common.yaml#/schemas/Id'}
              name: {type: string}
          place: {type: integer, minimum: 1, maximum: 3}
      - type: object
        required: [id, kind, createdAt, link]
        properties:
          id: {$ref: 'common.yaml#/schemas/Id'}
          kind: {type: string, enum: [link_requested]}
          createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
          link:
            type: object
            required: [id, kind, requesterName]
            properties:
              id: {$ref: 'common.yaml#/schemas/Id'}
              kind: {type: string, enum: [invitation, request]}
              requesterName: {type: string, description: Empty when the sender has no display name.}
