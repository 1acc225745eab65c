CREATE TABLE `syncChannels` (
	`id` text PRIMARY KEY NOT NULL,
	`share` text,
	`cloudKeyId` text,
	`cursor` text,
	`lastSyncedAt` integer,
	`rejectedCount` integer NOT NULL,
	`deniedCount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`channelId` text NOT NULL,
	`tableName` text NOT NULL,
	`recordId` text NOT NULL,
	`status` text NOT NULL,
	`localVersion` text,
	`uploadOrder` integer NOT NULL,
	`change` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `syncEntriesByStatus` ON `syncEntries` (`channelId`,`status`,`uploadOrder`);