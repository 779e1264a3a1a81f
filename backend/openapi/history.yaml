paths:
  history:
    parameters: [{$ref: 'athletes.yaml#/parameters/athleteId'}]
    get:
      operationId: getHistory
      summary: Returns one season of an own or linked athlete, or only the current day if the owner's plan is free.
      description: 'Refusals: athlete_not_found, invalid_today.'
      parameters:
        - name: today
          in: query
          required: true
          description: The phone's date. It must be today in some time zone.
          schema: {$ref: 'common.yaml#/schemas/CalendarDate'}
        - name: season
          in: query
          description: The year in which the season starts. Defaults to the season of today, which a free plan always gets.
          schema: {type: integer, minimum: 1899, maximum: 2099}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/schemas/History'}}}}
        default: {$ref: 'common.yaml#/responses/Problem'}
schemas:
  History:
    type: object
    required: [season, seasons, medals, allTimeMedals, badges, progress, results, lockedPreview]
    properties:
      season: {type: integer}
      seasons:
        type: array
        description: The current season and those with a visible result, newest first.
        items: {type: integer}
      medals: {$ref: '#/schemas/MedalTotals'}
      allTimeMedals: {$ref: '#/schemas/MedalTotals'}
      badges:
        type: array
        description: All four kinds. On a free plan, only those that today's rings awarded.
        items: {$ref: '#/schemas/BadgeStatus'}
      progress:
        type: array
        description: Over all events. To filter by event, pass results to the domain's buildProgressSeries.
        items: {$ref: '#/schemas/ProgressSeries'}
      results: {type: array, description: Newest first., items: {$ref: '#/schemas/AthleteResult'}}
      lockedPreview:
        type: object
        nullable: true
        description: Counts what a free plan hides. Null when the whole History is readable.
        required: [tournamentDayCount, resultCount, medalCount, badgeCount]
        properties:
          tournamentDayCount: {type: integer}
          resultCount: {type: integer}
          medalCount: {type: integer}
          badgeCount: {type: integer}
  MedalTotals:
    type: object
    required: [gold, silver, bronze]
    properties:
      gold: {type: integer}
      silver: {type: integer}
      bronze: {type: integer}
  BadgeKind: {type: string, enum: [first_gold, first_podium, five_medals, season_ten_events]}
  BadgeStatus:
    type: object
    required: [kind, count, target, award]
    properties:
      kind: {$ref: '#/schemas/BadgeKind'}
      count: {type: integer, description: Progress toward target.}
      target: {type: integer}
      award:
        type: object
        nullable: true
        description: Null until the badge is earned. date is that of the ring's tournament.
        required: [id, ringId, date, awardedAt]
        properties:
          id: {$ref: 'common.yaml#/schemas/Id'}
          ringId: {$ref: 'common.yaml#/schemas/Id'}
          date: {$ref: 'common.yaml#/schemas/CalendarDate'}
          awardedAt: {$ref: 'common.yaml#/schemas/Timestamp'}
  ScoreNotation: {type: string, enum: [digit, nine_point]}
  AthleteResult:
    type: object
    required: [ringId, competitorId, tournament, label, eventType, division, place, fieldSize, total, score, bouts]
    properties:
      ringId: {$ref: 'common.yaml#/schemas/Id'}
      competitorId: {$ref: 'common.yaml#/schemas/Id'}
      tournament: {$ref: 'ringState.yaml#/schemas/Tournament'}
      label: {type: string}
      eventType: {$ref: 'ringState.yaml#/schemas/EventType'}
      division: {$ref: 'ringState.yaml#/schemas/Division'}
      place: {type: integer}
      fieldSize: {type: integer}
      total: {type: number}
      score:
        type: object
        nullable: true
        description: The main round. Null in a bracket. Averages are per judge.
        required: [judgeScores, notation, averageScore, differenceFromRingAverage]
        properties:
          judgeScores: {type: array, items: {type: number}}
          notation: {$ref: '#/schemas/ScoreNotation'}
          averageScore: {type: number}
          differenceFromRingAverage: {type: number}
      bouts: {type: array, items: {$ref: '#/schemas/AthleteBout'}}
  AthleteBout:
    type: object
    required: [roundNo, isFinal, isThirdPlace, opponentName, points, opponentPoints, isWin, decision]
    properties:
      roundNo: {type: integer}
      isFinal: {type: boolean}
      isThirdPlace: {type: boolean}
      opponentName: {type: string}
      points: {type: integer}
      opponentPoints: {type: integer}
      isWin: {type: boolean}
      decision: {$ref: 'ringState.yaml#/schemas/BoutDecision'}
  ProgressSeries:
    type: object
    required: [notation, points]
    properties:
      notation: {$ref: '#/schemas/ScoreNotation'}
      points: {type: array, description: Oldest first., items: {$ref: '#/schemas/ProgressPoint'}}
  ProgressPoint:
    type: object
    required: [tournament, averageScore, differenceFromRingAverage, events]
    properties:
      tournament: {$ref: 'ringState.yaml#/schemas/Tournament'}
      averageScore: {type: number}
      differenceFromRingAverage: {type: number}
      events:
        type: array
        items:
          type: object
          required: [ringId, eventType, place, fieldSize]
          properties:
            ringId: {$ref: 'common.yaml#/schemas/Id'}
            eventType: {$ref: 'ringState.yaml#/schemas/EventType'}
            place: {type: integer}
            fieldSize: {type: integer}
