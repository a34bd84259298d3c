CREATE TABLE `dice_rolls` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`values` text NOT NULL,
	`total` integer NOT NULL,
	`rolled_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `game_drafts` (
	`game_id` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `game_players` (
	`game_id` text NOT NULL,
	`seat` integer NOT NULL,
	`player_id` text,
	`display_name` text NOT NULL,
	`name_key` text NOT NULL,
	`color` text NOT NULL,
	`final_score` integer,
	`rank` integer,
	`is_complete` integer,
	PRIMARY KEY(`game_id`, `seat`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`player_id`) REFERENCES `players`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `game_players_player_id` ON `game_players` (`player_id`,`final_score`);--> statement-breakpoint
CREATE TABLE `games` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`title_key` text NOT NULL,
	`status` text NOT NULL,
	`win_mode` text NOT NULL,
	`target` integer,
	`options` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`last_played_at` integer NOT NULL,
	`session_id` text
);
--> statement-breakpoint
CREATE INDEX `games_started_at` ON `games` (`started_at`);--> statement-breakpoint
CREATE INDEX `games_type_started_at` ON `games` (`type`,`started_at`);--> statement-breakpoint
CREATE INDEX `games_status_last_played_at` ON `games` (`status`,`last_played_at`);--> statement-breakpoint
CREATE TABLE `players` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`color` text NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `players_name_key` ON `players` (`name_key`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `golf_holes` (
	`game_id` text NOT NULL,
	`hole` integer NOT NULL,
	`par` integer NOT NULL,
	PRIMARY KEY(`game_id`, `hole`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `golf_scores` (
	`game_id` text NOT NULL,
	`seat` integer NOT NULL,
	`hole` integer NOT NULL,
	`strokes` integer,
	`putts` integer,
	`fairway` text NOT NULL,
	`gir_override` integer,
	PRIMARY KEY(`game_id`, `seat`, `hole`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `qwixx_marks` (
	`game_id` text NOT NULL,
	`seat` integer NOT NULL,
	`row` text NOT NULL,
	`number` integer NOT NULL,
	`locked` integer NOT NULL,
	PRIMARY KEY(`game_id`, `seat`, `row`, `number`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `qwixx_penalties` (
	`game_id` text NOT NULL,
	`seat` integer NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`game_id`, `seat`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `round_entries` (
	`game_id` text NOT NULL,
	`seat` integer NOT NULL,
	`round` integer NOT NULL,
	`points` integer NOT NULL,
	`meta` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`author_device` text NOT NULL,
	PRIMARY KEY(`game_id`, `seat`, `round`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `yahtzee_bonuses` (
	`game_id` text NOT NULL,
	`seat` integer NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`game_id`, `seat`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `yahtzee_boxes` (
	`game_id` text NOT NULL,
	`seat` integer NOT NULL,
	`box` text NOT NULL,
	`value` integer NOT NULL,
	PRIMARY KEY(`game_id`, `seat`, `box`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `approved_guests` (
	`device_id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`name` text NOT NULL,
	`token` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `host_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `client_receipts` (
	`game_id` text NOT NULL,
	`client_id` text NOT NULL,
	`receipt` text NOT NULL,
	PRIMARY KEY(`game_id`, `client_id`),
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `guest_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`game_id` text NOT NULL,
	`address` text NOT NULL,
	`token` text NOT NULL,
	`guest_name` text NOT NULL,
	`host_name` text NOT NULL,
	`host_device_id` text NOT NULL,
	`end_reason` text,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `host_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`game_id` text NOT NULL,
	`shared_game_ids` text NOT NULL,
	`host_name` text NOT NULL,
	`address` text NOT NULL,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `hosted_games` (
	`game_id` text PRIMARY KEY NOT NULL,
	`seq` integer NOT NULL,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `joined_games` (
	`game_id` text PRIMARY KEY NOT NULL,
	`host_device_id` text NOT NULL,
	`client_id` text NOT NULL,
	`last_mutation_id` integer NOT NULL,
	`rollback_changes` text NOT NULL,
	`pending_mutations` text NOT NULL,
	`rejections` text NOT NULL,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
