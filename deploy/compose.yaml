# Settings go in a file named .env beside this one. See docs/operations.md.
name: urgent-nudge

services:
  nudge:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      DATABASE_URL: postgres://nudge@postgres/nudge
      PGPASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in deploy/.env}
      # A proxy on this machine reaches the container from the network's gateway.
      NUDGE_TRUSTED_PROXIES: ${NUDGE_TRUSTED_PROXIES:-172.28.87.1}
    ports:
      - 127.0.0.1:8787:8787
    networks: [front, database]
    volumes:
      - data:/data
    read_only: true
    tmpfs: [/tmp]
    cap_drop: [ALL]
    security_opt: ["no-new-privileges:true"]
    ulimits:
      nofile: 262144
    stop_grace_period: 30s
    logging:
      driver: local
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: nudge
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in deploy/.env}
    # By default Postgres logs the row or statement behind an error, which can hold an email address.
    command: [postgres, -c, log_error_verbosity=terse, -c, log_min_error_statement=panic]
    networks: [database]
    volumes:
      - postgres:/var/lib/postgresql/data
    shm_size: 256m
    stop_grace_period: 60s
    logging:
      driver: local
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=nudge]
      interval: 5s
      retries: 24

networks:
  front:
    ipam:
      config:
        - subnet: 172.28.87.0/24
          gateway: 172.28.87.1
  database:
    internal: true

volumes:
  data:
  postgres:
