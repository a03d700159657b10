-- Up Migration

-- A direct thread names its two users. A Tribe's thread names none; see tribes.thread_id.
CREATE TABLE threads (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_a bigint REFERENCES users,
  user_b bigint REFERENCES users,
  -- Orders the list of threads without reading messages. It is 0 until the first message.
  last_message_id bigint NOT NULL DEFAULT 0,
  UNIQUE (user_a, user_b),
  CHECK (user_a < user_b),
  CHECK ((user_a IS NULL) = (user_b IS NULL))
);

CREATE TABLE thread_members (
  thread_id bigint NOT NULL REFERENCES threads ON DELETE CASCADE,
  user_id bigint NOT NULL REFERENCES users,
  last_read_message_id bigint NOT NULL,
  PRIMARY KEY (thread_id, user_id)
);
CREATE INDEX ON thread_members (user_id);

-- A message is inserted under its thread's row lock, so a thread's ids rise in commit order.
CREATE TABLE messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  thread_id bigint NOT NULL REFERENCES threads ON DELETE CASCADE,
  sender_id bigint NOT NULL REFERENCES users,
  -- Made on the device, so that a message which is sent twice is stored once.
  client_id uuid,
  text text,
  photo_url text REFERENCES photos,
  is_hidden boolean NOT NULL DEFAULT false,
  sent_at timestamptz NOT NULL,
  UNIQUE (sender_id, thread_id, client_id),
  CHECK (text IS NOT NULL OR photo_url IS NOT NULL)
);
CREATE INDEX ON messages (thread_id, id);
CREATE INDEX ON messages (photo_url) WHERE photo_url IS NOT NULL;
