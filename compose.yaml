# The server on PostgreSQL, behind a proxy on this machine that ends TLS. See docs/release.md.
name: weather-chart-viewer

services:
  server:
    build: .
    init: true
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://charts@database:5432/charts
      # Kept out of the address, where some characters would need escaping.
      PGPASSWORD: &password ${POSTGRES_PASSWORD:?Set it in a file named .env}
      TRUSTED_PROXIES: 1
      SYNC_STORAGE_MB: ${SYNC_STORAGE_MB:-}
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - data:/data

  database:
    image: postgres:15-bookworm
    user: postgres
    restart: unless-stopped
    stop_grace_period: 1m
    environment:
      POSTGRES_USER: charts
      POSTGRES_DB: charts
      POSTGRES_PASSWORD: *password
    healthcheck:
      # Over TCP, because a first start sets the database up on its socket and then restarts it.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=charts]
      interval: 5s
      start_period: 1m
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  data:
  database:
