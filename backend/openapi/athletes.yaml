paths:
  athletes:
    get:
      operationId: listAthletes
      summary: Lists the caller's own athletes, oldest first, then the linked ones, with their current marks.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [athletes]
                properties:
                  athletes: {type: array, items: {$ref: '#/schemas/RosterAthlete'}}
        default: {$ref: 'common.yaml#/responses/Problem'}
    post:
      operationId: createAthlete
      summary: Adds an athlete. Repeating it with the same id returns the athlete.
      description: 'Refusals: athlete_limit, too_many_athletes, invalid_name, invalid_birth_year, duplicate_id.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, name, gender, birthYear, rank]
              properties:
                id: {$ref: 'common.yaml#/schemas/Id'}
                name: {$ref: 'common.yaml#/schemas/Name'}
                gender: {$ref: '#/schemas/AthleteGender'}
                birthYear: {type: integer}
                rank: {$ref: '#/schemas/AthleteRank'}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/schemas/Athlete'}}}}
        default: {$ref: 'common.yaml#/responses/Problem'}
  athlete:
    parameters: [{$ref: '#/parameters/athleteId'}]
    patch:
      operationId: updateAthlete
      summary: Changes the given fields of an own athlete.
      description: 'Refusals: athlete_not_found, premium_lapsed, invalid_name, invalid_birth_year.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                name: {$ref: 'common.yaml#/schemas/Name'}
                gender: {$ref: '#/schemas/AthleteGender'}
                birthYear: {type: integer}
                rank: {$ref: '#/schemas/AthleteRank'}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/schemas/Athlete'}}}}
        default: {$ref: 'common.yaml#/responses/Problem'}
    delete:
      operationId: deleteAthlete
      summary: Deletes an own athlete with their marks, badges and links. Rings do not change.
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  ringMarks:
    parameters: [{$ref: 'common.yaml#/parameters/ringId'}]
    get:
      operationId: listRingMarks
      summary: Lists the caller's own and linked athletes in a ring of any date, with the badges it awarded.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [marks]
                properties:
                  marks: {type: array, items: {$ref: '#/schemas/RingMark'}}
        default: {$ref: 'common.yaml#/responses/Problem'}
  competitorAthlete:
    parameters:
      - {$ref: 'common.yaml#/parameters/ringId'}
      - {$ref: 'common.yaml#/parameters/competitorId'}
    put:
      operationId: setAthleteMark
      summary: Marks the competitor as the caller's athlete, in an open or closed ring. Idempotent.
      description: >-
        Replaces the caller's mark on this competitor, and the athlete's mark on another competitor
        of the ring. Refusals: ring_not_found, not_tournament_member, competitor_not_found,
        athlete_not_found, premium_lapsed.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [athleteId]
              properties:
                athleteId: {$ref: 'common.yaml#/schemas/Id'}
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
    delete:
      operationId: removeAthleteMark
      summary: Removes the caller's mark from the competitor. Succeeds when there is none.
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
parameters:
  athleteId: {name: athleteId, in: path, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
schemas:
  AthleteGender: {type: string, enum: [female, male, other, unspecified]}
  AthleteRank:
    type: string
    enum: [white, orange, yellow, camo, green, purple, blue, brown, red, red_black, degree_1, degree_2, degree_3, degree_4, degree_5, degree_6, degree_7, degree_8, degree_9]
  Athlete:
    type: object
    required: [id, ownerId, name, gender, birthYear, rank, createdAt]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      ownerId: {$ref: 'common.yaml#/schemas/Id'}
      name: {type: string}
      gender: {$ref: '#/schemas/AthleteGender'}
      birthYear: {type: integer}
      rank: {$ref: '#/schemas/AthleteRank'}
      createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
  RosterAthlete:
    allOf:
      - {$ref: '#/schemas/Athlete'}
      - type: object
        required: [isOwner, isEditable, marks]
        properties:
          isOwner: {type: boolean, description: False for a linked athlete.}
          isEditable: {type: boolean, description: "Whether the caller can edit, mark and link the athlete."}
          marks:
            type: array
            description: In open rings and in tournaments of the last two days, in chronological order.
            items: {$ref: '#/schemas/RosterMark'}
  RosterMark:
    type: object
    required: [ringId, competitorId, ringStatus, date, place]
    properties:
      ringId: {$ref: 'common.yaml#/schemas/Id'}
      competitorId: {$ref: 'common.yaml#/schemas/Id'}
      ringStatus: {type: string, enum: [open, closed]}
      date: {$ref: 'common.yaml#/schemas/CalendarDate'}
      place: {type: integer, nullable: true, description: Null until the ring closes and for a no-show.}
  RingMark:
    type: object
    required: [competitorId, athleteId, isOwner, badges]
    properties:
      competitorId: {$ref: 'common.yaml#/schemas/Id'}
      athleteId: {$ref: 'common.yaml#/schemas/Id'}
      isOwner: {type: boolean}
      badges:
        type: array
        description: The badges that this ring awarded. A free owner's show only on the tournament's day.
        items: {$ref: 'history.yaml#/schemas/BadgeKind'}
