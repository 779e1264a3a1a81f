paths:
  clips:
    post:
      operationId: createClip
      summary: Uploads a clip of an athlete who is marked in the ring. Needs premium.
      description: >-
        The ids are in the query, so that a refusal can precede the body. Repeating a successful
        upload returns its clip and stores nothing.
      parameters:
        - {name: id, in: query, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
        - {name: athleteId, in: query, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
        - {name: ringId, in: query, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
      requestBody:
        required: true
        content:
          multipart/form-data:
            # The validator runs before the body is read, so the handler requires `video`.
            schema:
              type: object
              additionalProperties: false
              properties:
                video:
                  type: string
                  format: binary
                  description: Required. MP4 or MOV with H.264 or HEVC, at most 3 minutes and 200 MB.
                thumbnail: {type: string, format: binary, description: A JPEG of at most 1 MB.}
      responses:
        '200': {$ref: '#/responses/Clip'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  clip:
    parameters: [{$ref: '#/parameters/clipId'}]
    get:
      operationId: getClip
      summary: Returns the clip with current URLs. 404 means that its upload has not arrived.
      responses:
        '200': {$ref: '#/responses/Clip'}
        default: {$ref: 'common.yaml#/responses/Problem'}
    delete:
      operationId: deleteClip
      summary: Deletes a clip of the caller, on any plan.
      responses:
        '204': {$ref: 'common.yaml#/responses/NoContent'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  video:
    get:
      operationId: getClipVideo
      summary: Serves `videoUrl`, with support for a Range header.
      security: []
      parameters: &fileParameters
        - {$ref: '#/parameters/clipId'}
        - {name: viewerId, in: query, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
        - {name: expiresAt, in: query, required: true, schema: {type: integer}}
        - {name: signature, in: query, required: true, schema: {type: string, maxLength: 100}}
      responses:
        '200': {$ref: '#/responses/Video'}
        '206': {$ref: '#/responses/Video'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  thumbnail:
    get:
      operationId: getClipThumbnail
      summary: Serves `thumbnailUrl`, with support for a Range header.
      security: []
      parameters: *fileParameters
      responses:
        '200': {$ref: '#/responses/Thumbnail'}
        '206': {$ref: '#/responses/Thumbnail'}
        default: {$ref: 'common.yaml#/responses/Problem'}
  athleteClips:
    get:
      operationId: listClips
      summary: Lists the clips of an owned or linked athlete, newest first.
      parameters:
        - {name: athleteId, in: path, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [clips]
                properties:
                  clips: {type: array, items: {$ref: '#/schemas/Clip'}}
        default: {$ref: 'common.yaml#/responses/Problem'}
  usage:
    get:
      operationId: getClipUsage
      summary: Returns how much of the clip quota the caller uses.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [usedBytes, quotaBytes]
                properties:
                  usedBytes: {type: integer}
                  quotaBytes: {type: integer}
        default: {$ref: 'common.yaml#/responses/Problem'}
parameters:
  clipId: {name: clipId, in: path, required: true, schema: {$ref: 'common.yaml#/schemas/Id'}}
responses:
  Clip: {description: OK, content: {application/json: {schema: {$ref: '#/schemas/Clip'}}}}
  Video:
    description: The file, or the requested range of it.
    content:
      video/mp4: {schema: {type: string, format: binary}}
      video/quicktime: {schema: {type: string, format: binary}}
  Thumbnail:
    description: The file, or the requested range of it.
    content:
      image/jpeg: {schema: {type: string, format: binary}}
schemas:
  Clip:
    type: object
    additionalProperties: false
    required: [id, athleteId, ringId, ownerId, contentType, durationSec, width, height, sizeBytes, createdAt, videoUrl, thumbnailUrl, urlsExpireAt]
    properties:
      id: {$ref: 'common.yaml#/schemas/Id'}
      athleteId: {$ref: 'common.yaml#/schemas/Id'}
      ringId: {type: string, nullable: true, description: Null after the ring was deleted.}
      ownerId: {$ref: 'common.yaml#/schemas/Id'}
      contentType: {type: string, enum: [video/mp4, video/quicktime]}
      durationSec: {type: integer}
      width: {type: integer, description: 'In pixels, after rotation.'}
      height: {type: integer, description: 'In pixels, after rotation.'}
      sizeBytes: {type: integer}
      createdAt: {$ref: 'common.yaml#/schemas/Timestamp'}
      videoUrl: {type: string, description: Signed for the caller and relative to the server.}
      thumbnailUrl: {type: string, nullable: true, description: Like videoUrl.}
      urlsExpireAt: {$ref: 'common.yaml#/schemas/Timestamp'}
