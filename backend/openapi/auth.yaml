paths:
  request:
    post:
      operationId: requestCode
      summary: 'Sends a 6-digit code, valid once and for 10 minutes. It replaces any earlier code.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: {$ref: 'common.yaml#/schemas/Email'}
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  verify:
    post:
      operationId: verifyCode
      summary: Exchanges a code for a session. Five wrong codes lock the address for 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code]
              properties:
                email: {$ref: 'common.yaml#/schemas/Email'}
                code: {type: string, maxLength: 20}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [token, user]
                properties:
                  token: {type: string}
                  user: {$ref: 'users.yaml#/schemas/User'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  session:
    delete:
      operationId: signOut
      summary: Revokes the session and closes its sockets.
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
