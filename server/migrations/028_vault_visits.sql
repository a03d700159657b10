-- Up Migration

ALTER TABLE users ADD has_opened_vault boolean NOT NULL DEFAULT false;
