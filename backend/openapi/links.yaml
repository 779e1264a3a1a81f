paths:
  links:
    get:
      operationId: listLinks
      summary: Lists the links that the caller sent or received, newest first, except those they declined.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [links]
                properties:
                  links: {type: array, items: {$ref: '#/schemas/Link'}}
        default: {$ref: 'common.yaml#/responses/Problem'}
    post:
      operationId: createLink
      summary: With athleteId, invites email to an own athlete. Without it, asks the owner at email for a link.
      description: >-
        The response is the same whether or not email has an account. A repeat returns the pending
        link, or the accepted link of that athlete and address. Refusals: invalid_email, own_email,
        athlete_not_found, premium_lapsed, rate_limited.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, relationship]
              properties:
                email: {$ref: 'common.yaml#/schemas/Email'}
                relationship: {$ref: '#/schemas/Relationship'}
                athleteId: {$ref: 'common.yaml#/schemas/Id'}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/schemas/Link'}}}}
        default: {$ref: 'common.yaml#/responses/Problem'}
  link:
    parameters: [{$ref: '#/parameters/linkId'}]
    delete:
      operationId: removeLink
      summary: Removes a link of any status, from either side. Access ends at once.
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  accept:
    parameters: [{$ref: '#/parameters/linkId'}]
    post:
      operationId: acceptLink
      summary: Accepts a link that the caller received. A repeat returns the link.
      description: 'Refusals: link_not_found, link_not_pending, athlete_required, athlete_not_found, premium_lapsed.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              description: A request needs athleteId, the own athlete to share. An invitation ignores it.
              properties:
                athleteId: {$ref: 'common.yaml#/schemas/Id'}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/schemas/Link'}}}}
        default: {$ref: 'common.yaml#/responses/Problem'}
  decline:
    parameters: [{$ref: '#/parameters/linkId'}]
    post:
      operationId: declineLink
      summary: Declines a pending link that the caller received. A repeat succeeds.
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
parameters:
  linkId: {name: linkId, in: path, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
schemas:
  Relationship:
    type: string
    enum: [parent, instructor, supporter, self]
    description: What the linked person is to the athlete.
  Link:
    type: object
    required: [id, kind, status, relationship, requesterId, recipientEmail, isSender, isOwner, otherParty, athleteId, athleteName, createdAt]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      kind:
        type: string
        enum: [invitation, request]
        description: The athlete's owner sends an invitation and receives a request.
      status: {type: string, enum: [pending, accepted, declined]}
      relationship: {$ref: '#/schemas/Relationship'}
      requesterId: {$ref: 'common.yaml#/schemas/Id'}
      recipientEmail: {type: string}
      isSender: {type: boolean, description: Whether the caller sent it.}
      isOwner: {type: boolean, description: Whether the caller is on the side of the athlete's owner.}
      otherParty:
        type: object
        required: [email, displayName]
        properties:
          email: {type: string}
          displayName: {type: string, description: Empty when unset and for a recipient who has not accepted.}
      athleteId:
        type: string
        nullable: true
        description: Null until the link is accepted, except for the sender of an invitation.
      athleteName: {type: string, nullable: true, description: Null when athleteId is null.}
      createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
