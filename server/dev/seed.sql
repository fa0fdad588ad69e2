-- The demo festival: ten days, of which today is the fifth. All people are fictional.
SET LOCAL timezone = 'Europe/Amsterdam';
SELECT setseed(0.42);

INSERT INTO organizations (name) VALUES ('Harbour Events');
INSERT INTO projects (org_id, name, time_zone, start_date, end_date)
SELECT id, 'Harbour Lights ' || extract(year FROM current_date), 'Europe/Amsterdam',
  current_date - 4, current_date + 5
FROM organizations;

INSERT INTO project_days (project_id, day, phase)
SELECT id, current_date + day_offset,
  CASE WHEN day_offset < -2 THEN 'setup' WHEN day_offset > 3 THEN 'teardown' ELSE 'show' END
FROM projects, generate_series(-4, 5) AS day_offset;

INSERT INTO crew_companies (project_id, name)
SELECT id, unnest(ARRAY['Tapline Crew', 'Quayside Staff', 'Northwatch', 'Kade Rigging']) FROM projects;

INSERT INTO job_roles (project_id, name, color)
SELECT id, role.name, color FROM projects, (VALUES
  ('Bartender', '#7E57C2'), ('Gate crew', '#00897B'), ('Security', '#455A64'),
  ('Stagehand', '#C2185B'), ('Site crew', '#8D6E63')
) AS role (name, color);

INSERT INTO posts (project_id, name, type, map_x, map_y)
SELECT id, post.name, type, map_x, map_y FROM projects, (VALUES
  ('Harbour Bar', 'bar', 0.42, 0.63), ('Pier Bar', 'bar', 0.77, 0.17), ('Main Gate', 'gate', 0.47, 0.95),
  ('Crew Gate', 'gate', 0.82, 0.95), ('Main Stage', 'stage', 0.24, 0.34),
  ('Dock Stage', 'stage', 0.81, 0.51), ('Depot', 'other', 0.15, 0.82)
) AS post (name, type, map_x, map_y);

INSERT INTO shows (project_id, day, name, starts_at)
SELECT id, current_date + day_offset, show.name, current_date + day_offset + start_time::time
FROM projects, (VALUES
  (-2, 'Opening Parade', '19:00'), (-1, 'The Ferrymen', '19:00'), (0, 'Neon Tides', '19:00'),
  (1, 'Salt & Static', '19:00'), (2, 'Marlow Sound', '19:00'), (3, 'Closing Lights', '19:00')
) AS show (day_offset, name, start_time);

-- Staff with test logins, then crew named from two lists.
CREATE TEMPORARY TABLE people ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, row_number() OVER () AS number, * FROM (
  VALUES
    ('Joost Hendriks', 'joost@harbour.example', 'admin', NULL, NULL),
    ('Eva Lindgren', 'eva@harbour.example', 'planner', NULL, NULL),
    ('Marit de Wit', 'marit@harbour.example', 'hours_checker', NULL, NULL),
    ('Bas Terpstra', 'bas@tapline.example', 'company_manager', 'Tapline Crew', NULL),
    ('Sanne Koster', 'sanne@harbour.example', 'lead', NULL, NULL),
    ('Crew Gate kiosk', 'kiosk@harbour.example', 'kiosk', NULL, NULL),
    ('Noor Visser', 'noor@tapline.example', 'crew', 'Tapline Crew', NULL)
  UNION ALL
  SELECT first_name || ' ' || last_name,
    normalize_search(replace(first_name || '.' || last_name, ' ', '')) || '@crew.example', 'crew',
    company_name, role_name
  FROM generate_series(0, 119) AS index,
  LATERAL (SELECT
    (string_to_array('Amira,Bram,Daan,Dirk,Elif,Femke,Finn,Hugo,Imke,Inès,Iris,Ivo,Jonas,Julia,Karim,'
      'Lotte,Luca,Łukasz,Mila,Milan,Omar,Petra,Roos,Ruben,Sara,Sem,Søren,Tess,Teun,Yusuf,Zoë', ','))[index % 31 + 1],
    (string_to_array('Saleh,Smeets,Mulder,Evers,Kaya,Bos,Roos,Müller,Peeters,Stam,Weber,Smal,Haddad,Smit,'
      'Ferri,Wróbel,Novak,Kok,Blom,de Boer,Kuiper,Demir,Lam,Brandsma,Jansen,Okafor,van Dijk,Costa,Berg', ','))[index * 7 % 29 + 1],
    CASE WHEN index < 24 THEN 'Tapline Crew' WHEN index < 64 THEN 'Quayside Staff'
      WHEN index < 84 THEN 'Northwatch' ELSE 'Kade Rigging' END,
    CASE WHEN index < 40 THEN 'Bartender' WHEN index < 64 THEN 'Gate crew' WHEN index < 84 THEN 'Security'
      WHEN index < 104 THEN 'Stagehand' ELSE 'Site crew' END
  ) AS generated (first_name, last_name, company_name, role_name)
) AS person (display_name, email, app_role, company_name, role_name);

INSERT INTO users (id, org_id, display_name, email, app_role, badge_code, phone, employee_number)
SELECT people.id, organizations.id, display_name, email, app_role,
  CASE WHEN app_role <> 'kiosk' THEN to_char(400 + number, 'FM00000') END,
  '+31 6 5550 ' || to_char(number, 'FM0000'), to_char(number, 'FM0000')
FROM people, organizations;

INSERT INTO project_members (project_id, user_id, company_id, can_clock_all_companies)
SELECT projects.id, people.id, crew_companies.id, app_role IN ('lead', 'kiosk')
FROM projects, people LEFT JOIN crew_companies ON crew_companies.name = company_name;

INSERT INTO member_posts (project_id, user_id, post_id)
SELECT project_id, people.id, posts.id FROM people JOIN posts
  ON (app_role, posts.name) IN (('lead', 'Harbour Bar'), ('lead', 'Pier Bar'), ('kiosk', 'Crew Gate'));

-- Each line repeats from first_day to last_day, and draws on the role's crew from crew_offset on.
CREATE TEMPORARY TABLE plan ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, line.*, day_offset, current_date + day_offset + start_time::time AS starts_at
FROM (VALUES
  ('Bartender', 'Harbour Bar', '12:00', 6, 6, 0, -2, 3, ''),
  ('Bartender', 'Harbour Bar', '18:00', 7, 8, 20, -2, 3, 'Black shirt. Report to Sanne.'),
  ('Bartender', 'Pier Bar', '16:00', 8, 4, 8, -2, 3, ''),
  ('Gate crew', 'Main Gate', '12:00', 10, 6, 0, -2, 3, 'Scanners are at the Depot.'),
  ('Gate crew', 'Crew Gate', '07:00', 8, 2, 8, -4, 5, ''),
  ('Gate crew', 'Crew Gate', '15:00', 8, 2, 12, -3, 4, ''),
  ('Security', 'Main Stage', '16:00', 8, 6, 0, -2, 3, ''),
  ('Security', 'Depot', '22:00', 9, 2, 8, -4, 4, 'Night watch. Radio channel 4.'),
  ('Stagehand', 'Main Stage', '14:00', 10, 4, 0, -3, 4, ''),
  ('Stagehand', 'Dock Stage', '10:00', 8, 3, 8, -3, 4, ''),
  ('Site crew', 'Depot', '08:00', 9, 6, 0, -4, 5, 'Steel toes and gloves.')
) AS line (role_name, post_name, start_time, hour_count, required, crew_offset, first_day, last_day, note),
generate_series(first_day, last_day) AS day_offset;

SELECT set_config('tentpole.user_id', id::text, true), set_config('tentpole.user_name', display_name, true)
FROM people WHERE app_role = 'planner';

INSERT INTO shifts (id, project_id, job_role_id, post_id, show_id, day, starts_at, ends_at, required, note)
SELECT plan.id, posts.project_id, job_roles.id, posts.id, shows.id, plan.starts_at::date, plan.starts_at,
  plan.starts_at + hour_count * interval '1 hour', required, note
FROM plan
JOIN job_roles ON job_roles.name = role_name
JOIN posts ON posts.name = post_name
LEFT JOIN shows ON shows.day = plan.starts_at::date AND start_time >= '16:00' AND posts.type IN ('bar', 'stage');

INSERT INTO shift_quotas (project_id, shift_id, company_id, quota)
SELECT project_id, plan.id, crew_companies.id, CASE name WHEN 'Tapline Crew' THEN 5 ELSE 3 END
FROM plan, crew_companies
WHERE role_name = 'Bartender' AND start_time = '18:00' AND name IN ('Tapline Crew', 'Quayside Staff');

-- Up to today every position is filled; later days have more and more left to staff.
INSERT INTO assignments (project_id, shift_id, user_id, company_id)
SELECT member.project_id, plan.id, member.user_id, member.company_id
FROM plan
CROSS JOIN LATERAL (
  (SELECT id FROM people WHERE people.role_name = plan.role_name ORDER BY number OFFSET crew_offset
   LIMIT greatest(0, required - (start_time = '18:00')::int - greatest(0, day_offset) * (crew_offset / 8 + day_offset / 2)))
  UNION ALL
  SELECT id FROM people WHERE display_name = 'Noor Visser' AND start_time = '18:00' AND day_offset <= 2
) AS assignee
JOIN project_members member ON member.user_id = assignee.id;

UPDATE shifts SET finalized_by = viewer_id() WHERE assigned_count >= required AND day <= current_date + 1;

SELECT set_config('tentpole.user_id', id::text, true), set_config('tentpole.user_name', display_name, true)
FROM people WHERE app_role = 'kiosk';

-- Of the running shifts about one person in eight has not arrived, and the test login never has.
INSERT INTO time_entries
  (id, project_id, user_id, company_id, job_role_id, day, shift_id, post_id, clock_in, clock_out, source, status, updated_at)
SELECT gen_random_uuid(), project_id, user_id, company_id, job_role_id, day, shift_id, post_id, clock_in,
  CASE WHEN clock_out < now() THEN clock_out END, source,
  CASE WHEN clock_out < now() THEN 'closed' ELSE 'open' END, least(clock_out, now())
FROM (
  SELECT assignments.*, job_role_id, day, post_id, ends_at, random() AS arrival_draw,
    date_trunc('minute', starts_at - random() * interval '10 minutes') AS clock_in,
    date_trunc('minute', ends_at + random() * interval '8 minutes') AS clock_out,
    CASE WHEN random() < 0.3 THEN 'kiosk' ELSE 'self' END AS source
  FROM assignments JOIN shifts ON shifts.id = shift_id WHERE starts_at < now()
) AS worked
WHERE clock_out < now() OR (arrival_draw > 0.12 AND display_name <> 'Noor Visser');

-- Yesterday's exceptions: a late arrival, and a clock-out on the next morning.
UPDATE time_entries SET clock_in = clock_in + interval '50 minutes' WHERE id = (
  SELECT id FROM time_entries WHERE day = current_date - 1 AND status = 'closed' ORDER BY search_name DESC LIMIT 1
);
UPDATE time_entries SET clock_out = clock_in + interval '17 hours 12 minutes' WHERE id = (
  SELECT id FROM time_entries WHERE day = current_date - 1 ORDER BY clock_in LIMIT 1
);

SELECT set_config('tentpole.user_id', id::text, true), set_config('tentpole.user_name', display_name, true)
FROM people WHERE app_role = 'hours_checker';
UPDATE time_entries SET status = 'approved' WHERE day < current_date - 1;
