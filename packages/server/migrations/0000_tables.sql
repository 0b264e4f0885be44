CREATE SEQUENCE "public"."delivery_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."order_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."receipt_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."return_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."write_off_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE TABLE "catalogue_versions" (
	"version" bigint PRIMARY KEY NOT NULL,
	"stamp" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parent_id" uuid,
	"dc_line" text NOT NULL,
	"name" text NOT NULL,
	"sort" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "category_has_one_line" UNIQUE("id","dc_line"),
	CONSTRAINT "category_name_is_unique" UNIQUE NULLS NOT DISTINCT("dc_line","parent_id","name"),
	CONSTRAINT "category_line_is_known" CHECK ("categories"."dc_line" in ('grocery', 'non_food', 'eggs', 'frozen', 'fruit_veg')),
	CONSTRAINT "category_name_is_tidy" CHECK ("categories"."name" <> '' and "categories"."name" = btrim("categories"."name"))
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sku" text NOT NULL,
	"name" text NOT NULL,
	"category_id" uuid NOT NULL,
	"dc_line" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"shelf_life" text DEFAULT '' NOT NULL,
	"barcode" text,
	"photo_paths" text[] DEFAULT '{}' NOT NULL,
	"pieces_per_pack" integer DEFAULT 1 NOT NULL,
	"packs_per_carton" integer DEFAULT 1 NOT NULL,
	"allowed_units" text[] DEFAULT '{"piece"}' NOT NULL,
	"min_qty" integer DEFAULT 1 NOT NULL,
	"max_qty" integer DEFAULT 999 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "products_sku_unique" UNIQUE("sku"),
	CONSTRAINT "sku_is_tidy" CHECK ("products"."sku" <> '' and "products"."sku" = btrim("products"."sku")),
	CONSTRAINT "product_name_is_tidy" CHECK ("products"."name" <> '' and "products"."name" = btrim("products"."name")),
	CONSTRAINT "pack_sizes_are_in_range" CHECK ("products"."pieces_per_pack" between 1 and 9999 and "products"."packs_per_carton" between 1 and 9999),
	CONSTRAINT "allowed_units_are_known" CHECK (array_ndims("products"."allowed_units") is not distinct from 1 and "products"."allowed_units" <@ array['carton', 'pack', 'piece']),
	CONSTRAINT "quantity_limits_are_in_order" CHECK ("products"."min_qty" between 1 and "products"."max_qty" and "products"."max_qty" between 1 and 99999),
	CONSTRAINT "photo_paths_are_a_list" CHECK (array_position("products"."photo_paths", null) is null)
);
--> statement-breakpoint
CREATE TABLE "dc_lines" (
	"dc_id" uuid NOT NULL,
	"line" text NOT NULL,
	"cutoff_time" time(0) NOT NULL,
	"lead_days" integer NOT NULL,
	"delivery_slot" text NOT NULL,
	"delivery_days" text[] DEFAULT '{}' NOT NULL,
	"closed_dates" date[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "dc_lines_dc_id_line_pk" PRIMARY KEY("dc_id","line"),
	CONSTRAINT "scheduled_line_is_known" CHECK ("dc_lines"."line" in ('grocery', 'non_food', 'eggs', 'frozen', 'fruit_veg', 'van_sales')),
	CONSTRAINT "cutoff_is_before_midnight" CHECK ("dc_lines"."cutoff_time" < '24:00'),
	CONSTRAINT "lead_days_are_0_to_365" CHECK ("dc_lines"."lead_days" between 0 and 365),
	CONSTRAINT "scheduled_slot_is_known" CHECK ("dc_lines"."delivery_slot" in ('AM', 'PM')),
	CONSTRAINT "delivery_days_are_known" CHECK ("dc_lines"."delivery_days" <@ array['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']),
	CONSTRAINT "closed_dates_are_a_list" CHECK (array_position("dc_lines"."closed_dates", null) is null)
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"demo" boolean PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "line_suppliers" (
	"location_id" uuid NOT NULL,
	"dc_line" text NOT NULL,
	"dc_id" uuid NOT NULL,
	CONSTRAINT "line_suppliers_location_id_dc_line_pk" PRIMARY KEY("location_id","dc_line"),
	CONSTRAINT "supplied_line_is_known" CHECK ("line_suppliers"."dc_line" in ('grocery', 'non_food', 'eggs', 'frozen', 'fruit_veg'))
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"time_zone" text NOT NULL,
	"dc_id" uuid,
	CONSTRAINT "locations_code_unique" UNIQUE("code"),
	CONSTRAINT "location_code_is_tidy" CHECK ("locations"."code" <> '' and "locations"."code" = btrim("locations"."code")),
	CONSTRAINT "location_name_is_tidy" CHECK ("locations"."name" <> '' and "locations"."name" = btrim("locations"."name")),
	CONSTRAINT "location_type_is_known" CHECK ("locations"."type" in ('outlet', 'dc', 'van')),
	CONSTRAINT "outlets_and_vans_have_a_home_dc" CHECK (("locations"."type" = 'dc') = ("locations"."dc_id" is null)),
	CONSTRAINT "time_zone_is_an_iana_name" CHECK ("locations"."time_zone" ~ '^(UTC|Etc/GMT([+]([0-9]|1[0-2])|-([0-9]|1[0-4]))|[A-Z][A-Za-z]+(/[A-Za-z_-]+)+)$'
        and timezone("locations"."time_zone", timestamp '2000-01-01') is not null)
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text,
	"location_id" uuid,
	"dc_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	CONSTRAINT "profiles_email_unique" UNIQUE("email"),
	CONSTRAINT "email_is_lower_case" CHECK ("profiles"."email" = lower("profiles"."email") and "profiles"."email" ~ '^[^@[:space:]]+@[^@[:space:]]+$'),
	CONSTRAINT "profile_name_is_tidy" CHECK ("profiles"."name" <> '' and "profiles"."name" = btrim("profiles"."name")),
	CONSTRAINT "role_is_known" CHECK ("profiles"."role" in ('outlet', 'driver', 'dc_manager')),
	CONSTRAINT "role_has_a_workplace" CHECK ("profiles"."role" is null or
        case "profiles"."role" when 'outlet' then "profiles"."location_id" else "profiles"."dc_id" end is not null),
	CONSTRAINT "password_is_hashed" CHECK ("profiles"."password_hash" like '$argon2id$%')
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'DL-' || nextval('delivery_numbers') NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"order_id" uuid,
	"to_id" uuid,
	"location_id" uuid NOT NULL,
	"dc_id" uuid NOT NULL,
	"driver_id" uuid,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"stop_seq" integer NOT NULL,
	"qr_code" text NOT NULL,
	"status" text DEFAULT 'planned' NOT NULL,
	"failure_reason" text,
	"partial" boolean NOT NULL,
	"voided" boolean DEFAULT false NOT NULL,
	"line_count" integer NOT NULL,
	"pallet_count" integer NOT NULL,
	"receipt_created_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "deliveries_number_unique" UNIQUE("number"),
	CONSTRAINT "delivery_has_one_source" CHECK (num_nonnulls("deliveries"."order_id", "deliveries"."to_id") = 1),
	CONSTRAINT "delivery_status_is_known" CHECK ("deliveries"."status" in ('planned', 'departed', 'delivered', 'failed'))
);
--> statement-breakpoint
CREATE TABLE "delivery_lines" (
	"delivery_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"unit" text NOT NULL,
	"qty" bigint NOT NULL,
	"pieces" bigint NOT NULL,
	"pieces_per_pack" integer NOT NULL,
	"packs_per_carton" integer NOT NULL,
	"ordered_pieces" bigint NOT NULL,
	CONSTRAINT "delivery_lines_delivery_id_product_id_pk" PRIMARY KEY("delivery_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "pallets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"delivery_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"qr_code" text NOT NULL,
	"status" text DEFAULT 'loaded' NOT NULL,
	"lines" json,
	CONSTRAINT "pallet_has_one_position" UNIQUE("delivery_id","position"),
	CONSTRAINT "pallet_status_is_known" CHECK ("pallets"."status" in ('loaded', 'received', 'missing'))
);
--> statement-breakpoint
CREATE TABLE "scan_codes" (
	"key" text PRIMARY KEY NOT NULL,
	"delivery_id" uuid NOT NULL,
	"pallet_id" uuid
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"sign_in_id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"endpoint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "status_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"doc_type" text NOT NULL,
	"doc_id" uuid NOT NULL,
	"status" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"by" uuid,
	"by_name" text NOT NULL,
	"note" text,
	"feed_position" bigint,
	CONSTRAINT "status_events_doc_id_position_pk" PRIMARY KEY("doc_id","position")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"path" text PRIMARY KEY NOT NULL,
	"location_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"unit" text NOT NULL,
	"qty" integer NOT NULL,
	"pieces" bigint NOT NULL,
	"pieces_per_pack" integer NOT NULL,
	"packs_per_carton" integer NOT NULL,
	"set_by" uuid NOT NULL,
	"already_in" text,
	CONSTRAINT "order_lines_order_id_product_id_pk" PRIMARY KEY("order_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'OR-' || nextval('order_numbers') NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"revision" uuid,
	"channel" text NOT NULL,
	"type" text GENERATED ALWAYS AS (case channel when 'van_sales' then 'van_sales' else 'dc' end) STORED NOT NULL,
	"dc_line" text GENERATED ALWAYS AS (nullif(channel, 'van_sales')) STORED,
	"status" text DEFAULT 'draft' NOT NULL,
	"location_id" uuid NOT NULL,
	"dc_id" uuid,
	"delivery_date" date,
	"delivery_slot" text,
	"cutoff_at" timestamp(3) with time zone,
	"line_count" integer DEFAULT 0 NOT NULL,
	"total_pieces" bigint DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"submitted_at" timestamp(3) with time zone,
	"reviewed_version" integer,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "order_channel_is_known" CHECK ("orders"."channel" in ('grocery', 'non_food', 'eggs', 'frozen', 'fruit_veg', 'van_sales')),
	CONSTRAINT "order_status_is_known" CHECK ("orders"."status" in ('draft', 'submitted', 'accepted', 'picking', 'dispatched', 'delivered', 'cancelled')),
	CONSTRAINT "submitted_orders_have_a_window" CHECK ("orders"."status" in ('draft', 'cancelled') or
        ("orders"."dc_id", "orders"."delivery_date", "orders"."delivery_slot", "orders"."cutoff_at", "orders"."submitted_at") is not null)
);
--> statement-breakpoint
CREATE TABLE "receipt_lines" (
	"receipt_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"expected_qty" bigint NOT NULL,
	"received_qty" bigint NOT NULL,
	"damaged_qty" bigint NOT NULL,
	CONSTRAINT "receipt_lines_receipt_id_product_id_pk" PRIMARY KEY("receipt_id","product_id"),
	CONSTRAINT "received_includes_damaged" CHECK ("receipt_lines"."damaged_qty" between 0 and "receipt_lines"."received_qty")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'RC-' || nextval('receipt_numbers') NOT NULL,
	"fingerprint" text,
	"delivery_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"dc_id" uuid NOT NULL,
	"session" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"received_by" uuid NOT NULL,
	"difference_count" integer NOT NULL,
	"missing_pallet_count" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "receipts_number_unique" UNIQUE("number"),
	CONSTRAINT "receipts_deliveryId_unique" UNIQUE("delivery_id")
);
--> statement-breakpoint
CREATE TABLE "return_lines" (
	"return_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"unit" text NOT NULL,
	"qty" bigint NOT NULL,
	"pieces" bigint NOT NULL,
	"pieces_per_pack" integer NOT NULL,
	"packs_per_carton" integer NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "return_lines_return_id_product_id_pk" PRIMARY KEY("return_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "returns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'RT-' || nextval('return_numbers') NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"fingerprint" text,
	"kind" text NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"location_id" uuid NOT NULL,
	"dc_id" uuid NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"rejection_reason" text,
	"line_count" integer NOT NULL,
	"total_pieces" bigint NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "returns_number_unique" UNIQUE("number"),
	CONSTRAINT "return_kind_is_known" CHECK ("returns"."kind" in ('outlet', 'to_dc')),
	CONSTRAINT "return_status_is_known" CHECK ("returns"."status" in ('requested', 'approved', 'rejected', 'collected', 'completed'))
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_sources" (
	"profile_id" uuid NOT NULL,
	"key" text NOT NULL,
	"seen_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sign_in_sources_key_profile_id_pk" PRIMARY KEY("key","profile_id")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"confirmed_pair_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"refreshed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"parent_id" uuid,
	"access_hash" text NOT NULL,
	"refresh_hash" text NOT NULL,
	"issued_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "token_pairs_accessHash_unique" UNIQUE("access_hash"),
	CONSTRAINT "token_pairs_refreshHash_unique" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "transfer_lines" (
	"transfer_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"unit" text NOT NULL,
	"qty" bigint NOT NULL,
	"pieces" bigint NOT NULL,
	"pieces_per_pack" integer NOT NULL,
	"packs_per_carton" integer NOT NULL,
	CONSTRAINT "transfer_lines_transfer_id_product_id_pk" PRIMARY KEY("transfer_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"from_location_id" uuid NOT NULL,
	"to_location_id" uuid NOT NULL,
	"dc_id" uuid NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"line_count" integer NOT NULL,
	"total_pieces" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "transfers_number_unique" UNIQUE("number"),
	CONSTRAINT "transfer_status_is_known" CHECK ("transfers"."status" in ('open', 'in_transit', 'received', 'cancelled')),
	CONSTRAINT "transfer_goes_somewhere_else" CHECK ("transfers"."from_location_id" <> "transfers"."to_location_id")
);
--> statement-breakpoint
CREATE TABLE "write_off_lines" (
	"write_off_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"unit" text NOT NULL,
	"qty" bigint NOT NULL,
	"pieces" bigint NOT NULL,
	"pieces_per_pack" integer NOT NULL,
	"packs_per_carton" integer NOT NULL,
	CONSTRAINT "write_off_lines_write_off_id_product_id_pk" PRIMARY KEY("write_off_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "write_offs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text DEFAULT 'WO-' || nextval('write_off_numbers') NOT NULL,
	"fingerprint" text,
	"location_id" uuid NOT NULL,
	"dc_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"photo_path" text,
	"line_count" integer NOT NULL,
	"total_pieces" bigint NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "write_offs_number_unique" UNIQUE("number"),
	CONSTRAINT "write_off_reason_is_known" CHECK ("write_offs"."reason" in ('damaged', 'expired', 'unsellable'))
);
--> statement-breakpoint
CREATE TABLE "idempotent_writes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"request_hash" uuid NOT NULL,
	"outcome" json,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "parent_category_is_of_the_same_line" FOREIGN KEY ("parent_id","dc_line") REFERENCES "public"."categories"("id","dc_line") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "category_is_of_the_products_line" FOREIGN KEY ("category_id","dc_line") REFERENCES "public"."categories"("id","dc_line") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dc_lines" ADD CONSTRAINT "dc_lines_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_suppliers" ADD CONSTRAINT "line_suppliers_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_suppliers" ADD CONSTRAINT "line_suppliers_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_to_id_transfers_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_driver_id_profiles_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_lines" ADD CONSTRAINT "delivery_lines_delivery_id_deliveries_id_fk" FOREIGN KEY ("delivery_id") REFERENCES "public"."deliveries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_lines" ADD CONSTRAINT "delivery_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pallets" ADD CONSTRAINT "pallets_delivery_id_deliveries_id_fk" FOREIGN KEY ("delivery_id") REFERENCES "public"."deliveries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_codes" ADD CONSTRAINT "scan_codes_delivery_id_deliveries_id_fk" FOREIGN KEY ("delivery_id") REFERENCES "public"."deliveries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_codes" ADD CONSTRAINT "scan_codes_pallet_id_pallets_id_fk" FOREIGN KEY ("pallet_id") REFERENCES "public"."pallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_by_profiles_id_fk" FOREIGN KEY ("by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_created_by_profiles_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_delivery_id_deliveries_id_fk" FOREIGN KEY ("delivery_id") REFERENCES "public"."deliveries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_received_by_profiles_id_fk" FOREIGN KEY ("received_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_lines" ADD CONSTRAINT "return_lines_return_id_returns_id_fk" FOREIGN KEY ("return_id") REFERENCES "public"."returns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_lines" ADD CONSTRAINT "return_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_created_by_profiles_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_sources" ADD CONSTRAINT "sign_in_sources_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_lines" ADD CONSTRAINT "transfer_lines_transfer_id_transfers_id_fk" FOREIGN KEY ("transfer_id") REFERENCES "public"."transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_lines" ADD CONSTRAINT "transfer_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_location_id_locations_id_fk" FOREIGN KEY ("from_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_location_id_locations_id_fk" FOREIGN KEY ("to_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_off_lines" ADD CONSTRAINT "write_off_lines_write_off_id_write_offs_id_fk" FOREIGN KEY ("write_off_id") REFERENCES "public"."write_offs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_off_lines" ADD CONSTRAINT "write_off_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_offs" ADD CONSTRAINT "write_offs_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_offs" ADD CONSTRAINT "write_offs_dc_id_locations_id_fk" FOREIGN KEY ("dc_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_offs" ADD CONSTRAINT "write_offs_photo_path_uploads_path_fk" FOREIGN KEY ("photo_path") REFERENCES "public"."uploads"("path") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_offs" ADD CONSTRAINT "write_offs_created_by_profiles_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "products_by_version" ON "products" USING btree ("version","id");--> statement-breakpoint
CREATE INDEX "deliveries_by_order" ON "deliveries" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "deliveries_by_transfer" ON "deliveries" USING btree ("to_id") WHERE to_id is not null;--> statement-breakpoint
CREATE INDEX "deliveries_by_outlet" ON "deliveries" USING btree ("location_id","created_at","number");--> statement-breakpoint
CREATE INDEX "deliveries_by_dc" ON "deliveries" USING btree ("dc_id","created_at","number");--> statement-breakpoint
CREATE INDEX "deliveries_by_status" ON "deliveries" USING btree ("dc_id","status","created_at","number");--> statement-breakpoint
CREATE INDEX "deliveries_by_date" ON "deliveries" USING btree ("dc_id","date","created_at","number");--> statement-breakpoint
CREATE INDEX "deliveries_by_creation" ON "deliveries" USING btree ("created_at","number");--> statement-breakpoint
CREATE INDEX "deliveries_by_driver" ON "deliveries" USING btree ("driver_id","date");--> statement-breakpoint
CREATE INDEX "deliveries_by_receipt" ON "deliveries" USING btree ("location_id","receipt_created_at");--> statement-breakpoint
CREATE INDEX "devices_by_endpoint" ON "device_tokens" USING btree ("endpoint");--> statement-breakpoint
CREATE INDEX "events_awaiting_feed" ON "status_events" USING btree ("doc_type","position") WHERE feed_position is null and (doc_type = 'receipt' or
  doc_type = 'order' and status in ('submitted', 'cancelled'));--> statement-breakpoint
CREATE UNIQUE INDEX "events_in_feed" ON "status_events" USING btree ("doc_type","feed_position") WHERE feed_position is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_draft_per_channel" ON "orders" USING btree ("location_id","channel") WHERE status = 'draft';--> statement-breakpoint
CREATE INDEX "orders_by_outlet" ON "orders" USING btree ("location_id","submitted_at","number") WHERE submitted_at is not null;--> statement-breakpoint
CREATE INDEX "orders_by_dc" ON "orders" USING btree ("dc_id","submitted_at","number") WHERE submitted_at is not null;--> statement-breakpoint
CREATE INDEX "orders_by_submit" ON "orders" USING btree ("submitted_at","number") WHERE submitted_at is not null;--> statement-breakpoint
CREATE INDEX "orders_by_delivery_date" ON "orders" USING btree ("dc_id","delivery_date") WHERE submitted_at is not null;--> statement-breakpoint
CREATE INDEX "open_orders_by_dc" ON "orders" USING btree ("dc_id","submitted_at","number") WHERE status in ('submitted', 'accepted', 'picking', 'dispatched');--> statement-breakpoint
CREATE INDEX "receipts_by_outlet" ON "receipts" USING btree ("location_id","created_at","number");--> statement-breakpoint
CREATE INDEX "receipts_by_dc" ON "receipts" USING btree ("dc_id","created_at","number");--> statement-breakpoint
CREATE INDEX "receipts_by_creation" ON "receipts" USING btree ("created_at","number");--> statement-breakpoint
CREATE INDEX "returns_by_outlet" ON "returns" USING btree ("location_id","created_at","number");--> statement-breakpoint
CREATE INDEX "returns_by_dc" ON "returns" USING btree ("dc_id","created_at","number");--> statement-breakpoint
CREATE INDEX "returns_by_status" ON "returns" USING btree ("dc_id","status","created_at","number");--> statement-breakpoint
CREATE INDEX "returns_by_creation" ON "returns" USING btree ("created_at","number");--> statement-breakpoint
CREATE INDEX "returns_by_request" ON "returns" USING btree ("fingerprint");--> statement-breakpoint
CREATE INDEX "sign_ins_profile_id_index" ON "sign_ins" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "token_pairs_sign_in_id_index" ON "token_pairs" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "transfers_by_sender" ON "transfers" USING btree ("from_location_id","created_at","number");--> statement-breakpoint
CREATE INDEX "transfers_by_receiver" ON "transfers" USING btree ("to_location_id","created_at","number");--> statement-breakpoint
CREATE INDEX "transfers_by_dc" ON "transfers" USING btree ("dc_id","created_at","number");--> statement-breakpoint
CREATE INDEX "transfers_by_creation" ON "transfers" USING btree ("created_at","number");--> statement-breakpoint
CREATE INDEX "write_offs_by_outlet" ON "write_offs" USING btree ("location_id","created_at","number");--> statement-breakpoint
CREATE INDEX "write_offs_by_dc" ON "write_offs" USING btree ("dc_id","created_at","number");--> statement-breakpoint
CREATE INDEX "write_offs_by_creation" ON "write_offs" USING btree ("created_at","number");--> statement-breakpoint
CREATE INDEX "write_offs_by_photo" ON "write_offs" USING btree ("photo_path") WHERE photo_path is not null;--> statement-breakpoint
CREATE INDEX "idempotent_writes_created_at_index" ON "idempotent_writes" USING brin ("created_at");