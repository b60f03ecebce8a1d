-- Table editors leave '' or {} in a cell that was emptied.
CREATE FUNCTION editorial.blanks_to_null() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.article := nullif(NEW.article, '');
  NEW.plural := nullif(NEW.plural, '');
  NEW.other_meanings := nullif(NEW.other_meanings, '{}');
  NEW.synonyms := nullif(NEW.synonyms, '{}');
  NEW.la := nullif(NEW.la, '');
  NEW.example_patient := nullif(NEW.example_patient, '');
  NEW.example_report := nullif(NEW.example_report, '');
  RETURN NEW;
END $$;

-- A second sign-off on the same day changes no value, so it is marked for the next trigger.
CREATE FUNCTION editorial.mark_sign_off() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.reviewed_at := 'infinity';
  RETURN NEW;
END $$;

CREATE FUNCTION editorial.settle_sign_off() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  not_wording CONSTANT text[] := '{id,specialty_id,high_yield,position,reviewed_at,retired}';
BEGIN
  IF NEW.reviewed_at = 'infinity' THEN
    NEW.reviewed_at := current_date;
  ELSIF NEW.reviewed_at = OLD.reviewed_at
    AND to_jsonb(NEW) - not_wording <> to_jsonb(OLD) - not_wording THEN
    NEW.reviewed_at := NULL;
  END IF;
  RETURN NEW;
END $$;

-- Triggers fire in the order of their names.
CREATE TRIGGER step_1_blanks_to_null BEFORE INSERT OR UPDATE ON editorial.terms
  FOR EACH ROW EXECUTE FUNCTION editorial.blanks_to_null();
CREATE TRIGGER step_2_mark_sign_off BEFORE UPDATE OF reviewed_at ON editorial.terms
  FOR EACH ROW WHEN (NEW.reviewed_at = current_date) EXECUTE FUNCTION editorial.mark_sign_off();
CREATE TRIGGER step_3_settle_sign_off BEFORE UPDATE ON editorial.terms
  FOR EACH ROW EXECUTE FUNCTION editorial.settle_sign_off();

-- The day of slack is for time zones.
ALTER TABLE editorial.terms
  ADD CONSTRAINT reviewed_at_is_not_in_the_future CHECK (reviewed_at <= current_date + 1);
--> statement-breakpoint

-- Without the reporter.
CREATE VIEW editorial.reports AS
SELECT id, term_id, field, comment, received_at, closed_at, resolution
FROM error_reports;

CREATE VIEW editorial.open_reports AS
SELECT term_id, reports, comments, german, meaning_de, en, la, ar, reviewed_at, retired,
  last_received_at, report_ids
FROM (
  SELECT term_id, count(*)::int AS reports, max(received_at) AS last_received_at,
    string_agg(field || ': ' || comment, E'\n' ORDER BY received_at, id) AS comments,
    array_agg(id ORDER BY received_at, id) AS report_ids
  FROM editorial.reports
  WHERE closed_at IS NULL
  GROUP BY term_id
) reported
LEFT JOIN editorial.terms ON terms.id = term_id
ORDER BY reports DESC, term_id;

CREATE VIEW editorial.review_queue AS
SELECT *
FROM editorial.terms
WHERE reviewed_at IS NULL AND NOT retired
ORDER BY high_yield DESC,
  (SELECT position FROM editorial.specialties WHERE specialties.id = specialty_id), position, id;

CREATE VIEW editorial.review_progress AS
SELECT specialties.id AS specialty_id, name_de,
  count(terms.id)::int AS terms,
  count(reviewed_at)::int AS reviewed,
  (100 * count(reviewed_at) / nullif(count(terms.id), 0))::int AS percent_reviewed,
  count(*) FILTER (WHERE high_yield)::int AS high_yield,
  count(reviewed_at) FILTER (WHERE high_yield)::int AS high_yield_reviewed
FROM editorial.specialties
LEFT JOIN editorial.terms ON specialty_id = specialties.id AND NOT retired
GROUP BY specialties.id
ORDER BY specialties.position;

CREATE VIEW editorial.unreleased_changes AS
SELECT id AS term_id, german, 'added' AS change,
  NULL AS field, NULL AS released_value, NULL AS new_value
FROM editorial.terms
WHERE NOT retired AND NOT EXISTS (SELECT FROM editorial.released_terms WHERE id = terms.id)
UNION ALL
SELECT id, terms.german, 'retired', NULL, NULL, NULL
FROM editorial.terms JOIN editorial.released_terms USING (id)
WHERE retired
UNION ALL
SELECT id, german, 'changed', key, value, edited ->> key
FROM (
  SELECT id, terms.german, to_jsonb(terms) AS edited, to_jsonb(released_terms) AS released
  FROM editorial.terms JOIN editorial.released_terms USING (id)
  WHERE NOT retired AND to_jsonb(terms) - 'retired' <> to_jsonb(released_terms)
) changed, jsonb_each_text(released)
WHERE value IS DISTINCT FROM edited ->> key
ORDER BY change, term_id, field;
--> statement-breakpoint

-- A role belongs to the whole server, so another database may have created it, or be about to.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'wortvisite_reviewer') THEN
    CREATE ROLE wortvisite_reviewer NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  RAISE NOTICE 'The role wortvisite_reviewer has just been created elsewhere.';
END $$;

GRANT USAGE ON SCHEMA editorial TO wortvisite_reviewer;
GRANT SELECT ON ALL TABLES IN SCHEMA editorial TO wortvisite_reviewer;
GRANT INSERT, UPDATE, DELETE ON editorial.terms TO wortvisite_reviewer;
GRANT UPDATE ON editorial.review_queue TO wortvisite_reviewer;
GRANT UPDATE (closed_at, resolution) ON editorial.reports TO wortvisite_reviewer;
