# Settings come from a .env file beside this one. See docs/deploy.md.
services:
  racetrack:
    build: .
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    env_file: .env
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      DATABASE_URL: postgres://racetrack@database/racetrack
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      TRUST_PROXY: ${TRUST_PROXY:-1}
    # Reachable only by an HTTPS proxy on the same host.
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - data:/data
      - backups:/backups

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: racetrack
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, racetrack]
      interval: 5s
      retries: 20

volumes:
  data:
  backups:
  database:
