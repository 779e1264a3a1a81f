schemas:
  RingEvent:
    oneOf:
      - type: object
        required: [type, ringId, sequenceNumber, commandId, competitor]
        properties:
          type: {type: string, enum: [competitor.added]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          competitor: {$ref: 'ringState.yaml#/schemas/Competitor'}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, competitorId, name]
        properties:
          type: {type: string, enum: [competitor.renamed]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          competitorId: {$ref: 'common.yaml#/schemas/Id'}
          name: {type: string}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, competitorId, order]
        properties:
          type: {type: string, enum: [competitor.moved]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          competitorId: {$ref: 'common.yaml#/schemas/Id'}
          order: {type: integer}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, competitorId, isWithdrawn]
        properties:
          type: {type: string, enum: [competitor.withdrawal_changed]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          competitorId: {$ref: 'common.yaml#/schemas/Id'}
          isWithdrawn: {type: boolean}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, competitorId]
        properties:
          type: {type: string, enum: [competitor.removed]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          competitorId: {$ref: 'common.yaml#/schemas/Id'}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, entry]
        properties:
          type: {type: string, enum: [entry.added]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          entry: {$ref: 'ringState.yaml#/schemas/ScoreEntry'}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, entryId]
        properties:
          type: {type: string, enum: [entry.superseded]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          entryId: {$ref: 'common.yaml#/schemas/Id'}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, bout]
        properties:
          type: {type: string, enum: [bout.recorded]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          bout: {$ref: 'ringState.yaml#/schemas/Bout'}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, boutId]
        properties:
          type: {type: string, enum: [bout.superseded]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          boutId: {$ref: 'common.yaml#/schemas/Id'}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, conflict]
        properties:
          type: {type: string, enum: [conflict.opened, conflict.updated, conflict.resolved]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          conflict: {$ref: 'ringState.yaml#/schemas/Conflict'}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, ranking, tiebreaks]
        properties:
          type: {type: string, enum: [ranking.updated]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          ranking: {type: array, items: {$ref: 'ringState.yaml#/schemas/RankingRow'}}
          tiebreaks: {type: array, items: {$ref: 'ringState.yaml#/schemas/Tiebreak'}}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, tiebreak]
        properties:
          type: {type: string, enum: [tiebreak.opened]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          tiebreak: {$ref: 'ringState.yaml#/schemas/Tiebreak'}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, closedAt, placements]
        properties:
          type: {type: string, enum: [ring.closed]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          closedAt: {$ref: 'common.yaml#/schemas/Timestamp'}
          placements: {type: array, items: {$ref: 'ringState.yaml#/schemas/Placement'}}
      - type: object
        required: [type, ringId, sequenceNumber, commandId, nextRing]
        properties:
          type: {type: string, enum: [ring.continued]}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          sequenceNumber: {type: integer}
          commandId: {type: string}
          nextRing: {$ref: 'ringState.yaml#/schemas/NextRing'}
