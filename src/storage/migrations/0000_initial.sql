CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`textSize` text DEFAULT 'normal' NOT NULL,
	`isOnboarded` integer DEFAULT false NOT NULL,
	`areRemindersEnabled` integer DEFAULT true NOT NULL,
	`leadDays` integer DEFAULT 1 NOT NULL,
	`autoBackup` text DEFAULT 'weekly' NOT NULL,
	`defaultCurrency` text NOT NULL,
	`stableName` text,
	`ownerName` text,
	`address` text,
	`contact` text,
	`taxNumber` text,
	`bankAccount` text,
	`vetPhone` text
);
--> statement-breakpoint
CREATE TABLE `coverings` (
	`id` text PRIMARY KEY NOT NULL,
	`mareId` text NOT NULL,
	`stallionId` text,
	`stallionName` text,
	`date` text NOT NULL,
	`method` text NOT NULL,
	`donorMareId` text,
	`donorMareName` text,
	`embryoAgeDays` integer,
	`notes` text NOT NULL,
	`pregnancyState` text NOT NULL,
	`confirmedDate` text,
	`closeReason` text,
	`closedDate` text,
	`closeNote` text NOT NULL,
	`isClosedAutomatically` integer NOT NULL,
	FOREIGN KEY (`mareId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`stallionId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`donorMareId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `coverings_mare` ON `coverings` (`mareId`,`pregnancyState`,`closeReason`,`closedDate`);--> statement-breakpoint
CREATE INDEX `coverings_stallion` ON `coverings` (`stallionId`,`date`);--> statement-breakpoint
CREATE INDEX `coverings_donor` ON `coverings` (`donorMareId`);--> statement-breakpoint
CREATE INDEX `coverings_date` ON `coverings` (`date`);--> statement-breakpoint
CREATE TABLE `heatCycles` (
	`id` text PRIMARY KEY NOT NULL,
	`mareId` text NOT NULL,
	`startDate` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`mareId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `heatCycles_mare` ON `heatCycles` (`mareId`,`startDate`);--> statement-breakpoint
CREATE INDEX `heatCycles_date` ON `heatCycles` (`startDate`);--> statement-breakpoint
CREATE TABLE `pregnancyNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`coveringId` text NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`coveringId`) REFERENCES `coverings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pregnancyNotes_covering` ON `pregnancyNotes` (`coveringId`);--> statement-breakpoint
CREATE TABLE `pregnancyReadings` (
	`id` text PRIMARY KEY NOT NULL,
	`coveringId` text NOT NULL,
	`measuredAt` text NOT NULL,
	`kind` text NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	FOREIGN KEY (`coveringId`) REFERENCES `coverings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pregnancyReadings_covering` ON `pregnancyReadings` (`coveringId`,`measuredAt`);--> statement-breakpoint
CREATE TABLE `births` (
	`id` text PRIMARY KEY NOT NULL,
	`foalingId` text NOT NULL,
	`position` integer NOT NULL,
	`bornAt` text,
	`sex` text,
	`outcome` text DEFAULT 'live' NOT NULL,
	`standingAt` text,
	`standingDismissed` integer DEFAULT false NOT NULL,
	`colostrumAt` text,
	`colostrumDismissed` integer DEFAULT false NOT NULL,
	`urinationAt` text,
	`urinationDismissed` integer DEFAULT false NOT NULL,
	`foalId` text,
	`foalName` text,
	FOREIGN KEY (`foalingId`) REFERENCES `foalings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`foalId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `births_foaling` ON `births` (`foalingId`,`position`);--> statement-breakpoint
CREATE INDEX `births_foal` ON `births` (`foalId`);--> statement-breakpoint
CREATE TABLE `diaryEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`foalingId` text NOT NULL,
	`time` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`foalingId`) REFERENCES `foalings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `diaryEntries_foaling` ON `diaryEntries` (`foalingId`);--> statement-breakpoint
CREATE TABLE `foalings` (
	`id` text PRIMARY KEY NOT NULL,
	`coveringId` text,
	`mareId` text,
	`mareName` text,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`course` text DEFAULT 'normal' NOT NULL,
	`placentaAt` text,
	`placentaDismissed` integer DEFAULT false NOT NULL,
	`isLive` integer NOT NULL,
	`isFinished` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`coveringId`) REFERENCES `coverings`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`mareId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `foalings_covering` ON `foalings` (`coveringId`);--> statement-breakpoint
CREATE INDEX `foalings_mare` ON `foalings` (`mareId`);--> statement-breakpoint
CREATE INDEX `foalings_progress` ON `foalings` (`isFinished`,`endedAt`);--> statement-breakpoint
CREATE TABLE `horses` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sex` text NOT NULL,
	`breedCode` text,
	`colour` text,
	`birthDate` text,
	`microchip` text,
	`registrationNo` text,
	`dnaProfile` text,
	`sireId` text,
	`sireName` text,
	`damId` text,
	`damName` text,
	`photoPath` text,
	`thumbnailPath` text,
	`isExternal` integer NOT NULL,
	`isFoal` integer NOT NULL,
	`isPedigreeOnly` integer NOT NULL,
	`foalStatus` text,
	`twinOfId` text,
	`archiveDate` text,
	`archiveReason` text,
	`notes` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`sireId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`damId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`twinOfId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `horses_sire` ON `horses` (`sireId`);--> statement-breakpoint
CREATE INDEX `horses_dam` ON `horses` (`damId`);--> statement-breakpoint
CREATE INDEX `horses_twin` ON `horses` (`twinOfId`);--> statement-breakpoint
CREATE INDEX `horses_archive` ON `horses` (`archiveDate`);