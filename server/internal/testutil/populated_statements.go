package testutil

// companyStatements run once for each company of a PopulatedFixture. A new table needs a statement
// here, or in sharedStatements when its rows belong to no company.
var companyStatements = []string{
	`INSERT INTO member_posts (project_id, user_id, post_id) VALUES (@project, @lead, @post)`,
	`INSERT INTO member_skills (project_id, user_id, job_role_id) VALUES (@project, @crew, @job_role)`,
	`INSERT INTO unavailable_periods (id, project_id, user_id, starts_at, ends_at)
		VALUES (@unavailable_period, @project, @crew, '2027-07-13 08:00Z', '2027-07-13 16:00Z')`,
	`INSERT INTO shift_quotas (project_id, shift_id, company_id, quota)
		VALUES (@project, @current_shift, @company, 1), (@project, @future_shift, @company, 3)`,

	`INSERT INTO shift_offers (id, project_id, assignment_id, shift_id, company_id)
		SELECT @offer, project_id, id, shift_id, company_id FROM assignments WHERE user_id = @manager AND shift_id = @open_shift`,
	`INSERT INTO shift_offers (id, project_id, assignment_id, shift_id, company_id, status)
		SELECT @taken_offer, project_id, id, shift_id, company_id, 'taken' FROM assignments WHERE user_id = @lead AND shift_id = @handover_shift`,
	`INSERT INTO shift_offers (project_id, assignment_id, shift_id, company_id)
		SELECT project_id, id, shift_id, company_id FROM assignments WHERE user_id = @crew AND shift_id = @future_shift`,
	`INSERT INTO handovers (id, project_id, offer_id, shift_id, company_id, user_id)
		VALUES (@handover, @project, @taken_offer, @handover_shift, @company, @crew)`,

	`INSERT INTO staffing_proposals (id, project_id, created_by) VALUES (@proposal, @project, @manager)`,
	`INSERT INTO staffing_proposal_shifts (proposal_id, shift_id, sort_index, shift_version, unfilled_count, obstacle_counts)
		VALUES (@proposal, @future_shift, 0, 1, 0, 'null')`,
	`INSERT INTO proposed_assignments (id, proposal_id, project_id, shift_id, user_id, sort_index, existing_minutes, has_marked_skill, fills_quota)
		VALUES (@proposed_assignment, @proposal, @project, @future_shift, @reserve, 0, 0, false, true)`,

	`INSERT INTO check_ins (id, project_id, user_id, time_entry_id, post_id, shift_id, checked_in_at)
		VALUES (@check_in, @project, @crew, @open_entry, @post, @current_shift, @now)`,
	`INSERT INTO clock_resolutions (submission_id, project_id, resolution, resolved_by_name, resolved_at)
		VALUES (@dismissed_clock_event, @project, 'dismissed', 'Chris Checker', @now)`,
	`INSERT INTO devices (user_id, device_id, project_id, last_sync_at, queue_length) VALUES (@kiosk, 'gate', @project, @now, 0)`,
	`INSERT INTO media_objects (key, project_id, uploader_id, purpose, content_type, byte_count, created_at)
		VALUES (@photo, @project, @crew, 'clock_photo', 'image/jpeg', 5, @now)`,
	`UPDATE time_entries SET photo_key = @photo WHERE id = @closed_entry`,

	`INSERT INTO exports (project_id, company_id, exported_by_name, exported_at, file_name, first_day, last_day,
			company_names, is_approved_only, row_count, total_minutes)
		VALUES (@project, @company, @manager_name, @now, 'hours.csv', '2027-07-08', '2027-07-08', @company_name, false, 1, 300)`,
	`INSERT INTO exported_entries (time_entry_id, is_by_company, project_id, company_id, clock_in, minutes)
		SELECT id, true, project_id, company_id, clock_in, worked_minutes FROM time_entries WHERE id = @closed_entry`,

	`INSERT INTO refresh_tokens (token_hash, session_id, user_id, expires_at) VALUES (gen_random_uuid(), gen_random_uuid(), @crew, @now)`,
	`INSERT INTO live_tickets (ticket_hash, session_id, user_id, project_id, app_role, expires_at)
		VALUES (gen_random_uuid(), gen_random_uuid(), @crew, @project, 'crew', @now)`,
	`INSERT INTO calendar_feeds (user_id, token_hash, created_at) VALUES (@crew, gen_random_uuid(), @now)`,
	`INSERT INTO import_progress (user_id, saved_count, total_count) VALUES (@crew, 0, 0)`,

	`INSERT INTO projects (id, org_id, name, time_zone, start_date, end_date, is_practice, practice_owner_id)
		VALUES (@practice_project, @org, 'Practice', 'Europe/Amsterdam', '2027-07-09', '2027-07-10', true, @reserve)`,
	`INSERT INTO project_members (project_id, user_id) VALUES (@practice_project, @reserve)`,
	`INSERT INTO practice_tours (user_id) VALUES (@reserve)`,
	`INSERT INTO practice_progress (user_id, step, done) VALUES (@reserve, 'clock_in', false)`,
}

// sharedStatements run once, after those of both companies.
var sharedStatements = []string{
	`INSERT INTO project_days (project_id, day, phase) VALUES (@project, '2027-07-09', 'show')`,
	`INSERT INTO role_permissions (org_id, app_role, permission, allowed) VALUES (@org, 'planner', 'schedule.edit', true)`,
	`INSERT INTO open_shifts (id, project_id, shift_id) VALUES (@open_shift_listing, @project, @open_shift)`,
	`UPDATE shifts SET finalized_by = @planner WHERE id = @missed_shift`,
	`INSERT INTO media_objects (key, project_id, uploader_id, purpose, content_type, byte_count, created_at)
		VALUES (@site_map, @project, @planner, 'site_map', 'image/png', 8, @now)`,
	`INSERT INTO media_deletions (key) VALUES (@deleted_media)`,
	`INSERT INTO login_failures (throttle_key, expires_at) VALUES (gen_random_uuid(), @now)`,

	// Setting a password deletes the user's mail and links, so they follow the credentials.
	`INSERT INTO user_credentials (user_id, password_hash) SELECT id, @password_hash FROM users WHERE org_id = @org`,
	`INSERT INTO account_mails (user_id, org_id, kind, state, requested_at, next_attempt_at)
		SELECT id, org_id, 'password_reset', 'sent', @now, @now FROM users WHERE org_id = @org`,
	`INSERT INTO password_links (token_hash, user_id, expires_at) SELECT gen_random_uuid(), id, @now FROM users WHERE org_id = @org`,
}
