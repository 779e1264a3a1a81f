paths:
  me:
    get:
      operationId: getUser
      summary: Returns the caller.
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/schemas/User'}}}}
        default: {$ref: 'common.yaml#/responses/Problem'}
    patch:
      operationId: updateUser
      summary: Changes the given fields of the caller.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                displayName: {$ref: 'common.yaml#/schemas/Name'}
                pushToken: {type: string, nullable: true, maxLength: 400}
                notifyRingClose: {type: boolean}
                notifyPlacement: {type: boolean}
                notifyLinks: {type: boolean}
              minProperties: 1
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/schemas/User'}}}}
        default: {$ref: 'common.yaml#/responses/Problem'}
    delete:
      operationId: deleteUser
      summary: Deletes the caller's account and data, and closes their sockets with code 4401.
      description: >-
        Rings and results stay, with an anonymous author. A store subscription is not cancelled.
        A repeat gets 401, because the session is deleted.
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
schemas:
  User:
    type: object
    required: [id, email, displayName, premiumUntil, pushToken, notifyRingClose, notifyPlacement, notifyLinks]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      email: {type: string}
      displayName: {type: string, description: Empty until the user chooses one.}
      premiumUntil: {type: string, nullable: true, format: date-time}
      pushToken: {type: string, nullable: true}
      notifyRingClose: {type: boolean}
      notifyPlacement: {type: boolean}
      notifyLinks: {type: boolean}
