schemas:
  Id:
    type: string
    description: An RFC 9562 UUID in lower case.
    pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'
  Ids: {type: array, maxItems: 1000, items: {$ref: '#/schemas/Id'}}
  Name: {type: string, minLength: 1, maxLength: 80}
  Email: {type: string, maxLength: 320, description: Case and surrounding spaces are ignored.}
  CalendarDate: {type: string, format: date, pattern: '^(19|20)'}
  Timestamp: {type: string, format: date-time}
  Problem:
    type: object
    required: [title, status, code, detail]
    properties:
      title: {type: string}
      status: {type: integer}
      code: {type: string, description: Stable; clients branch on it.}
      detail: {type: string}
parameters:
  ringId: {name: ringId, in: path, required: true, schema: {$ref: '#/schemas/Id'}}
  competitorId: {name: competitorId, in: path, required: true, schema: {$ref: '#/schemas/Id'}}
  idempotencyKey:
    name: idempotency-key
    in: header
    description: >-
      Becomes the `commandId` of the events. Repeating a successful command with its key returns
      the original events and has no second effect. Without a key, every request is a new command.
    schema: {type: string, pattern: '^[\w.:-]{1,100}$'}
responses:
  NoContent: {description: Done.}
  Problem:
    description: The request was refused or failed.
    content:
      application/problem+json:
        schema: {$ref: '#/schemas/Problem'}
