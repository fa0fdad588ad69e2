-- +goose Up
-- A company's presence is read from present_people.
DROP INDEX time_entries_company_presence_index;
