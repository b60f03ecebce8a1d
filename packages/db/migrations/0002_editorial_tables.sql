CREATE SCHEMA "editorial";
--> statement-breakpoint
CREATE TABLE "editorial"."loaded_files" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"content_version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "editorial"."released_terms" (
	"id" text PRIMARY KEY NOT NULL,
	"specialty_id" text NOT NULL,
	"german" text NOT NULL,
	"type" text DEFAULT 'term' NOT NULL,
	"word_class" text DEFAULT 'noun' NOT NULL,
	"article" text,
	"plural" text,
	"plural_only" boolean DEFAULT false NOT NULL,
	"meaning_de" text NOT NULL,
	"other_meanings" text[],
	"synonyms" text[],
	"en" text NOT NULL,
	"la" text,
	"ar" text NOT NULL,
	"example_patient" text,
	"example_report" text,
	"high_yield" boolean DEFAULT false NOT NULL,
	"position" double precision,
	"reviewed_at" date
);
--> statement-breakpoint
CREATE TABLE "editorial"."specialties" (
	"id" text PRIMARY KEY NOT NULL,
	"name_de" text NOT NULL,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "editorial"."terms" (
	"id" text PRIMARY KEY NOT NULL,
	"specialty_id" text NOT NULL,
	"german" text NOT NULL,
	"type" text DEFAULT 'term' NOT NULL,
	"word_class" text DEFAULT 'noun' NOT NULL,
	"article" text,
	"plural" text,
	"plural_only" boolean DEFAULT false NOT NULL,
	"meaning_de" text NOT NULL,
	"other_meanings" text[],
	"synonyms" text[],
	"en" text NOT NULL,
	"la" text,
	"ar" text NOT NULL,
	"example_patient" text,
	"example_report" text,
	"high_yield" boolean DEFAULT false NOT NULL,
	"position" double precision,
	"reviewed_at" date,
	"retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "editorial"."released_terms" ADD CONSTRAINT "released_terms_id_terms_id_fk" FOREIGN KEY ("id") REFERENCES "editorial"."terms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "editorial"."released_terms" ADD CONSTRAINT "released_terms_specialty_id_specialties_id_fk" FOREIGN KEY ("specialty_id") REFERENCES "editorial"."specialties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "editorial"."terms" ADD CONSTRAINT "terms_specialty_id_specialties_id_fk" FOREIGN KEY ("specialty_id") REFERENCES "editorial"."specialties"("id") ON DELETE no action ON UPDATE no action;