schemas:
  Role: {type: string, enum: [scorer, watcher]}
  ViewerRole:
    type: string
    nullable: true
    enum: [scorer, watcher, null]
    description: Null for a viewer who is not a member.
  EventType:
    type: string
    enum: [forms_traditional, forms_creative, forms_xtreme, weapons_traditional, weapons_creative, weapons_xtreme, one_steps, point_sparring, combat_weapons]
  RingFormat: {type: string, enum: [scored, bracket], description: Can be chosen only for one_steps.}
  JudgeCount: {type: integer, enum: [3, 5]}
  BoutDecision: {type: string, enum: [points, disqualification, withdrawal, winner_only]}
  Division:
    type: object
    additionalProperties: false
    required: [gender, ageBand, rankBand]
    properties:
      gender: {type: string, enum: [female, male, mixed]}
      ageBand: {$ref: 'common.yaml#/schemas/Name'}
      rankBand: {$ref: 'common.yaml#/schemas/Name'}
  Tournament:
    type: object
    additionalProperties: false
    required: [id, name, date]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      name: {$ref: 'common.yaml#/schemas/Name'}
      date: {$ref: 'common.yaml#/schemas/CalendarDate'}
  NextRing:
    type: object
    required: [id, eventType]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      eventType: {$ref: '#/schemas/EventType'}
  Ring:
    type: object
    required: [id, tournamentId, tournament, firstRingId, nextRings, label, eventType, format, division, judgeCount, joinCode, status, isPractice, createdBy, createdAt, closedAt]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      tournamentId: {$ref: 'common.yaml#/schemas/Id'}
      tournament: {$ref: '#/schemas/Tournament'}
      firstRingId: {$ref: 'common.yaml#/schemas/Id'}
      nextRings: {type: array, items: {$ref: '#/schemas/NextRing'}}
      label: {type: string}
      eventType: {$ref: '#/schemas/EventType'}
      format: {$ref: '#/schemas/RingFormat'}
      division: {$ref: '#/schemas/Division'}
      judgeCount: {$ref: '#/schemas/JudgeCount'}
      joinCode:
        type: string
        nullable: true
        description: Only for those who created the ring or joined with the code.
      status: {type: string, enum: [open, closed]}
      isPractice: {type: boolean}
      createdBy: {$ref: 'common.yaml#/schemas/Id'}
      createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
      closedAt: {type: string, nullable: true}
  Competitor:
    type: object
    required: [id, originId, name, order, status]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      originId: {$ref: 'common.yaml#/schemas/Id'}
      name: {type: string}
      order: {type: integer}
      status: {type: string, enum: [waiting, performed, tiebreak, done, withdrawn]}
  ScoreEntry:
    type: object
    required: [id, authorId, precedence, createdAt, superseded, competitorId, round, groupIds, isPick, judgeScores, version]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      authorId: {$ref: 'common.yaml#/schemas/Id'}
      precedence: {type: integer, description: The lowest value counts while results conflict.}
      createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
      superseded: {type: boolean}
      competitorId: {$ref: 'common.yaml#/schemas/Id'}
      round: {type: integer}
      groupIds: {$ref: 'common.yaml#/schemas/Ids'}
      isPick: {type: boolean}
      judgeScores: {type: array, items: {type: number}}
      version: {type: integer}
  Bout:
    type: object
    required: [id, authorId, precedence, createdAt, superseded, roundNo, redId, blueId, redPoints, bluePoints, winnerId, decision, isThirdPlace]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      authorId: {$ref: 'common.yaml#/schemas/Id'}
      precedence: {type: integer, description: The lowest value counts while results conflict.}
      createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
      superseded: {type: boolean}
      roundNo: {type: integer}
      redId: {$ref: 'common.yaml#/schemas/Id'}
      blueId: {$ref: 'common.yaml#/schemas/Id'}
      redPoints: {type: integer}
      bluePoints: {type: integer}
      winnerId: {$ref: 'common.yaml#/schemas/Id'}
      decision: {$ref: '#/schemas/BoutDecision'}
      isThirdPlace: {type: boolean}
  Conflict:
    type: object
    required: [id, kind, competitorId, round, groupIds, entryIds, status, resolvedBy, resolvedValue]
    properties:
      id: {type: string}
      kind: {type: string, enum: [score, pick, bout]}
      competitorId: {$ref: 'common.yaml#/schemas/Id'}
      round: {type: integer}
      groupIds: {$ref: 'common.yaml#/schemas/Ids'}
      entryIds:
        type: array
        items: {$ref: 'common.yaml#/schemas/Id'}
        description: Bout ids when kind is bout.
      status: {type: string, enum: [open, resolved]}
      resolvedBy: {type: string, nullable: true}
      resolvedValue:
        type: object
        required: [entryId]
        properties:
          entryId: {$ref: 'common.yaml#/schemas/Id'}
        nullable: true
  Placement:
    type: object
    required: [competitorId, place, total]
    properties:
      competitorId: {$ref: 'common.yaml#/schemas/Id'}
      place: {type: integer}
      total: {type: number}
  RankingRow:
    type: object
    required: [competitorId, place, total, isProvisional]
    properties:
      competitorId: {$ref: 'common.yaml#/schemas/Id'}
      place: {type: integer}
      total: {type: number}
      isProvisional: {type: boolean}
  Tiebreak:
    type: object
    required: [round, place, competitorIds, status, pickedId, totals]
    properties:
      round: {type: integer}
      place: {type: integer}
      competitorIds: {$ref: 'common.yaml#/schemas/Ids'}
      status: {type: string, enum: [open, finished]}
      pickedId: {type: string, nullable: true}
      totals:
        type: array
        items:
          type: object
          required: [competitorId, total]
          properties:
            competitorId: {$ref: 'common.yaml#/schemas/Id'}
            total: {type: number}
  RingSnapshot:
    type: object
    required: [ring, sequenceNumber, competitors, entries, bouts, conflicts, ranking, tiebreaks, role, appliedCommandIds]
    properties:
      ring: {$ref: '#/schemas/Ring'}
      sequenceNumber: {type: integer}
      competitors: {type: array, items: {$ref: '#/schemas/Competitor'}}
      entries: {type: array, items: {$ref: '#/schemas/ScoreEntry'}}
      bouts: {type: array, items: {$ref: '#/schemas/Bout'}}
      conflicts: {type: array, items: {$ref: '#/schemas/Conflict'}}
      ranking: {type: array, items: {$ref: '#/schemas/RankingRow'}}
      tiebreaks: {type: array, items: {$ref: '#/schemas/Tiebreak'}}
      role: {$ref: '#/schemas/ViewerRole'}
      appliedCommandIds:
        type: array
        items: {type: string}
        description: 'The caller''s latest 100 commands that this snapshot includes.'
  RingSummary:
    type: object
    required: [ring, role, participantCount, performedCount, leaders]
    properties:
      ring: {$ref: '#/schemas/Ring'}
      role: {$ref: '#/schemas/ViewerRole'}
      participantCount: {type: integer}
      performedCount: {type: integer}
      leaders:
        type: array
        items:
          type: object
          required: [competitorId, place, total, name]
          properties:
            competitorId: {$ref: 'common.yaml#/schemas/Id'}
            place: {type: integer}
            total: {type: number}
            name: {type: string}
        description: Places 1 to 3.
