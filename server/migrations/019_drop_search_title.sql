-- Up Migration

-- Search has an index in each server's memory; see server/catalogue/search.
ALTER TABLE films DROP search_title;
