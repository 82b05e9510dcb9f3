# The settings come from a file named .env beside this one; see docs/running-a-server.md.
services:
  app:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://resident@database/resident
      PGPASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
      PUBLIC_URL: ${PUBLIC_URL:-http://localhost:8080}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      TRUST_PROXY: ${TRUST_PROXY:-off}
    ports:
      - 127.0.0.1:8080:8080
    volumes:
      - files:/data

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: resident
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in .env}
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=resident]
      interval: 5s
      retries: 12
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  files:
  database:
