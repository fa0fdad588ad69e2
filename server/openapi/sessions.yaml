paths:
  /auth/login:
    post:
      operationId: login
      summary: Starts a session.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, minLength: 1, maxLength: 320 }
                password: { type: string, maxLength: 1000 }
                use_cookie:
                  type: boolean
                  description: Return the refresh token as an HttpOnly cookie, not in the body.
      responses:
        '200':
          description: The session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. The used token stays valid until its successor is used.
      x-permission: public
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } } }
      responses:
        '200':
          description: The session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /auth/logout:
    post:
      operationId: logout
      summary: Ends the session of a refresh token.
      x-permission: public
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } } }
      responses:
        '204': { description: The session has ended. }
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the signed-in user with their current permissions.
      x-permission: authenticated
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/CurrentUser' } } }
components:
  schemas:
    RefreshTokenInput:
      type: object
      properties:
        refresh_token: { type: string, description: Absent when the cookie carries it. }
    Session:
      type: object
      required: [access_token, user]
      properties:
        access_token: { type: string, description: Valid for 15 minutes. }
        refresh_token: { type: string, description: Valid for 60 days. Absent with a cookie. }
        user: { $ref: '#/components/schemas/CurrentUser' }
    CurrentUser:
      type: object
      required: [id, org_id, organization_name, display_name, app_role, permissions]
      properties:
        id: { type: string, format: uuid }
        org_id: { type: string, format: uuid }
        organization_name: { type: string }
        display_name: { type: string }
        email: { type: string }
        badge_code: { type: string }
        app_role: { $ref: '#/components/schemas/AppRole' }
        permissions: { type: array, items: { type: string } }
