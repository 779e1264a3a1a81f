schemas:
  LiveBout:
    type: object
    additionalProperties: false
    required: [roundNo, isThirdPlace, redId, blueId, redPoints, bluePoints]
    properties:
      roundNo: {type: integer, minimum: 1, maximum: 128}
      isThirdPlace: {type: boolean}
      redId: {$ref: 'common.yaml#/schemas/Id'}
      blueId: {$ref: 'common.yaml#/schemas/Id'}
      redPoints: {type: integer, minimum: 0, maximum: 99}
      bluePoints: {type: integer, minimum: 0, maximum: 99}
  UserTopic: {type: string, enum: [user, rings, athletes, opponents, links, notifications, clips]}
  ClientMessage:
    oneOf:
      - type: object
        description: 'Answered by ring.events with the missed events, or by ring.snapshot.'
        additionalProperties: false
        required: [type, ringId]
        properties:
          type: {type: string, enum: [ring.join]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          lastSequenceNumber: {type: integer, minimum: 0, maximum: 2147483647}
      - type: object
        additionalProperties: false
        required: [type, ringId]
        properties:
          type: {type: string, enum: [ring.leave]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
      - type: object
        description: 'A scorer''s running points. Without bout, the scorer has left the bout.'
        additionalProperties: false
        required: [type, ringId]
        properties:
          type: {type: string, enum: [bout.points]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          bout: {$ref: '#/schemas/LiveBout'}
      - type: object
        description: Answered by pong.
        additionalProperties: false
        required: [type]
        properties:
          type: {type: string, enum: [ping]}
  ServerMessage:
    oneOf:
      - type: object
        description: 'The events of one command, or all that a joining client missed.'
        required: [type, ringId, events]
        properties:
          type: {type: string, enum: [ring.events]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          events: {type: array, items: {$ref: 'ringEvents.yaml#/schemas/RingEvent'}}
      - type: object
        required: [type, ringId, snapshot]
        properties:
          type: {type: string, enum: [ring.snapshot]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          snapshot: {$ref: 'ringState.yaml#/schemas/RingSnapshot'}
      - type: object
        description: Never stored or replayed.
        required: [type, ringId, authorId]
        properties:
          type: {type: string, enum: [bout.points]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          authorId: {$ref: 'common.yaml#/schemas/Id'}
          bout: {$ref: '#/schemas/LiveBout'}
      - type: object
        description: 'The user''s data of this topic changed and should be fetched again.'
        required: [type, topic]
        properties:
          type: {type: string, enum: [user.updated]}
          topic: {$ref: '#/schemas/UserTopic'}
      - type: object
        required: [type, code]
        properties:
          type: {type: string, enum: [error]}
          code: {type: string}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
      - {type: object, required: [type], properties: {type: {type: string, enum: [pong]}}}
