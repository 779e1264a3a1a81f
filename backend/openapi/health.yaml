paths:
  health:
    get:
      operationId: getHealth
      summary: Answers 200 when the database answers.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: {type: string, enum: [ok]}
        default: {$ref: 'common.yaml#/responses/Problem'}
