name: trendward

x-server: &server
  build: .
  env_file: .env
  environment:
    HOST: 0.0.0.0
    PORT: 3000
    DATABASE_URL: postgres://trendward:${POSTGRES_PASSWORD:?Set it in .env}@database/trendward
  read_only: true
  cap_drop: [ALL]

services:
  database:
    image: postgres:15.18
    # The default verbosity logs the values of a failed row.
    command: [postgres, -c, log_error_verbosity=terse]
    restart: unless-stopped
    environment:
      POSTGRES_USER: trendward
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=trendward]
      interval: 5s
      retries: 12

  migrate:
    <<: *server
    command: [node, dist/cli/migrate.js]
    depends_on:
      database:
        condition: service_healthy

  api:
    <<: *server
    restart: unless-stopped
    stop_grace_period: 90s
    # A reverse proxy on this host terminates TLS.
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - photos:/app/storage
    depends_on:
      migrate:
        condition: service_completed_successfully

volumes:
  database:
  photos:
