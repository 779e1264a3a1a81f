openapi: 3.0.3
info:
  title: RingTally API
  version: 1.0.0
  description: >-
    Errors are RFC 9457 problem details with a stable `code`. JSON bodies are at most 64 KB.
    The WebSocket at /socket exchanges the ClientMessage and ServerMessage schemas.
security:
  - bearerAuth: []
paths:
  /health: {$ref: 'openapi/health.yaml#/paths/health'}

  /auth/request: {$ref: 'openapi/auth.yaml#/paths/request'}
  /auth/verify: {$ref: 'openapi/auth.yaml#/paths/verify'}
  /auth/session: {$ref: 'openapi/auth.yaml#/paths/session'}

  /users/me: {$ref: 'openapi/users.yaml#/paths/me'}
  /purchases: {$ref: 'openapi/billing.yaml#/paths/purchases'}

  /rings: {$ref: 'openapi/rings.yaml#/paths/rings'}
  /rings/{ringId}: {$ref: 'openapi/rings.yaml#/paths/ring'}
  /rings/{ringId}/authors: {$ref: 'openapi/rings.yaml#/paths/authors'}
  /rings/{ringId}/next-events: {$ref: 'openapi/rings.yaml#/paths/nextEvents'}
  /rings/{ringId}/membership: {$ref: 'openapi/rings.yaml#/paths/membership'}
  /memberships: {$ref: 'openapi/rings.yaml#/paths/memberships'}

  /rings/{ringId}/competitors: {$ref: 'openapi/ringCommands.yaml#/paths/competitors'}
  /rings/{ringId}/competitors/{competitorId}: {$ref: 'openapi/ringCommands.yaml#/paths/competitor'}
  /rings/{ringId}/competitors/{competitorId}/name: {$ref: 'openapi/ringCommands.yaml#/paths/competitorName'}
  /rings/{ringId}/competitors/{competitorId}/order: {$ref: 'openapi/ringCommands.yaml#/paths/competitorOrder'}
  /rings/{ringId}/competitors/{competitorId}/withdrawal: {$ref: 'openapi/ringCommands.yaml#/paths/competitorWithdrawal'}
  /rings/{ringId}/entries: {$ref: 'openapi/ringCommands.yaml#/paths/entries'}
  /rings/{ringId}/entries/{entryId}: {$ref: 'openapi/ringCommands.yaml#/paths/entry'}
  /rings/{ringId}/picks: {$ref: 'openapi/ringCommands.yaml#/paths/picks'}
  /rings/{ringId}/bouts: {$ref: 'openapi/ringCommands.yaml#/paths/bouts'}
  /rings/{ringId}/bouts/{boutId}: {$ref: 'openapi/ringCommands.yaml#/paths/bout'}
  /rings/{ringId}/resolutions: {$ref: 'openapi/ringCommands.yaml#/paths/resolutions'}
  /rings/{ringId}/close: {$ref: 'openapi/ringCommands.yaml#/paths/close'}

  /clips: {$ref: 'openapi/clips.yaml#/paths/clips'}
  /clips/{clipId}: {$ref: 'openapi/clips.yaml#/paths/clip'}
  /clips/{clipId}/video: {$ref: 'openapi/clips.yaml#/paths/video'}
  /clips/{clipId}/thumbnail: {$ref: 'openapi/clips.yaml#/paths/thumbnail'}
  /athletes/{athleteId}/clips: {$ref: 'openapi/clips.yaml#/paths/athleteClips'}
  /users/me/clip-usage: {$ref: 'openapi/clips.yaml#/paths/usage'}

  /notifications: {$ref: 'openapi/notifications.yaml#/paths/notifications'}
  /notifications/acknowledgements: {$ref: 'openapi/notifications.yaml#/paths/acknowledgements'}

  /athletes: {$ref: 'openapi/athletes.yaml#/paths/athletes'}
  /athletes/{athleteId}: {$ref: 'openapi/athletes.yaml#/paths/athlete'}
  /athletes/{athleteId}/history: {$ref: 'openapi/history.yaml#/paths/history'}
  /rings/{ringId}/marks: {$ref: 'openapi/athletes.yaml#/paths/ringMarks'}
  /rings/{ringId}/competitors/{competitorId}/athlete: {$ref: 'openapi/athletes.yaml#/paths/competitorAthlete'}

  /links: {$ref: 'openapi/links.yaml#/paths/links'}
  /links/{linkId}: {$ref: 'openapi/links.yaml#/paths/link'}
  /links/{linkId}/accept: {$ref: 'openapi/links.yaml#/paths/accept'}
  /links/{linkId}/decline: {$ref: 'openapi/links.yaml#/paths/decline'}

  /opponents: {$ref: 'openapi/opponents.yaml#/paths/opponents'}
  /opponents/{opponentId}: {$ref: 'openapi/opponents.yaml#/paths/opponent'}
  /opponents/{opponentId}/merge: {$ref: 'openapi/opponents.yaml#/paths/merge'}
  /rings/{ringId}/opponents: {$ref: 'openapi/opponents.yaml#/paths/ringOpponents'}
  /notes/{noteId}: {$ref: 'openapi/notes.yaml#/paths/note'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer}
  schemas:
    ClientMessage: {$ref: 'openapi/socket.yaml#/schemas/ClientMessage'}
    ServerMessage: {$ref: 'openapi/socket.yaml#/schemas/ServerMessage'}
