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
CREATE TABLE `geneticTests` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`condition` text NOT NULL,
	`result` text NOT NULL,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `geneticTests_horse_condition` ON `geneticTests` (`horseId`,`condition`);--> statement-breakpoint
CREATE TABLE `handlingNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `handlingNotes_horse` ON `handlingNotes` (`horseId`,`date`);--> statement-breakpoint
CREATE TABLE `healthRecords` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`product` text,
	`dose` text,
	`withdrawalDays` integer,
	`notes` text NOT NULL,
	`nextDue` text,
	`dueState` text,
	`previousRecordId` text,
	`batchId` text,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`previousRecordId`) REFERENCES `healthRecords`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `healthRecords_horse` ON `healthRecords` (`horseId`,`date`);--> statement-breakpoint
CREATE INDEX `healthRecords_date` ON `healthRecords` (`date`);--> statement-breakpoint
CREATE INDEX `healthRecords_product` ON `healthRecords` (`kind`,`product`,`date`) WHERE product IS NOT NULL;--> statement-breakpoint
CREATE INDEX `healthRecords_previous` ON `healthRecords` (`previousRecordId`);--> statement-breakpoint
CREATE INDEX `healthRecords_batch` ON `healthRecords` (`batchId`) WHERE batchId IS NOT NULL;--> statement-breakpoint
CREATE INDEX `healthRecords_open` ON `healthRecords` (`nextDue`,`horseId`,`kind`,`product`,`id`) WHERE dueState = 'open';--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`date` text NOT NULL,
	`weightKg` real,
	`heightCm` real,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `measurements_horse` ON `measurements` (`horseId`,`date`);--> statement-breakpoint
CREATE TABLE `planItems` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`coveringId` text,
	`kind` text NOT NULL,
	`templateKey` text,
	`title` text,
	`dueDate` text NOT NULL,
	`state` text NOT NULL,
	`isMoved` integer NOT NULL,
	`doneDate` text,
	`healthRecordId` text,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`coveringId`) REFERENCES `coverings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`healthRecordId`) REFERENCES `healthRecords`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `planItems_horse` ON `planItems` (`horseId`,`coveringId`);--> statement-breakpoint
CREATE INDEX `planItems_covering` ON `planItems` (`coveringId`);--> statement-breakpoint
CREATE INDEX `planItems_healthRecord` ON `planItems` (`healthRecordId`);--> statement-breakpoint
CREATE INDEX `planItems_open` ON `planItems` (`dueDate`,`horseId`,`kind`,`title`,`templateKey`,`coveringId`,`id`) WHERE state = 'open';--> statement-breakpoint
CREATE TABLE `showResults` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`date` text NOT NULL,
	`showName` text NOT NULL,
	`discipline` text NOT NULL,
	`className` text,
	`placing` integer,
	`placingType` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `showResults_horse` ON `showResults` (`horseId`,`date`);--> statement-breakpoint
CREATE TABLE `trainingRecords` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`customName` text,
	`durationMin` integer,
	`notes` text NOT NULL,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trainingRecords_horse` ON `trainingRecords` (`horseId`,`date`);--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`category` text NOT NULL,
	`amount` integer NOT NULL,
	`currency` text NOT NULL,
	`horseId` text,
	`horseName` text,
	`contractId` text,
	`isDeposit` integer NOT NULL,
	`counterparty` text,
	`documentNo` text,
	`note` text NOT NULL,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`contractId`) REFERENCES `contracts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `transactions_date` ON `transactions` (`date`);--> statement-breakpoint
CREATE INDEX `transactions_horse` ON `transactions` (`horseId`,`date`);--> statement-breakpoint
CREATE INDEX `transactions_contract` ON `transactions` (`contractId`);--> statement-breakpoint
CREATE TABLE `contracts` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`horseId` text,
	`waitingEntryId` text,
	`reservationId` text,
	`buyerName` text NOT NULL,
	`buyerContact` text,
	`buyerAddress` text,
	`price` integer NOT NULL,
	`deposit` integer,
	`currency` text NOT NULL,
	`signedDate` text NOT NULL,
	`handoverDate` text,
	`cancelledDate` text,
	`language` text NOT NULL,
	`terms` text NOT NULL,
	`horseName` text NOT NULL,
	`horseSex` text NOT NULL,
	`horseIsFoal` integer NOT NULL,
	`horseBreedCode` text,
	`horseColour` text,
	`horseBirthDate` text,
	`horseMicrochip` text,
	`horseRegistrationNo` text,
	`horseSireName` text,
	`horseDamName` text,
	`sellerStableName` text,
	`sellerOwnerName` text,
	`sellerAddress` text,
	`sellerContact` text,
	`sellerTaxNumber` text,
	`sellerBankAccount` text,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`waitingEntryId`) REFERENCES `waitingEntries`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`reservationId`) REFERENCES `contracts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `contracts_horse` ON `contracts` (`horseId`);--> statement-breakpoint
CREATE INDEX `contracts_waitingEntry` ON `contracts` (`waitingEntryId`);--> statement-breakpoint
CREATE INDEX `contracts_reservation` ON `contracts` (`reservationId`);--> statement-breakpoint
CREATE TABLE `waitingEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`personName` text NOT NULL,
	`contact` text,
	`wish` text NOT NULL,
	`addedAt` text NOT NULL,
	`position` integer NOT NULL,
	`foalId` text,
	`foalName` text,
	FOREIGN KEY (`foalId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `waitingEntries_foal` ON `waitingEntries` (`foalId`);--> statement-breakpoint
CREATE TABLE `mareExams` (
	`id` text PRIMARY KEY NOT NULL,
	`mareId` text NOT NULL,
	`date` text NOT NULL,
	`teasingScore` integer,
	`leftFollicleMm` real,
	`rightFollicleMm` real,
	`oedemaScore` integer,
	`hasFluid` integer NOT NULL,
	`hasOvulated` integer NOT NULL,
	`embryoCount` integer,
	`hasHeartbeat` integer NOT NULL,
	`notes` text NOT NULL,
	`nextCheckItemId` text,
	FOREIGN KEY (`mareId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`nextCheckItemId`) REFERENCES `planItems`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `mareExams_mare` ON `mareExams` (`mareId`,`date`);--> statement-breakpoint
CREATE INDEX `mareExams_date` ON `mareExams` (`date`);--> statement-breakpoint
CREATE INDEX `mareExams_nextCheck` ON `mareExams` (`nextCheckItemId`);--> statement-breakpoint
CREATE TABLE `manualEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`horseId` text,
	`notes` text NOT NULL,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `manualEvents_date` ON `manualEvents` (`date`);--> statement-breakpoint
CREATE INDEX `manualEvents_horse` ON `manualEvents` (`horseId`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`path` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_horse_date` ON `attachments` (`horseId`,`date`);--> statement-breakpoint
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