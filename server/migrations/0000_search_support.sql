CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
--> statement-breakpoint
-- unaccent() is only STABLE, and generated columns and indexes require IMMUTABLE functions.
CREATE FUNCTION immutable_unaccent(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
AS $$ SELECT public.unaccent('public.unaccent'::regdictionary, input) $$;
--> statement-breakpoint
-- The same holds for array_to_string(), which is immutable for text arrays.
CREATE FUNCTION immutable_array_to_string(input text[], delimiter text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
AS $$ SELECT array_to_string(input, delimiter) $$;
