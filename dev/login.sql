-- The login that `npm run dev` and `npm test` try first. It works from this machine alone, and
-- only on the development database and those that the tests make.
CREATE USER IF NOT EXISTS stampfold@'127.0.0.1' IDENTIFIED BY 'stampfold';
GRANT ALL ON stampfold.* TO stampfold@'127.0.0.1';
GRANT ALL ON `stampfold\_test\_%`.* TO stampfold@'127.0.0.1';
