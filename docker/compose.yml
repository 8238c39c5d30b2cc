# PostgreSQL for the server: see docs/server.md.
name: pachinko-ledger

services:
  database:
    image: postgres:17
    environment:
      POSTGRES_USER: ledger
      POSTGRES_DB: ledger
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set a password}
    ports:
      - 127.0.0.1:${POSTGRES_PORT:-5432}:5432
    volumes:
      - data:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, which the first start opens only once the database is made.
      test: pg_isready -h 127.0.0.1 -U ledger
      interval: 2s
      retries: 30
    restart: unless-stopped

volumes:
  data:
