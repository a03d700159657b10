-- Up Migration

-- Where a hidden photo was on its owner's profile, so that it can be put back.
ALTER TABLE photos
  ADD was_avatar boolean NOT NULL DEFAULT false,
  ADD was_banner boolean NOT NULL DEFAULT false;
