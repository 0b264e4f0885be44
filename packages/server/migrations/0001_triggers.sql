-- Rules that span rows, which a check constraint cannot state.

-- Arguments: a column, and whether the location that it names must be a DC.
CREATE FUNCTION require_location_type() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  wants_dc boolean := TG_ARGV[1] = 'dc';
BEGIN
  IF EXISTS (
    SELECT FROM public.locations
    WHERE id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid AND (type = 'dc') <> wants_dc
  ) THEN
    RAISE check_violation USING MESSAGE = format('%s.%s must name %s',
      TG_TABLE_NAME, TG_ARGV[0], CASE WHEN wants_dc THEN 'a DC' ELSE 'an outlet or van' END);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER home_dc_is_a_dc AFTER INSERT OR UPDATE OF dc_id ON locations
  FOR EACH ROW EXECUTE FUNCTION require_location_type('dc_id', 'dc');
--> statement-breakpoint
CREATE TRIGGER supplier_is_a_dc AFTER INSERT OR UPDATE ON line_suppliers
  FOR EACH ROW EXECUTE FUNCTION require_location_type('dc_id', 'dc');
--> statement-breakpoint
CREATE TRIGGER supplied_is_an_outlet AFTER INSERT OR UPDATE ON line_suppliers
  FOR EACH ROW EXECUTE FUNCTION require_location_type('location_id', 'outlet');
--> statement-breakpoint
CREATE TRIGGER scheduled_is_a_dc AFTER INSERT OR UPDATE OF dc_id ON dc_lines
  FOR EACH ROW EXECUTE FUNCTION require_location_type('dc_id', 'dc');
--> statement-breakpoint
CREATE TRIGGER workplace_is_a_dc AFTER INSERT OR UPDATE OF dc_id ON profiles
  FOR EACH ROW EXECUTE FUNCTION require_location_type('dc_id', 'dc');
--> statement-breakpoint
CREATE TRIGGER workplace_is_an_outlet AFTER INSERT OR UPDATE OF location_id ON profiles
  FOR EACH ROW EXECUTE FUNCTION require_location_type('location_id', 'outlet');
--> statement-breakpoint
CREATE FUNCTION refuse() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = TG_ARGV[0];
END $$;
--> statement-breakpoint
CREATE TRIGGER dc_stays_a_dc BEFORE UPDATE OF type ON locations
  FOR EACH ROW WHEN ((OLD.type = 'dc') <> (NEW.type = 'dc'))
  EXECUTE FUNCTION refuse('A location cannot become or stop being a DC; add a new one');
--> statement-breakpoint
CREATE TRIGGER products_are_kept BEFORE DELETE OR TRUNCATE ON products
  EXECUTE FUNCTION refuse('Products are never deleted; set active to false');
--> statement-breakpoint
CREATE TRIGGER products_keep_their_id BEFORE UPDATE OF id ON products
  FOR EACH ROW WHEN (OLD.id <> NEW.id)
  EXECUTE FUNCTION refuse('A product keeps its id, which phones have stored');
--> statement-breakpoint
CREATE FUNCTION require_two_category_levels() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM public.categories child JOIN public.categories parent ON parent.id = child.parent_id
    WHERE parent.parent_id IS NOT NULL
  ) THEN
    RAISE check_violation USING MESSAGE = 'A sub-category cannot have sub-categories';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER categories_have_two_levels AFTER INSERT OR UPDATE OF parent_id ON categories
  EXECUTE FUNCTION require_two_category_levels();
--> statement-breakpoint

-- Catalogue versions. Transactions that write products take turns, so their
-- versions follow commit order and a phone's sync never skips a late commit.
INSERT INTO catalogue_versions (version) VALUES (0);
--> statement-breakpoint
CREATE FUNCTION lock_catalogue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('outlet-link catalogue'));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER catalogue_writers_take_turns BEFORE INSERT OR UPDATE ON products
  EXECUTE FUNCTION lock_catalogue();
--> statement-breakpoint
CREATE FUNCTION stamp_product() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := nullif(current_setting('outlet_link.catalogue_version', true), '');
  IF NEW.version IS NULL THEN
    INSERT INTO public.catalogue_versions (version)
      SELECT max(version) + 1 FROM public.catalogue_versions RETURNING version INTO NEW.version;
    PERFORM set_config('outlet_link.catalogue_version', NEW.version::text, true);
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER new_products_get_a_version BEFORE INSERT ON products
  FOR EACH ROW EXECUTE FUNCTION stamp_product();
--> statement-breakpoint
CREATE TRIGGER changed_products_get_a_version BEFORE UPDATE ON products
  FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION stamp_product();
