-- Up Migration

-- An address can have several live codes, because mails arrive in any order.
ALTER TABLE sign_in_codes DROP CONSTRAINT sign_in_codes_pkey, ADD PRIMARY KEY (email, code_hash);
