-- Derived from the secret, to notice a server that was given another one.
alter table installation add column secret_check text;
