paths:
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the caller's password and ends their other sessions.
      description: Every role except kiosk has clock.self.
      x-permission: [clock.self]
      x-manual-transactions: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [current_password, password]
              properties:
                current_password: { type: string, maxLength: 1000 }
                password: { type: string, description: From 8 characters to 72 bytes. }
      responses:
        '204': { description: The password is changed. }
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: Mails a password link. The answer is the same whether or not the account exists.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, minLength: 1, maxLength: 320 }
      responses:
        '204': { description: The request is accepted. }
  /auth/check-link:
    post:
      operationId: checkPasswordLink
      summary: Returns the account of a mailed link without using it up, or 410.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/PasswordLink' } } }
  /auth/set-password:
    post:
      operationId: setPassword
      summary: Uses up a mailed link to set the password, and ends the account's sessions.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, password]
              properties:
                token: { type: string, maxLength: 200 }
                password: { type: string, description: From 8 characters to 72 bytes. }
      responses:
        '204': { description: The password is set. }
components:
  schemas:
    PasswordLink:
      type: object
      required: [email, display_name, organization_name]
      properties:
        email: { type: string }
        display_name: { type: string }
        organization_name: { type: string }
