ALTER TABLE "returns" ADD COLUMN "at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "write_offs" ADD COLUMN "at" timestamp(3) with time zone;