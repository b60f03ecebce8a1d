INSERT INTO database_generation DEFAULT VALUES;
--> statement-breakpoint
-- Every request writes a counter, and none is worth waiting for the disk.
ALTER TABLE rate_limits SET UNLOGGED;
