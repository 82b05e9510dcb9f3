import { COMMAND } from '../core/release';

export const HELP = `Usage: ${COMMAND} [command]

  serve               Serve the API and the website (the default)
  demo                The same on sample data; nothing is kept
  backup [FILE]       Write database and files to one archive; the server may be running
  restore BACKUP      Restore an archive or a nightly folder into a new DATA_DIR or database
  test-mail ADDRESS   Send a mail with the present settings
  help, version

Settings, from the environment:
  PORT, HOST            Where to listen (8080, 127.0.0.1)
  DATA_DIR              Database, files and nightly backups (./data)
  DATABASE_URL          PostgreSQL 15 or newer, in place of the embedded database
  PUBLIC_URL            The address that people use
  SMTP_URL, MAIL_FROM   The mail relay; needed unless PUBLIC_URL is this computer
  SETUP_KEY             The key for creating the first property (random, printed)
  RATE_LIMIT            Calls a minute per signed-in user (600; 0 lifts it)
  TRUST_PROXY           "on" behind a reverse proxy (off)`;
