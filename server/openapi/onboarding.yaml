paths:
  /onboarding:
    get:
      operationId: getOnboarding
      summary: Counts a project's active members by how they sign in.
      x-permission: [users.manage]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - { name: company, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Onboarding' } } }
  /invitations:
    post:
      operationId: createInvitations
      summary: Queues an invitation for each active member who has none, or whose mail was refused.
      x-permission: [users.manage]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [project_id]
              properties:
                project_id: { type: string, format: uuid }
                company_id: { type: string, format: uuid }
                is_reminder:
                  type: boolean
                  description: Mails those who were invited and have set no password instead.
      responses:
        '200':
          description: How many mails were queued.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/OnboardingResult' } } }
  /badge-codes:
    post:
      operationId: createBadgeCodes
      summary: Generates a badge code for each active member without one, except kiosks.
      x-permission: [users.manage]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [project_id]
              properties:
                project_id: { type: string, format: uuid }
                company_id: { type: string, format: uuid }
      responses:
        '200':
          description: How many codes were generated.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/OnboardingResult' } } }
  /users/{id}/password-link:
    post:
      operationId: sendPasswordLink
      summary: Queues an invitation, or a password reset for a user who has a password.
      x-permission: [users.manage]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The mail is queued. }
components:
  schemas:
    Onboarding:
      type: object
      required: [person_count, sign_in_counts, badge_count, missing_badge_count, is_mail_delayed]
      properties:
        person_count: { type: integer }
        sign_in_counts:
          type: object
          description: The number of people in each SignInState that occurs.
          additionalProperties: { type: integer }
        badge_count: { type: integer }
        missing_badge_count: { type: integer }
        is_mail_delayed:
          type: boolean
          description: A queued mail of the organization has failed, or the queue has stalled.
        mail_error: { type: string, description: The latest error of a mail that is still queued. }
    OnboardingResult:
      type: object
      required: [count]
      properties:
        count: { type: integer }
