CREATE TYPE "public"."organisation_type" AS ENUM('manufacturer', 'store');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('salesperson', 'store_manager', 'mfr_admin');--> statement-breakpoint
CREATE TYPE "public"."bom_formula" AS ENUM('perimeter', 'area', 'per_pane', 'per_opening_sash', 'fixed');--> statement-breakpoint
CREATE TYPE "public"."bom_unit" AS ENUM('m', 'm2', 'pcs');--> statement-breakpoint
CREATE TYPE "public"."service_basis" AS ENUM('flat', 'per_window', 'per_m2');--> statement-breakpoint
CREATE TYPE "public"."due_outcome" AS ENUM('open', 'met', 'missed', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."lead_source" AS ENUM('walk_in', 'referral', 'customer_page', 'other');--> statement-breakpoint
CREATE TYPE "public"."lead_status" AS ENUM('new', 'contacted', 'measured', 'quoted', 'won', 'lost');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('submitted', 'accepted', 'in_production', 'shipped', 'installed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('wechat', 'alipay', 'bank_transfer', 'card', 'cash');--> statement-breakpoint
CREATE TYPE "public"."quote_status" AS ENUM('draft', 'sent', 'accepted', 'expired', 'void');--> statement-breakpoint
CREATE TABLE "credentials" (
	"auth_uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credentials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"issuer_org_id" uuid NOT NULL,
	"role" "user_role" NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "invites_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "organisation_type" NOT NULL,
	"name" text NOT NULL,
	"slug" text NOT NULL,
	"manufacturer_id" uuid,
	"brand_color" text DEFAULT '#4f52e8' NOT NULL,
	"logo_url" text,
	"time_zone" text DEFAULT 'Asia/Shanghai' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"phone" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "organisations_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
ALTER TABLE "organisations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "setup_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "setup_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_uid" uuid NOT NULL,
	"org_id" uuid,
	"role" "user_role",
	"display_name" text NOT NULL,
	"phone" text,
	"email" text,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bom_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"manufacturer_id" uuid NOT NULL,
	"series_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"material" text NOT NULL,
	"unit" "bom_unit" NOT NULL,
	"formula" "bom_formula" NOT NULL,
	"factor" numeric NOT NULL,
	"waste_pct" numeric NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bom_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY NOT NULL,
	"manufacturer_id" uuid NOT NULL,
	"name" text NOT NULL,
	"unit_price_per_m_2" numeric(20, 2) NOT NULL,
	"min_billable_m_2" numeric(6, 2) NOT NULL,
	"colours" jsonb NOT NULL,
	"swatches" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"openings" jsonb DEFAULT '["fixed","casement_left","casement_right","tilt","sliding","tilt_turn_left","tilt_turn_right"]'::jsonb NOT NULL,
	"opening_surcharges" jsonb NOT NULL,
	"options" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fitting_gap_mm" integer DEFAULT 20 NOT NULL,
	"max_sash_width_mm" integer,
	"max_sash_height_mm" integer,
	"active" boolean NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "series" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"name" text NOT NULL,
	"basis" "service_basis" NOT NULL,
	"price" numeric(20, 2) NOT NULL,
	"active" boolean NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "services" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "health_scores" (
	"manufacturer_id" uuid NOT NULL,
	"period" text NOT NULL,
	"store_id" uuid NOT NULL,
	"score" integer NOT NULL,
	"conversion_rate" numeric(5, 4),
	"follow_up_timeliness" numeric(5, 4),
	"avg_order_value" numeric(20, 2),
	"order_value_index" numeric(5, 4),
	"leads_won" integer NOT NULL,
	"leads_in_play" integer NOT NULL,
	"follow_ups_met" integer NOT NULL,
	"follow_ups_due" integer NOT NULL,
	CONSTRAINT "health_scores_manufacturer_id_period_store_id_pk" PRIMARY KEY("manufacturer_id","period","store_id")
);
--> statement-breakpoint
ALTER TABLE "health_scores" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "follow_up_dues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"lead_id" uuid NOT NULL,
	"due_on" date NOT NULL,
	"outcome" "due_outcome" DEFAULT 'open' NOT NULL,
	"set_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "follow_up_dues" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "follow_ups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"lead_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"note" text NOT NULL,
	"next_follow_up" date,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "follow_ups" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "lead_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"lead_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "lead_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "leads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"wechat_id" text DEFAULT '' NOT NULL,
	"estate" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"source" "lead_source" NOT NULL,
	"status" "lead_status" DEFAULT 'new' NOT NULL,
	"assignee_id" uuid,
	"next_follow_up" date,
	"lost_reason" text,
	"duplicate_of" uuid,
	"revision" integer DEFAULT 1 NOT NULL,
	"counted_at" timestamp (3) with time zone DEFAULT now(),
	"won_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "leads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_boms" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"manufacturer_id" uuid NOT NULL,
	"lines" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "order_boms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"manufacturer_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"status" "order_status" NOT NULL,
	"actor_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "order_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"manufacturer_id" uuid NOT NULL,
	"quote_id" uuid NOT NULL,
	"lead_id" uuid NOT NULL,
	"number" text NOT NULL,
	"status" "order_status" DEFAULT 'submitted' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"lines" jsonb NOT NULL,
	"window_count" integer NOT NULL,
	"total" numeric(20, 2) NOT NULL,
	"paid_amount" numeric(20, 2) DEFAULT '0' NOT NULL,
	"wanted_date" date,
	"delivery_date" date,
	"factory_note" text DEFAULT '' NOT NULL,
	"credited_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "orders_quoteId_unique" UNIQUE("quote_id")
);
--> statement-breakpoint
ALTER TABLE "orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"amount" numeric(20, 2) NOT NULL,
	"method" "payment_method" NOT NULL,
	"received_on" date NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"recorded_by_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "counters" (
	"org_id" uuid NOT NULL,
	"prefix" text NOT NULL,
	"value" integer NOT NULL,
	CONSTRAINT "counters_org_id_prefix_pk" PRIMARY KEY("org_id","prefix")
);
--> statement-breakpoint
ALTER TABLE "counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotent_answers" (
	"org_id" uuid,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"answer" json,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotent_answers_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "idempotent_answers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "socket_io_attachments_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "line_photos" (
	"store_id" uuid NOT NULL,
	"quote_id" uuid NOT NULL,
	"line_id" uuid NOT NULL,
	"media_key" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "line_photos_quote_id_line_id_media_key_pk" PRIMARY KEY("quote_id","line_id","media_key")
);
--> statement-breakpoint
ALTER TABLE "line_photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quote_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"quote_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"qty" integer NOT NULL,
	"room" text DEFAULT '' NOT NULL,
	"design_id" uuid NOT NULL,
	"design" jsonb NOT NULL,
	CONSTRAINT "quote_lines_designId_unique" UNIQUE("design_id")
);
--> statement-breakpoint
ALTER TABLE "quote_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quote_versions" (
	"store_id" uuid NOT NULL,
	"quote_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"share_token" text NOT NULL,
	"priced" jsonb NOT NULL,
	"price_list" jsonb NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"valid_until" date NOT NULL,
	"sent_by_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "quote_versions_quote_id_version_pk" PRIMARY KEY("quote_id","version"),
	CONSTRAINT "quote_versions_shareToken_unique" UNIQUE("share_token")
);
--> statement-breakpoint
ALTER TABLE "quote_versions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"lead_id" uuid NOT NULL,
	"number" text NOT NULL,
	"status" "quote_status" DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"discount_pct" numeric(11, 8) NOT NULL,
	"approved_basis" text,
	"charges" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"valid_until" date NOT NULL,
	"total" numeric(20, 2) NOT NULL,
	"line_count" integer NOT NULL,
	"confirmed_line_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"accepted_by_name" text,
	"accepted_by_user_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "quotes_storeId_number_unique" UNIQUE("store_id","number")
);
--> statement-breakpoint
ALTER TABLE "quotes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_issuer_org_id_organisations_id_fk" FOREIGN KEY ("issuer_org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_used_by_id_users_id_fk" FOREIGN KEY ("used_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organisations" ADD CONSTRAINT "organisations_manufacturer_id_organisations_id_fk" FOREIGN KEY ("manufacturer_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_auth_uid_credentials_auth_uid_fk" FOREIGN KEY ("auth_uid") REFERENCES "public"."credentials"("auth_uid") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bom_items" ADD CONSTRAINT "bom_items_manufacturer_id_organisations_id_fk" FOREIGN KEY ("manufacturer_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bom_items" ADD CONSTRAINT "bom_items_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_manufacturer_id_organisations_id_fk" FOREIGN KEY ("manufacturer_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_scores" ADD CONSTRAINT "health_scores_manufacturer_id_organisations_id_fk" FOREIGN KEY ("manufacturer_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "health_scores" ADD CONSTRAINT "health_scores_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_dues" ADD CONSTRAINT "follow_up_dues_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_up_dues" ADD CONSTRAINT "follow_up_dues_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_events" ADD CONSTRAINT "lead_events_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_events" ADD CONSTRAINT "lead_events_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lead_events" ADD CONSTRAINT "lead_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_boms" ADD CONSTRAINT "order_boms_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_boms" ADD CONSTRAINT "order_boms_manufacturer_id_organisations_id_fk" FOREIGN KEY ("manufacturer_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_manufacturer_id_organisations_id_fk" FOREIGN KEY ("manufacturer_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_manufacturer_id_organisations_id_fk" FOREIGN KEY ("manufacturer_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_credited_user_id_users_id_fk" FOREIGN KEY ("credited_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_recorded_by_id_users_id_fk" FOREIGN KEY ("recorded_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotent_answers" ADD CONSTRAINT "idempotent_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_photos" ADD CONSTRAINT "line_photos_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_photos" ADD CONSTRAINT "line_photos_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_photos" ADD CONSTRAINT "line_photos_media_key_media_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_lines" ADD CONSTRAINT "quote_lines_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_lines" ADD CONSTRAINT "quote_lines_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_versions" ADD CONSTRAINT "quote_versions_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_versions" ADD CONSTRAINT "quote_versions_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_versions" ADD CONSTRAINT "quote_versions_sent_by_id_users_id_fk" FOREIGN KEY ("sent_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_store_id_organisations_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_lead_id_leads_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."leads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_accepted_by_user_id_users_id_fk" FOREIGN KEY ("accepted_by_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "organisations_manufacturer_id_index" ON "organisations" USING btree ("manufacturer_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_org_id_index" ON "users" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "bom_items_series_id_index" ON "bom_items" USING btree ("series_id");--> statement-breakpoint
CREATE INDEX "series_manufacturer_id_index" ON "series" USING btree ("manufacturer_id");--> statement-breakpoint
CREATE INDEX "services_store_id_index" ON "services" USING btree ("store_id");--> statement-breakpoint
CREATE INDEX "follow_up_dues_store_id_due_on_index" ON "follow_up_dues" USING btree ("store_id","due_on");--> statement-breakpoint
CREATE INDEX "follow_up_dues_lead_id_index" ON "follow_up_dues" USING btree ("lead_id");--> statement-breakpoint
CREATE INDEX "follow_ups_lead_id_index" ON "follow_ups" USING btree ("lead_id");--> statement-breakpoint
CREATE INDEX "lead_events_lead_id_index" ON "lead_events" USING btree ("lead_id");--> statement-breakpoint
CREATE INDEX "leads_store_id_created_at_id_index" ON "leads" USING btree ("store_id","created_at","id");--> statement-breakpoint
CREATE INDEX "leads_store_id_status_created_at_id_index" ON "leads" USING btree ("store_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "leads_store_id_phone_index" ON "leads" USING btree ("store_id","phone");--> statement-breakpoint
CREATE INDEX "order_events_order_id_index" ON "order_events" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "orders_store_id_created_at_id_index" ON "orders" USING btree ("store_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_manufacturer_id_created_at_id_index" ON "orders" USING btree ("manufacturer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_lead_id_index" ON "orders" USING btree ("lead_id");--> statement-breakpoint
CREATE INDEX "receipts_order_id_index" ON "receipts" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "receipts_store_id_received_on_index" ON "receipts" USING btree ("store_id","received_on");--> statement-breakpoint
CREATE INDEX "quote_lines_quote_id_index" ON "quote_lines" USING btree ("quote_id");--> statement-breakpoint
CREATE INDEX "quotes_store_id_created_at_id_index" ON "quotes" USING btree ("store_id","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_lead_id_index" ON "quotes" USING btree ("lead_id");--> statement-breakpoint
CREATE POLICY "writable" ON "credentials" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or false);--> statement-breakpoint
CREATE POLICY "writable" ON "invites" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or org_id = (select nullif(current_setting('app.org_id', true), '')::uuid) or issuer_org_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "organisations" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or id = (select nullif(current_setting('app.org_id', true), '')::uuid) or manufacturer_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "readable" ON "organisations" AS PERMISSIVE FOR SELECT TO public USING (id = (select nullif(current_setting('app.manufacturer_id', true), '')::uuid) or id = (select nullif(current_setting('app.public_store_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "sessions" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or false);--> statement-breakpoint
CREATE POLICY "writable" ON "setup_links" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or false);--> statement-breakpoint
CREATE POLICY "writable" ON "users" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or org_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "bom_items" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or manufacturer_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "series" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or manufacturer_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "readable" ON "series" AS PERMISSIVE FOR SELECT TO public USING (manufacturer_id = (select nullif(current_setting('app.manufacturer_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "services" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "health_scores" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or manufacturer_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "follow_up_dues" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "follow_ups" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "lead_events" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "leads" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "order_boms" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or manufacturer_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "order_events" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid) or manufacturer_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "readable" ON "order_events" AS PERMISSIVE FOR SELECT TO public USING (order_id = (select id from orders where quote_id = (select nullif(current_setting('app.public_quote_id', true), '')::uuid)));--> statement-breakpoint
CREATE POLICY "writable" ON "orders" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid) or manufacturer_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "readable" ON "orders" AS PERMISSIVE FOR SELECT TO public USING (quote_id = (select nullif(current_setting('app.public_quote_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "receipts" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "counters" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or org_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "idempotent_answers" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or org_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "media" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or org_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "line_photos" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "quote_lines" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "quote_versions" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "readable" ON "quote_versions" AS PERMISSIVE FOR SELECT TO public USING (quote_id = (select nullif(current_setting('app.public_quote_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "writable" ON "quotes" AS PERMISSIVE FOR ALL TO public USING ((select current_setting('app.system', true) = 'on') or store_id = (select nullif(current_setting('app.org_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "readable" ON "quotes" AS PERMISSIVE FOR SELECT TO public USING (id = (select nullif(current_setting('app.public_quote_id', true), '')::uuid));