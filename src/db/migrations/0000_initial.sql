CREATE TABLE `appliedActions` (
	`id` text PRIMARY KEY NOT NULL,
	`appliedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `calendarEvents` (
	`reminderId` text PRIMARY KEY NOT NULL,
	`calendarId` text NOT NULL,
	`eventId` text NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`reminderId` text NOT NULL,
	`kind` text NOT NULL,
	`fileName` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`name` text,
	`icon` text NOT NULL,
	`color` text NOT NULL,
	`sortOrder` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `completions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`reminderId` text NOT NULL,
	`kind` text NOT NULL,
	`doneOn` text NOT NULL,
	`dueOn` text,
	`recordedAt` integer NOT NULL,
	`actorName` text
);
--> statement-breakpoint
CREATE INDEX `completionsByReminder` ON `completions` (`reminderId`);--> statement-breakpoint
CREATE TABLE `lists` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`name` text,
	`color` text NOT NULL,
	`sortOrder` real NOT NULL,
	`shareId` text,
	`ownerIsMe` integer NOT NULL,
	`memberName` text
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`kind` text NOT NULL,
	`state` text NOT NULL,
	`title` text NOT NULL,
	`notes` text NOT NULL,
	`listId` text NOT NULL,
	`categoryId` text,
	`schedule` text NOT NULL,
	`nextDue` text NOT NULL,
	`movedFrom` text,
	`snoozedUntil` text,
	`notifyTime` text NOT NULL,
	`leadDays` integer NOT NULL,
	`urgent` integer NOT NULL,
	`nagMinutes` integer,
	`lastDoneOn` text,
	`lastRecordedAt` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`trashedAt` integer,
	`person` text,
	`contract` text
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`title` text NOT NULL,
	`notes` text NOT NULL,
	`categoryId` text,
	`pattern` text NOT NULL,
	`notifyTime` text NOT NULL,
	`leadDays` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`tableName` text NOT NULL
);
