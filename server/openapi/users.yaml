paths:
  /users:
    get:
      operationId: listUsers
      summary: Lists the people within the caller's scope, by name.
      description: Contact details need people.contact, and sign_in_state needs users.manage.
      x-permission: [users.manage, schedule.view]
      parameters:
        - name: project_id
          in: query
          description: Limits the list to the project's members, and adds their company.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Search'
        - { name: company, in: query, schema: { type: string, format: uuid } }
        - { name: app_role, in: query, schema: { $ref: '#/components/schemas/AppRole' } }
        - { name: active, in: query, schema: { type: boolean } }
        - { name: sign_in_state, in: query, schema: { $ref: '#/components/schemas/SignInState' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of people.
          content: { application/json: { schema: { $ref: '#/components/schemas/UserPage' } } }
    post:
      operationId: createUser
      summary: Creates an account, or a badge-only crew member when email is absent.
      x-permission: [users.manage]
      x-manual-transactions: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserInput' } } }
      responses:
        '201':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/UserDetail' } } }
  /users/{id}:
    get:
      operationId: getUser
      summary: Returns a user with their memberships.
      x-permission: [users.manage]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/UserDetail' } } }
    patch:
      operationId: updateUser
      summary: Changes the given fields, and with project_id adds or changes that membership.
      description: >-
        Deactivation and a move to another company take the person off shifts that have not
        started. Deactivation and a new password end their sessions.
      x-permission: [users.manage]
      x-manual-transactions: true
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserChanges' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/UserDetail' } } }
  /users/{id}/memberships/{project_id}:
    delete:
      operationId: deleteMembership
      summary: Removes a person who has no past shifts or hours in a project from that project.
      x-permission: [users.manage]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - { name: project_id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The membership is removed. }
  /users/{id}/sessions:
    delete:
      operationId: deleteUserSessions
      summary: Signs a user out on every device.
      x-permission: [users.manage]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The sessions have ended. }
components:
  schemas:
    SignInState:
      type: string
      enum: [badge_only, not_invited, invitation_queued, invitation_failed, invited, has_password]
    User:
      type: object
      required: [id, display_name, app_role, active]
      properties:
        id: { type: string, format: uuid }
        display_name: { type: string }
        app_role: { $ref: '#/components/schemas/AppRole' }
        active: { type: boolean }
        company_id: { type: string, format: uuid }
        email: { type: string }
        phone: { type: string }
        employee_number: { type: string }
        badge_code: { type: string }
        sign_in_state: { $ref: '#/components/schemas/SignInState' }
    UserPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        next_cursor: { type: string, nullable: true }
    UserDetail:
      type: object
      required: [id, org_id, display_name, app_role, active, sign_in_state, memberships]
      properties:
        id: { type: string, format: uuid }
        org_id: { type: string, format: uuid }
        display_name: { type: string }
        app_role: { $ref: '#/components/schemas/AppRole' }
        active: { type: boolean }
        email: { type: string }
        phone: { type: string }
        employee_number: { type: string }
        badge_code: { type: string }
        sign_in_state: { $ref: '#/components/schemas/SignInState' }
        mail_error: { type: string, description: Why the latest mail has not been delivered. }
        memberships: { type: array, items: { $ref: '#/components/schemas/UserMembership' } }
    UserMembership:
      type: object
      required: [project_id, project_name, can_clock_all_companies, post_ids, upcoming_shift_count]
      properties:
        project_id: { type: string, format: uuid }
        project_name: { type: string }
        company_id: { type: string, format: uuid }
        company_name: { type: string }
        can_clock_all_companies: { type: boolean }
        post_ids: { type: array, items: { type: string, format: uuid } }
        upcoming_shift_count: { type: integer }
    UserEmail:
      type: string
      maxLength: 320
      x-validate: omitzero,email
      description: Unique ignoring case. Empty for badge-only crew.
    UserCode: { type: string, maxLength: 64 }
    UserInput:
      type: object
      required: [display_name, app_role]
      properties:
        display_name: { $ref: '#/components/schemas/Name' }
        app_role: { $ref: '#/components/schemas/AppRole' }
        email: { $ref: '#/components/schemas/UserEmail' }
        password: { type: string, description: From 8 characters to 72 bytes. }
        send_invitation: { type: boolean, description: Mails a link that sets the password. }
        phone: { $ref: '#/components/schemas/UserCode' }
        employee_number: { $ref: '#/components/schemas/UserCode' }
        badge_code: { $ref: '#/components/schemas/UserCode' }
        generate_badge_code: { type: boolean, description: Used in place of badge_code. }
        project_id: { type: string, format: uuid }
        company_id: { type: string, format: uuid }
        can_clock_all_companies: { type: boolean }
        post_ids: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
    UserChanges:
      type: object
      description: Null or an empty string clears a field.
      properties:
        display_name: { $ref: '#/components/schemas/Name' }
        app_role: { $ref: '#/components/schemas/AppRole' }
        active: { type: boolean }
        email: { allOf: [$ref: '#/components/schemas/UserEmail'], nullable: true }
        password: { type: string, description: From 8 characters to 72 bytes. }
        phone: { allOf: [$ref: '#/components/schemas/UserCode'], nullable: true }
        employee_number: { allOf: [$ref: '#/components/schemas/UserCode'], nullable: true }
        badge_code: { allOf: [$ref: '#/components/schemas/UserCode'], nullable: true }
        generate_badge_code: { type: boolean, description: Replaces the badge code. }
        project_id: { type: string, format: uuid }
        company_id: { type: string, format: uuid, nullable: true }
        can_clock_all_companies: { type: boolean }
        post_ids: { type: array, maxItems: 1000, items: { type: string, format: uuid } }
